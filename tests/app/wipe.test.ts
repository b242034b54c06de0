import AsyncStorage from '@react-native-async-storage/async-storage';

import { withDatabase } from '@/db/database';
import { createStore, watchForWipe } from '@/store/create-store';
import { hasPremium, purchase } from '@/store/premium';
import { changeSettings, loadSettings, useSettings } from '@/store/settings';
import { deleteAllData } from '@/store/wipe';

import { sqlite } from '../support/expo-sqlite';

test('a table, a store and a flag that the wipe was never told of are emptied', async () => {
  await withDatabase((db) => db.execAsync("CREATE TABLE later (note TEXT); INSERT INTO later VALUES ('private')"));
  const useLater = createStore({});
  useLater.setState({ note: 'private' });
  await AsyncStorage.setItem('later', 'private');
  await purchase('lifetime');
  await changeSettings({ decimals: 3 });
  const wasWiped = watchForWipe();

  await deleteAllData();
  await loadSettings();

  expect(await withDatabase((db) => db.getAllAsync('SELECT * FROM later'))).toEqual([]);
  expect([useLater.getState(), await AsyncStorage.getAllKeys()]).toEqual([{}, []]);
  expect([hasPremium(), useSettings.getState().decimals, wasWiped()]).toEqual([false, 10, true]);
});

test('a setting that cannot be saved still applies, and is reported', async () => {
  sqlite.failure = new Error('disk full');
  await changeSettings({ angle: 'rad' });
  expect(useSettings.getState()).toMatchObject({ angle: 'rad', isUnsaved: true });
  await expect(deleteAllData()).rejects.toThrow('disk full');
});
