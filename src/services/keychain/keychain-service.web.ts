import { CREDENTIAL_ITEM } from '../biometrics/biometrics-service.web';
import { fromBase64, toBase64 } from '../crypto/encoding-service.web';

// A browser has no secure storage: the key is only as safe as the profile.
const KEY_ITEM = 'vault-key';

export async function readVaultKey(): Promise<Uint8Array | null> {
  const text = localStorage.getItem(KEY_ITEM);
  return text === null ? null : fromBase64(text);
}

export async function writeVaultKey(key: Uint8Array): Promise<void> {
  localStorage.setItem(KEY_ITEM, toBase64(key));
}

export async function deleteVaultKey(): Promise<void> {
  localStorage.removeItem(KEY_ITEM);
  localStorage.removeItem(CREDENTIAL_ITEM);
}
