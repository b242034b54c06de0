import { Platform } from 'react-native';

import { Txt } from '@/components/content/Txt';

const PLACE = Platform.select({
  ios: 'on this device and in your own iCloud or computer backup, which leaves out the photos',
  android: 'on this device, out of cloud backups, and moves only in a phone-to-phone transfer',
  default: 'in this browser',
});

export function WhereDataStays() {
  return (
    <Txt kind="hint">
      There are no ads and no accounts. Your data stays {PLACE}. Only what you send to Scan reaches our server, with a
      random install ID.
    </Txt>
  );
}
