import type { Rule } from '../../core/rules';
import { saveRuleStatement } from '../../services/database';
import { ruleSaved } from '../reducers';
import type { Thunk } from '../types';
import { edit } from './edit';

/** Switches a rule on or off, or sets the UK rule's threshold. */
export const adjustRule = (
  id: string,
  changes: Partial<Pick<Rule, 'enabled' | 'limitDays'>>,
): Thunk =>
  edit(async (dispatch, getState, { database }) => {
    const stored = getState().rules.find(rule => rule.id === id);
    if (stored) {
      const rule = { ...stored, ...changes };
      await database.write([saveRuleStatement(rule)]);
      dispatch(ruleSaved(rule));
    }
  });
