import {
  changeForEdit,
  type LogChange,
  type ResolvedEdit,
} from '../../core/stays';
import { logStatements } from '../../services/database';
import { logChanged } from '../reducers';
import type { Thunk } from '../types';
import { edit } from './edit';

const commit =
  (change: LogChange): Thunk =>
  async (dispatch, _getState, { database }) => {
    await database.write(logStatements(change));
    dispatch(logChanged(change));
  };

/** Saves a stay together with what the accepted offers do to its neighbours. */
export const saveStay = (resolved: ResolvedEdit): Thunk =>
  edit((dispatch, getState, { clock, newId }) => {
    const { stays, session } = getState();
    return dispatch(
      commit(
        changeForEdit(stays, resolved, session.today, {
          now: clock.timestamp(),
          newId,
        }),
      ),
    );
  });

export const deleteStay = (id: string): Thunk =>
  edit(commit({ saved: [], removedIds: [id] }));
