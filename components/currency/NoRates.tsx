import { BlankSlate } from '@/components/content/BlankSlate';
import { Notice } from '@/components/content/Notice';
import { Button } from '@/components/controls/Button';
import { refreshRates, useRates } from '@/store/rates';

import { useTrouble } from './use-trouble';

const HINT = 'After one download, conversion also works offline.';

export function NoRates({ isOffline }: { isOffline: boolean }) {
  const { isLoaded, isFetching } = useRates();
  const trouble = useTrouble(isOffline);
  if (!isLoaded) return null;
  if (!trouble) return <BlankSlate icon="cloud-download-outline" title="Downloading rates…" hint={HINT} />;
  return (
    <BlankSlate icon="cloud-offline-outline" title="Rates not yet downloaded" hint={HINT}>
      <Notice kind={trouble.isFailure ? 'warning' : 'info'} text={trouble.text} />
      <Button label="Retry" busy={isFetching} onPress={refreshRates} />
    </BlankSlate>
  );
}
