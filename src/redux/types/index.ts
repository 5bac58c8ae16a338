import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Services } from '../../services';
import type { rootReducer } from '../reducers';

export type StoreState = ReturnType<typeof rootReducer>;

export type StoreDispatch = ThunkDispatch<StoreState, Services, UnknownAction>;

export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  StoreState,
  Services,
  UnknownAction
>;

/** Starts listening to the device, and returns the function that stops it. */
export type Watcher = Thunk<() => void>;
