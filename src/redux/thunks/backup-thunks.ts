import {
  MAX_BACKUP_BYTES,
  readEnvelope,
  type Backup,
  type Envelope,
} from '../../core/backup';
import { isoOf } from '../../core/calendar';
import { readTravelRecord } from '../../services/database';
import { EXPORT_NAME_PREFIX } from '../../services/share/outbox';
import { restoreStatements } from '../../services/transfer/restore-statements';
import { recordLoaded } from '../reducers';
import type { Thunk } from '../types';
import { edit } from './edit';
import { finishOnboarding } from './session-thunks';

export interface BackupFile {
  readonly name: string;
  readonly envelope: Envelope;
}

/** False when the traveller closes the share sheet unused. */
export const shareBackup =
  (passphrase: string): Thunk<Promise<boolean>> =>
  async (_dispatch, getState, { transfer }) => {
    const { stays, rules, settings, ukAnswers, session } = getState();
    const text = await transfer.sealBackup(
      { madeOn: session.today, stays, rules, preferences: settings, ukAnswers },
      passphrase,
    );
    const name = `${EXPORT_NAME_PREFIX}backup-${isoOf(session.today)}.json`;
    return transfer.shareText(name, 'application/json', text);
  };

/** Null when the traveller cancels. */
export const pickBackupFile =
  (): Thunk<Promise<BackupFile | null>> =>
  async (_dispatch, _getState, { transfer }) => {
    const file = await transfer.pickTextFile({
      kind: 'any',
      maxBytes: MAX_BACKUP_BYTES,
    });
    return file && { name: file.name, envelope: readEnvelope(file.text) };
  };

export const unlockBackup =
  (file: BackupFile, passphrase: string): Thunk<Promise<Backup>> =>
  (_dispatch, _getState, { transfer }) =>
    transfer.openBackup(file.envelope, passphrase);

export const restoreBackup = (backup: Backup): Thunk =>
  edit(async (dispatch, getState, { database }) => {
    await database.write(restoreStatements(backup));
    dispatch(recordLoaded(await readTravelRecord(database)));
    if (!getState().session.onboarded) {
      await dispatch(finishOnboarding());
    }
  });
