import { useEffect, useState } from 'react';

import { ECB_CREDIT } from '@/constants/tools';
import { useIsOnline } from '@/services/network';
import { loadRates, refreshRates, refreshRatesIfDue, useRates } from '@/store/rates';

import { Frame } from '../Frame';
import { IconButton } from '../IconButton';
import { Txt } from '../Txt';
import { usePalette } from '../use-look';
import { useNow } from '../use-now';
import { CurrencyConverter } from './CurrencyConverter';
import { NoRates } from './NoRates';
import { RatesNotices } from './RatesNotices';

const RECHECK_MS = 60_000;

export function CurrencyPage() {
  const palette = usePalette();
  const set = useRates((rates) => rates.set);
  const isOnline = useIsOnline();
  const now = useNow(RECHECK_MS);
  useEffect(() => void (isOnline ? refreshRatesIfDue() : loadRates()), [isOnline, now]);

  // The pull's spinner moves the page, so it shows only for a refresh that was asked for.
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refreshRates().then(() => setRefreshing(false));
  };

  return (
    <Frame
      title="Currency"
      refresh={{ refreshing, onRefresh }}
      action={
        <IconButton icon="refresh-outline" spoken="Refresh rates" color={palette.accent} onPress={refreshRates} />
      }
    >
      {set ? (
        <>
          <RatesNotices {...{ set, now }} isOffline={isOnline === false} />
          <CurrencyConverter {...{ set, now }} />
        </>
      ) : (
        <NoRates isOnline={isOnline} />
      )}
      <Txt kind="hint">{ECB_CREDIT}</Txt>
    </Frame>
  );
}
