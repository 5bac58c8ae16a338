import { createReducer } from '@reduxjs/toolkit';

export const vaultReducer = createReducer({}, () => undefined);
