import * as Keychain from 'react-native-keychain';
import { fromBase64, toBase64 } from '../crypto/encoding-service';

const service = 'travel-day-tracker.vault';

/** Null when there is none. Rejects when secure storage cannot be read. */
export async function readVaultKey(): Promise<Uint8Array | null> {
  const item = await Keychain.getGenericPassword({ service });
  return item ? fromBase64(item.password) : null;
}

/** Replaces any key that is there. */
export async function writeVaultKey(key: Uint8Array): Promise<void> {
  // No accessControl: iOS would prompt twice, and Android would destroy the
  // key when the screen lock is removed.
  const saved = await Keychain.setGenericPassword('vault', toBase64(key), {
    service,
    accessible: Keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
  if (!saved) {
    throw new Error('Secure storage refused the key.');
  }
}

export async function deleteVaultKey(): Promise<void> {
  await Keychain.resetGenericPassword({ service });
}
