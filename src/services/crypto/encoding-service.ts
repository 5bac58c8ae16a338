import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import QuickCrypto from 'react-native-quick-crypto';

export function toBase64(bytes: Uint8Array): string {
  return fromByteArray(bytes);
}

export function fromBase64(text: string): Uint8Array {
  return toByteArray(text, true);
}

export function toUtf8(text: string): Uint8Array {
  return new Uint8Array(QuickCrypto.Buffer.from(text, 'utf8'));
}

/** Keeps a byte order mark; bytes that are not UTF-8 become U+FFFD. */
export function fromUtf8(bytes: Uint8Array): string {
  return QuickCrypto.Buffer.from(bytes).toString('utf8');
}
