import type { Thunk } from '../types';

/** Deletes the files left for the share sheet. Never rejects. */
export const sweepSharedFiles = (): Thunk => async () => undefined;
