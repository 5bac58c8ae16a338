import type { Day, DayRange } from '../calendar';
import {
  countIn,
  intersect,
  staysOn,
  type Runs,
  type DaySet,
  type History,
} from '../history';
import type { Rule } from '../rules';
import type { Stay, StayDraft } from '../stays';

/** A stay without its dates. */
export type Visit = Pick<StayDraft, 'countryCode' | 'exemption'>;

/**
 * One rule, read against one history. The forecasts know a rule only as this.
 * They skip ahead on a property that every rule has: from one date to the
 * next, days left falls by one at most, and only on a counted date.
 */
export interface Meter {
  readonly history: History;
  readonly rule: Rule;
  /** The logged dates that count, past and planned. */
  readonly days: Runs;
  /** True where a day is a midnight, so that the departure date is free. */
  readonly countsNights: boolean;
  /** The rule is broken on a counted date with fewer days left than this. */
  readonly fewestLeft: number;
  /** The period that a date is judged in. It may run on past the date. */
  windowOn(day: Day): DayRange;
  /** The last date whose window holds this one. */
  reachOf(day: Day): Day;
  daysLeft(days: DaySet, day: Day): number;
  /** The days used, where that is not a plain count of the window. */
  weighted?(days: DaySet, day: Day): number;
  /** When such a visit counts, or null if it never does. */
  scopeOf(visit: Visit): DayRange | null;
  /** The counted dates if the visit were also logged, over the range. */
  withVisit(visit: Visit, range: DayRange, days?: DaySet): DaySet;
}

export const ALWAYS: DayRange = { from: -Infinity, to: Infinity };

/** The dates, or nights, that a stay holds. Null for a day trip's nights. */
export function spanOf(
  { arrival, departure }: Pick<StayDraft, 'arrival' | 'departure'>,
  today: Day,
  nights: boolean,
): DayRange | null {
  if (departure === null) {
    return { from: arrival, to: Math.max(arrival, today) };
  }
  const to = nights ? departure - 1 : departure;
  return to < arrival ? null : { from: arrival, to };
}

/** The part of a stay that a rule looks at. */
export function spanInScope(meter: Meter, stay: StayDraft): DayRange | null {
  const scope = meter.scopeOf(stay);
  const span = spanOf(stay, meter.history.today, meter.countsNights);
  return scope && span && intersect(scope, span);
}

/** The days counted in a date's window, up to that date. */
export function usedOn(meter: Meter, days: DaySet, day: Day): number {
  const { from, to } = meter.windowOn(day);
  return countIn(days, from, Math.min(day, to));
}

/** The stay that makes a date count. */
export function stayCountedOn(meter: Meter, day: Day): Stay {
  const stays = staysOn(meter.history, day).filter(stay => {
    const span = spanInScope(meter, stay);
    return span !== null && span.from <= day && day <= span.to;
  });
  return stays[stays.length - 1];
}
