import { formatDay } from '../calendar';
import { countryInSentence } from '../countries';
import type { SafeUntil, StayLimit, Summary } from '../forecast';
import { fewestDaysLeft, type Rule } from '../rules';
import { assumedLeaving, withinLimit } from './limits';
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
    ? `so as not to add to ${tripName(
        limit.stay,
      )}, which breaks the rule as things stand`
    : `to keep ${tripName(limit.stay)}`;
}

/** Why not even one day is safe. */
export function obstacleOf(limit: StayLimit): string {
  if (limit.kind !== 'trip') {
    return 'the limit is used up';
  }
  return limit.alreadyBroken
    ? `${tripName(limit.stay)} breaks the rule already`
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
  if (daysLeft >= fewestDaysLeft(rule)) {
    return { headline: 'Leave today', reason, tone: 'danger' };
  }
  if (rule.kind === 'uk_srt' && daysLeft === -1) {
    return {
      headline: 'Leave before midnight',
      reason: `to stay ${withinLimit(rule)}: tonight's is counted here already`,
      tone: 'danger',
    };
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

/** A fixed period says nothing about the days after it. */
export function periodEndLine({ fixedEnd }: Rule): Line | null {
  return fixedEnd === null
    ? null
    : line(
        `This rule counts only to ${formatDay(
          fixedEnd,
        )}. Later days are not checked.`,
        'warning',
      );
}

/** How long a stay from tomorrow can last. */
export function safeUntilLine(
  rule: Rule,
  { departure, limit }: SafeUntil,
): Line {
  const premise = 'if you are there from tomorrow';
  if (departure === null) {
    return line(
      `No room for a stay from tomorrow: ${obstacleOf(limit)}.`,
      'warning',
    );
  }
  if (limit.kind === 'horizon') {
    return (
      periodEndLine(rule) ??
      line(
        `You stay ${withinLimit(
          rule,
        )} for the next 12 months, even ${premise}.`,
      )
    );
  }
  const purpose = purposeOf(rule, limit);
  if (rule.kind === 'uk_srt') {
    return line(`Leave by ${formatDay(departure)} ${premise}, ${purpose}.`);
  }
  const until = `Safe until ${formatDay(departure)} ${premise}`;
  return line(limit.kind === 'trip' ? `${until}, ${purpose}.` : `${until}.`);
}

/** What the forecasts take for granted about a stay with no departure. */
export function openStayAssumption({
  rule,
  openStay,
  plannedOpenStay,
}: Summary): Line | null {
  if (plannedOpenStay) {
    return line(
      `Forecasts count only the first day of ${tripName(plannedOpenStay)}.`,
      'warning',
    );
  }
  return (
    openStay &&
    line(
      `Forecasts assume that you leave ${countryInSentence(
        openStay.countryCode,
      )} ${assumedLeaving(rule)}.`,
      'dim',
    )
  );
}
