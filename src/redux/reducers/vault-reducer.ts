import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UnlockProblem } from '../../services/vault/vault-session';

/** Holds no document data: screens read that from the vault when it is open. */
export interface VaultState {
  readonly isOpen: boolean;
  /** Why the last unlock left it closed. */
  readonly problem: UnlockProblem | null;
  /** Goes up with each write, so that screens read again. */
  readonly revision: number;
}

const initialState: VaultState = { isOpen: false, problem: null, revision: 0 };

const vault = createSlice({
  name: 'vault',
  initialState,
  reducers: {
    unlockAnswered: (
      state,
      { payload }: PayloadAction<UnlockProblem | null>,
    ) => ({
      ...state,
      isOpen: payload === null,
      problem: payload,
    }),
    vaultLocked: state => ({ ...state, isOpen: false, problem: null }),
    vaultChanged: state => ({ ...state, revision: state.revision + 1 }),
  },
});

export const { unlockAnswered, vaultChanged, vaultLocked } = vault.actions;
export const vaultReducer = vault.reducer;
