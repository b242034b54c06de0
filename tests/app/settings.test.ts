import { writeRecord } from '@/db/records';
import { changeSettings, loadSettings, useSettings } from '@/store/settings';

test('a setting changed while the stored ones are being read is kept, and so are the others', async () => {
  await writeRecord('settings', { angle: 'deg', decimals: 2 });
  await Promise.all([loadSettings(), changeSettings({ angle: 'rad' })]);
  expect(useSettings.getState()).toMatchObject({ angle: 'rad', decimals: 2 });
});
