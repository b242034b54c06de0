import { refreshRates, useRates } from '@/store/rates';

import { Button } from '../Button';
import { BlankSlate } from '../BlankSlate';

const OFFLINE_HINT = 'Connect to the internet once. After that, conversion also works offline.';

export function NoRates({ isOnline }: { isOnline: boolean | undefined }) {
  const { isLoaded, isFetching, failure } = useRates();
  if (!isLoaded) return null;
  const hint = isOnline === false ? OFFLINE_HINT : failure;
  if (isFetching || !hint) {
    return (
      <BlankSlate
        icon="cloud-download-outline"
        title="Downloading rates…"
        hint="After this, conversion also works offline."
      />
    );
  }
  return (
    <BlankSlate icon="cloud-offline-outline" title="Rates not yet downloaded" hint={hint}>
      <Button label="Retry" onPress={refreshRates} />
    </BlankSlate>
  );
}
