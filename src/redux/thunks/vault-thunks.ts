import type {
  DocumentEdit,
  VaultService,
} from '../../services/vault/vault-service';
import {
  unlockAnswered,
  vaultChanged,
  vaultLocked,
} from '../reducers/vault-reducer';
import type { Thunk, Watcher } from '../types';
import { edit } from './edit';

/** A sweep that fails is made up for by the next lock or launch. */
const leaveToNextSweep = (): void => undefined;

/** Reads from the vault. The result goes to the caller, never to the store. */
export const fromVault =
  <Result>(read: (vault: VaultService) => Result): Thunk<Result> =>
  (_dispatch, _getState, { vault }) =>
    read(vault);

const changeVault = (write: (vault: VaultService) => Promise<void>): Thunk =>
  edit(async (dispatch, _getState, { vault }) => {
    await write(vault);
    dispatch(vaultChanged());
  });

export const lockVault =
  (): Thunk =>
  (dispatch, _getState, { vault }) => {
    dispatch(vaultLocked());
    return vault.lock().catch(leaveToNextSweep);
  };

export const unlockVault =
  (): Thunk =>
  async (dispatch, _getState, { vault }) => {
    dispatch(unlockAnswered(await vault.unlock(() => dispatch(lockVault()))));
  };

export const saveDocument = (change: DocumentEdit): Thunk =>
  changeVault(vault => vault.saveDocument(change));

export const deleteDocument = (id: string): Thunk =>
  changeVault(vault => vault.deleteDocument(id));

export const removeAttachment = (id: string): Thunk =>
  changeVault(vault => vault.attachments.remove(id));

/** The count is only a caption, so a failure to keep it is not reported. */
export const notePageCount =
  (id: string, pageCount: number): Thunk =>
  dispatch =>
    dispatch(
      changeVault(vault => vault.attachments.notePageCount(id, pageCount)),
    ).catch(() => undefined);

/** Runs inside the turn of "Delete all data", after the rows are gone. */
export const eraseVault =
  (): Thunk =>
  (dispatch, _getState, { vault }) => {
    dispatch(vaultLocked());
    return vault.erase();
  };

/** The way out when the key is gone: everything outside the vault stays. */
export const resetVault = (): Thunk => edit(eraseVault());

/** Sweeps what the last run left, and locks when the app's views go. */
export const watchVault =
  (): Watcher =>
  (dispatch, _getState, { vault, inTurn }) => {
    inTurn(vault.sweep).catch(leaveToNextSweep);
    return () => {
      dispatch(lockVault());
    };
  };
