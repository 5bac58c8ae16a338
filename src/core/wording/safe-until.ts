import { formatDay } from '../calendar';
import type { SafeUntil, StayLimit, Summary } from '../forecast';
import type { Rule } from '../rules';
import { withinLimit } from './limits';
import { line, type Line, type Tone } from './line';
import { tripName } from './stays';

/** The most urgent thing on a card, and the rest of its sentence. */
export interface Deadline {
  readonly headline: string;
  readonly reason: string;
  readonly tone: Tone;
}

export function purposeOf(rule: Rule, limit: StayLimit): string {
  if (limit.kind !== 'trip') {
    return `to stay ${withinLimit(rule)}`;
  }
  return limit.alreadyBroken
    ? `as each day adds to ${tripName(
        limit.stay,
      )}, which is already over the limit`
    : `to keep ${tripName(limit.stay)}`;
}

/** Why not even one day is safe. */
export function obstacleOf(limit: StayLimit): string {
  if (limit.kind !== 'trip') {
    return 'the limit is used up';
  }
  return limit.alreadyBroken
    ? `${tripName(limit.stay)} is already over the limit`
    : `even one more day would break ${tripName(limit.stay)}`;
}

/** Null unless an open stay counts toward the rule and a date can still help. */
export function leaveBy({
  rule,
  openStay,
  safeUntil,
  daysLeft,
  today,
}: Summary): Deadline | null {
  const { departure, limit } = safeUntil;
  if (openStay === null || limit.kind === 'horizon') {
    return null;
  }
  const reason = purposeOf(rule, limit);
  if (departure !== null) {
    const soon = departure - today <= rule.warnAtDaysLeft;
    return {
      headline: `Leave by ${formatDay(departure)}`,
      reason,
      tone: soon ? 'warning' : 'plain',
    };
  }
  if (daysLeft >= (rule.kind === 'watchlist' ? 1 : 0)) {
    return { headline: 'Leave today', reason, tone: 'danger' };
  }
  // Leaving does not undo a tax test, but it does end an overstay.
  return rule.kind === 'schengen' || rule.kind === 'custom'
    ? {
        headline: 'Leave now',
        reason: 'as you are over the limit',
        tone: 'danger',
      }
    : null;
}

/** How long a stay from tomorrow can last. */
export function safeUntilLine(
  rule: Rule,
  { departure, limit }: SafeUntil,
): Line {
  if (departure === null) {
    return line(
      `No room for a stay from tomorrow: ${obstacleOf(limit)}`,
      'warning',
    );
  }
  if (limit.kind === 'horizon') {
    return line(
      `A stay from tomorrow stays ${withinLimit(
        rule,
      )} for all of the next 12 months`,
    );
  }
  if (rule.kind === 'uk_srt') {
    return line(
      `A stay from tomorrow must end by ${formatDay(departure)} ${purposeOf(
        rule,
        limit,
      )}`,
    );
  }
  const until = `Safe until ${formatDay(departure)} on a stay from tomorrow`;
  return line(
    limit.kind === 'trip' ? `${until}, ${purposeOf(rule, limit)}` : until,
  );
}
