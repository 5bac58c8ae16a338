import QuickCrypto from 'react-native-quick-crypto';
import {
  BrokenSealError,
  KEY_BYTES,
  NONCE_BYTES,
  SEAL_OVERHEAD,
  TAG_BYTES,
  joinBytes,
  type Cipher,
} from './cipher';

const ALGORITHM = 'aes-256-gcm';
const OPTIONS = { authTagLength: TAG_BYTES };

function randomBytes(length: number): Uint8Array {
  return new Uint8Array(QuickCrypto.randomBytes(length));
}

export const cipher: Cipher = {
  randomBytes,

  async seal(key, plain, context) {
    const nonce = randomBytes(NONCE_BYTES);
    const gcm = QuickCrypto.createCipheriv(ALGORITHM, key, nonce, OPTIONS);
    gcm.setAAD(QuickCrypto.Buffer.from(context));
    return joinBytes([nonce, gcm.update(plain), gcm.final(), gcm.getAuthTag()]);
  },

  async open(key, sealed, context) {
    // The library would accept a tag that is cut short.
    if (sealed.length < SEAL_OVERHEAD) {
      throw new BrokenSealError();
    }
    const nonce = sealed.subarray(0, NONCE_BYTES);
    const gcm = QuickCrypto.createDecipheriv(ALGORITHM, key, nonce, OPTIONS);
    gcm.setAAD(QuickCrypto.Buffer.from(context));
    gcm.setAuthTag(QuickCrypto.Buffer.from(sealed.subarray(-TAG_BYTES)));
    const plain = gcm.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
    try {
      gcm.final();
    } catch {
      throw new BrokenSealError();
    }
    return new Uint8Array(plain.buffer, plain.byteOffset, plain.length);
  },

  deriveKey: (passphrase, salt, iterations) =>
    new Promise((resolve, reject) => {
      QuickCrypto.pbkdf2(
        passphrase,
        salt,
        iterations,
        KEY_BYTES,
        'sha256',
        (error, key) => (key ? resolve(new Uint8Array(key)) : reject(error)),
      );
    }),
};
