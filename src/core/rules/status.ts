import type { Rule } from './rule';

export type Status = 'ok' | 'warning' | 'exceeded';

export function statusOf(rule: Rule, daysLeft: number): Status {
  if (daysLeft <= 0) {
    return 'exceeded';
  }
  return daysLeft <= rule.warnAtDaysLeft ? 'warning' : 'ok';
}

/**
 * A rule is broken with fewer days left than this. Some countries treat day 183
 * itself as residence, so a watchlist breaks on the day that reaches its limit.
 */
export function fewestDaysLeft(rule: Rule): number {
  return rule.kind === 'watchlist' ? 1 : 0;
}
