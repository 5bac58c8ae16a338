import { LAST_DAY, addMonths, type Day } from '../calendar';
import { hasDay, type DaySet } from '../history';
import {
  brokenTripOn,
  firstBrokenDay,
  isBrokenOn,
  laterDayBroken,
  type BrokenTrip,
} from './breach';
import type { Meter, Visit } from './meter';

/** What keeps a stay from being longer. */
export type StayLimit =
  | { readonly kind: 'rule' }
  | ({ readonly kind: 'trip' } & BrokenTrip)
  /** Nothing, as far as the search looks. */
  | { readonly kind: 'horizon' };

export interface SafeUntil {
  /** The last safe departure date. Null if no stay is safe. */
  readonly departure: Day | null;
  readonly limit: StayLimit;
}

export interface StaySearch {
  readonly visit: Visit;
  readonly from: Day;
  /** The last date, or night, to try. */
  readonly to: Day;
  /** Where a search from an earlier date ended; a part of a safe stay is safe. */
  readonly knownSafe?: Day;
  /** The meter's own days, in a form that is quicker to read. */
  readonly logged?: DaySet;
}

export interface SafeSpan {
  /** The last safe date or night. Before the first when there is none. */
  readonly last: Day;
  /** The last that is safe if later trips are left to their fate. */
  readonly lastOnItsOwn: Day;
  /** The later logged day that one more day would break. */
  readonly brokenLater: Day | null;
}

/** The longest stay that breaks the rule neither itself nor on a later day. */
export function safeSpan(
  meter: Meter,
  { visit, from, to, knownSafe = from - 1, logged = meter.days }: StaySearch,
): SafeSpan {
  let safe = Math.max(knownSafe, from - 1);
  const whole = meter.withVisit(visit, { from, to }, logged);
  const lastOnItsOwn =
    (firstBrokenDay(meter, whole, safe + 1, to) ?? to + 1) - 1;

  let unsafe = lastOnItsOwn + 1;
  let brokenLater: Day | null = null;
  // Most often a trip forbids either nothing or even one more day.
  let last = lastOnItsOwn;
  for (let tries = 0; safe + 1 < unsafe; tries++) {
    const trial = meter.withVisit(visit, { from, to: last }, logged);
    const broken = laterDayBroken(meter, logged, trial, last);
    if (broken === null) {
      safe = last;
    } else {
      unsafe = last;
      brokenLater = broken;
    }
    last = tries < 2 ? safe + 1 : Math.floor((safe + unsafe) / 2);
  }
  return { last: safe, lastOnItsOwn, brokenLater };
}

/** Forecasts look twelve months ahead. */
export function horizonFrom(arrival: Day): Day {
  return Math.min(addMonths(arrival - 1, 12), LAST_DAY);
}

export function lastSafeDeparture(
  meter: Meter,
  visit: Visit,
  arrival: Day,
  horizon: Day = horizonFrom(arrival),
): SafeUntil {
  const morning = meter.countsNights ? 1 : 0;
  const to = horizon - morning;
  const { last, brokenLater } = safeSpan(meter, { visit, from: arrival, to });
  const limit: StayLimit =
    brokenLater === null
      ? { kind: last >= to ? 'horizon' : 'rule' }
      : { kind: 'trip', ...brokenTripOn(meter, brokenLater) };
  // With no night to spare, someone already there can still leave next morning.
  const possible =
    last >= arrival ||
    (meter.countsNights &&
      hasDay(meter.days, last) &&
      !isBrokenOn(meter, meter.days, last) &&
      !(limit.kind === 'trip' && limit.alreadyBroken));
  return { departure: possible ? last + morning : null, limit };
}
