import type { Day } from '../calendar';
import type { DaySet } from '../history';
import type { Stay } from '../stays';
import { stayCountedOn, usedOn, type Meter } from './meter';

export interface Breach {
  /** For the UK, the date whose midnight breaks the rule. */
  readonly day: Day;
  readonly stay: Stay;
}

export interface BrokenTrip extends Breach {
  /** True if the trip breaks the rule, then or later, even without the new stay. */
  readonly alreadyBroken: boolean;
}

export function isBrokenOn(meter: Meter, days: DaySet, day: Day): boolean {
  return meter.daysLeft(days, day) < meter.fewestLeft;
}

/** The first counted date in the range on which the rule is broken. */
export function firstBrokenDay(
  meter: Meter,
  days: DaySet,
  from: Day,
  to: Day,
): Day | null {
  let position = days.rank(from - 1) + 1;
  let day = days.nth(position);
  while (day <= to && day !== Infinity) {
    const spare = meter.daysLeft(days, day) - meter.fewestLeft;
    if (spare < 0) {
      return day;
    }
    position += spare + 1;
    day = days.nth(position);
  }
  return null;
}

/** The first logged day from a date on that breaks the rule. */
export function breachFrom(meter: Meter, from: Day): Breach | null {
  const day = firstBrokenDay(meter, meter.days, from, Infinity);
  return day === null ? null : { day, stay: stayCountedOn(meter, day) };
}

/**
 * The first logged day after a trial stay that is over the limit, and whose
 * count the stay raises.
 */
export function laterDayBroken(
  meter: Meter,
  logged: DaySet,
  trial: DaySet,
  lastDay: Day,
): Day | null {
  const reach = meter.reachOf(lastDay);
  let day = firstBrokenDay(meter, trial, lastDay + 1, reach);
  while (
    day !== null &&
    usedOn(meter, trial, day) <= usedOn(meter, logged, day)
  ) {
    // Windows only move forward, so a stay that does not raise this day raises
    // no later one, unless it has used up the UK's exceptional nights.
    day = meter.countsNights
      ? firstBrokenDay(meter, trial, day + 1, reach)
      : null;
  }
  return day;
}

export function brokenTripOn(meter: Meter, day: Day): BrokenTrip {
  const { days } = meter;
  const tripEnd = days.gapFrom(day) - 1;
  return {
    day,
    stay: stayCountedOn(meter, day),
    alreadyBroken:
      isBrokenOn(meter, days, day) ||
      firstBrokenDay(meter, days, day, tripEnd) !== null,
  };
}
