import type { Thunk } from '../types';
import { reconcileAlerts } from './alert-thunks';

/**
 * Every change to what is stored goes through here: it runs alone, so that its
 * checks still hold when it writes, and the alerts then follow it.
 */
export function edit<Result = void>(
  work: Thunk<Promise<Result>>,
): Thunk<Promise<Result>> {
  return async (dispatch, _getState, { inTurn }) => {
    const result = await inTurn(() => dispatch(work));
    dispatch(reconcileAlerts());
    return result;
  };
}
