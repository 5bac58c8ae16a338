import { createReducer } from '@reduxjs/toolkit';

export const alertsReducer = createReducer({}, () => undefined);
