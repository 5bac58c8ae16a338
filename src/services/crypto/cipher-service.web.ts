import {
  BrokenSealError,
  KEY_BYTES,
  NONCE_BYTES,
  joinBytes,
  type Cipher,
} from './cipher';
import { toUtf8 } from './encoding-service.web';

/** WebCrypto's types rule out shared memory, which this app never uses. */
function source(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  return bytes as Uint8Array<ArrayBuffer>;
}

function gcm(nonce: Uint8Array, context: Uint8Array): AesGcmParams {
  return {
    name: 'AES-GCM',
    iv: source(nonce),
    additionalData: source(context),
  };
}

function importKey(
  key: Uint8Array,
  algorithm: string,
  use: KeyUsage,
): Promise<CryptoKey> {
  return crypto.subtle.importKey('raw', source(key), algorithm, false, [use]);
}

function randomBytes(length: number): Uint8Array {
  return crypto.getRandomValues(new Uint8Array(length));
}

export const cipher: Cipher = {
  randomBytes,

  async seal(key, plain, context) {
    const nonce = randomBytes(NONCE_BYTES);
    const body = await crypto.subtle.encrypt(
      gcm(nonce, context),
      await importKey(key, 'AES-GCM', 'encrypt'),
      source(plain),
    );
    return joinBytes([nonce, new Uint8Array(body)]);
  },

  async open(key, sealed, context) {
    const imported = await importKey(key, 'AES-GCM', 'decrypt');
    try {
      const plain = await crypto.subtle.decrypt(
        gcm(sealed.subarray(0, NONCE_BYTES), context),
        imported,
        source(sealed.subarray(NONCE_BYTES)),
      );
      return new Uint8Array(plain);
    } catch {
      throw new BrokenSealError();
    }
  },

  async deriveKey(passphrase, salt, iterations) {
    const bits = await crypto.subtle.deriveBits(
      { name: 'PBKDF2', hash: 'SHA-256', salt: source(salt), iterations },
      await importKey(toUtf8(passphrase), 'PBKDF2', 'deriveBits'),
      KEY_BYTES * 8,
    );
    return new Uint8Array(bits);
  },
};
