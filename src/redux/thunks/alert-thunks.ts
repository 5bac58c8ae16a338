import type { Thunk, Watcher } from '../types';

/** Never rejects, as nobody waits for it. */
export const reconcileAlerts = (): Thunk => async () => undefined;

/** Runs inside the turn of "Delete all data", after the rows are gone. */
export const eraseAlerts = (): Thunk => async () => undefined;

export const askForAlertPermission = (): Thunk => async () => undefined;

export const watchAlerts = (): Watcher => () => () => undefined;
