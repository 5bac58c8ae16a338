import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Day } from '../../core/calendar';
import { recordErased } from './record-actions';

export interface SessionState {
  readonly ready: boolean;
  readonly onboarded: boolean;
  readonly today: Day;
}

const initialState: SessionState = { ready: false, onboarded: false, today: 0 };

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionOpened: (
      _state,
      action: PayloadAction<Omit<SessionState, 'ready'>>,
    ) => ({ ready: true, ...action.payload }),
    todayRead(state, action: PayloadAction<Day>) {
      state.today = action.payload;
    },
    onboardingFinished(state) {
      state.onboarded = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(recordErased, state => {
      state.onboarded = false;
    }),
});

export const { sessionOpened, todayRead, onboardingFinished } = slice.actions;
export const sessionReducer = slice.reducer;
