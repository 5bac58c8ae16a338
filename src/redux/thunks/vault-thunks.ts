import type { Thunk, Watcher } from '../types';

/** Runs inside the turn of "Delete all data", after the rows are gone. */
export const eraseVault = (): Thunk => async () => undefined;

export const watchVault = (): Watcher => () => () => undefined;
