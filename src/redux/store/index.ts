import { configureStore, type Store } from '@reduxjs/toolkit';
import type { Services } from '../../services';
import { rootReducer } from '../reducers';
import type { StoreDispatch, StoreState } from '../types';

export type TravelStore = Store<StoreState> & { dispatch: StoreDispatch };

export function createTravelStore(services: Services): TravelStore {
  return configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        // Both would walk the whole history on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
