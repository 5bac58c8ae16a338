import { createMMKV } from 'react-native-mmkv';
import { prepareDataFolder } from '../files/data-folder';
import type { FlagStorage } from './flags';

export async function openFlagStorage(): Promise<FlagStorage> {
  return createMMKV({ id: 'flags', path: await prepareDataFolder() });
}
