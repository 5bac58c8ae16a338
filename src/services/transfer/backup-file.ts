import {
  BACKUP_FORMAT,
  BACKUP_ITERATIONS,
  BACKUP_VERSION,
  canonicalPassphrase,
  damagedBackup,
  readBackup,
  writeBackup,
  type Backup,
  type Envelope,
} from '../../core/backup';
import { Refusal } from '../../core/errors';
import { BrokenSealError } from '../crypto/cipher';
import { cipher } from '../crypto/cipher-service';
import {
  fromBase64,
  fromUtf8,
  toBase64,
  toUtf8,
} from '../crypto/encoding-service';

const SALT_BYTES = 16;

type Part = 'check' | 'data';

function contextOf(version: number, part: Part): Uint8Array {
  return toUtf8(`${BACKUP_FORMAT}/${version}/${part}`);
}

/** The text of a backup file. */
export async function sealBackup(
  backup: Backup,
  passphrase: string,
): Promise<string> {
  const salt = cipher.randomBytes(SALT_BYTES);
  const key = await cipher.deriveKey(
    canonicalPassphrase(passphrase),
    salt,
    BACKUP_ITERATIONS,
  );
  const seal = async (part: Part, text: string): Promise<string> =>
    toBase64(
      await cipher.seal(key, toUtf8(text), contextOf(BACKUP_VERSION, part)),
    );
  const envelope: Envelope = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    iterations: BACKUP_ITERATIONS,
    salt: toBase64(salt),
    check: await seal('check', BACKUP_FORMAT),
    data: await seal('data', writeBackup(backup)),
  };
  return `${JSON.stringify(envelope, null, 2)}\n`;
}

export async function openBackup(
  envelope: Envelope,
  passphrase: string,
): Promise<Backup> {
  const key = await cipher.deriveKey(
    canonicalPassphrase(passphrase),
    fromBase64(envelope.salt),
    envelope.iterations,
  );
  const open = (part: Part): Promise<Uint8Array | null> =>
    cipher
      .open(key, fromBase64(envelope[part]), contextOf(envelope.version, part))
      .catch(error => {
        if (error instanceof BrokenSealError) {
          return null;
        }
        throw error;
      });
  const data = await open('data');
  if (data) {
    return readBackup(fromUtf8(data));
  }
  throw (await open('check'))
    ? damagedBackup()
    : new Refusal(
        'That passphrase does not open this backup. Check capitals and spaces, and try again.',
      );
}
