import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { AlertSource } from '../../core/alerts';

export interface AlertsState {
  /** Null until the system has been asked. */
  readonly allowed: boolean | null;
  /** True while a reconcile waits for its turn, and can serve more changes. */
  readonly queued: boolean;
  /** The source of a tapped notification, until its screen has opened. */
  readonly tapped: AlertSource | null;
}

const initialState: AlertsState = {
  allowed: null,
  queued: false,
  tapped: null,
};

const slice = createSlice({
  name: 'alerts',
  initialState,
  reducers: {
    alertsChanged: (state, action: PayloadAction<Partial<AlertsState>>) =>
      Object.assign(state, action.payload),
  },
});

export const { alertsChanged } = slice.actions;
export const alertsReducer = slice.reducer;
