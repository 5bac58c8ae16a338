import { Refusal } from '../../core/errors';
import { checkOwner } from '../biometrics/biometrics-service';
import type { Database } from '../database';
import { watchForLongAbsence } from './absence-watch';
import { removePlaintext } from './vault-files';
import { obtainKey } from './vault-key';

export type UnlockProblem = 'failed' | 'no_screen_lock' | 'key_unavailable';

/** Holds the key in memory between an unlock and the next lock. */
export interface VaultSession {
  /** Null once open. `onAbsence` is then called when it is time to lock. */
  unlock(onAbsence: () => void): Promise<UnlockProblem | null>;
  /** Forgets the key at once, then deletes every plaintext copy. */
  lock(): Promise<void>;
  /** Throws while locked. */
  key(): Uint8Array;
}

export function createVaultSession(database: Database): VaultSession {
  let open: { key: Uint8Array; stopWatching: () => void } | null = null;
  let unlocking: Promise<UnlockProblem | null> | null = null;

  async function unlock(onAbsence: () => void): Promise<UnlockProblem | null> {
    const check = await checkOwner();
    if (check !== 'passed') {
      return check;
    }
    const key = await obtainKey(database);
    if (!key) {
      return 'key_unavailable';
    }
    open?.stopWatching();
    open = { key, stopWatching: watchForLongAbsence(onAbsence) };
    return null;
  }

  return {
    // Shared, as two first unlocks at once would each make a key.
    unlock: onAbsence =>
      (unlocking ??= unlock(onAbsence).finally(() => {
        unlocking = null;
      })),

    lock() {
      // The bytes are not zeroed: a save under way would seal with zeros.
      open?.stopWatching();
      open = null;
      return removePlaintext();
    },

    key() {
      if (!open) {
        throw new Refusal('The vault is locked. Unlock it and try again.');
      }
      return open.key;
    },
  };
}
