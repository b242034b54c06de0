import { useEffect } from 'react';

import { Txt } from '@/components/content/Txt';
import { IconButton } from '@/components/controls/IconButton';
import { useOneJob } from '@/components/controls/Tap';
import { Frame } from '@/components/frame/Frame';
import { usePalette } from '@/components/hooks/use-look';
import { useNow } from '@/components/hooks/use-now';
import { ECB_CREDIT } from '@/constants/tools';
import { useIsOnline } from '@/services/network';
import { refreshRates, refreshRatesIfDue, useRates } from '@/store/rates';

import { CurrencyConverter } from './CurrencyConverter';
import { NoRates } from './NoRates';
import { RatesNotices } from './RatesNotices';

const RECHECK_MS = 60_000;

export function CurrencyPage() {
  const palette = usePalette();
  const set = useRates((rates) => rates.set);
  const isOffline = useIsOnline() === false;
  const now = useNow(RECHECK_MS);
  useEffect(() => void refreshRatesIfDue(), [isOffline, now]);

  // The pull's spinner moves the page, so it shows only for a refresh that was asked for.
  const [run, refreshing] = useOneJob();

  return (
    <Frame
      title="Currency"
      refresh={{ refreshing, onRefresh: () => run(refreshRates) }}
      action={
        <IconButton icon="refresh-outline" spoken="Refresh rates" color={palette.accent} onPress={refreshRates} />
      }
    >
      {set ? (
        <>
          <RatesNotices {...{ set, now, isOffline }} />
          <CurrencyConverter {...{ set, now }} />
        </>
      ) : (
        <NoRates isOffline={isOffline} />
      )}
      <Txt kind="hint">{ECB_CREDIT}</Txt>
    </Frame>
  );
}
