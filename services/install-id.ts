import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const KEY = 'installId';

/** A random ID, made at first use and again after "Delete all data". */
export async function getInstallId(): Promise<string> {
  const stored = await AsyncStorage.getItem(KEY);
  if (stored) return stored;
  const id = randomUUID();
  await AsyncStorage.setItem(KEY, id);
  return id;
}
