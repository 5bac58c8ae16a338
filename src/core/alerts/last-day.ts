import type { Day } from '../calendar';
import { meterFor } from '../figures';
import {
  brokenTripOn,
  horizonFrom,
  safeSpan,
  visitTo,
  type StayLimit,
} from '../forecast';
import { hasDay, indexHistory, type History } from '../history';
import type { Rule } from '../rules';
import type { Stay } from '../stays';

export interface LastDay {
  /** The last date to leave on, unless the limit is only the horizon. */
  readonly departure: Day;
  readonly limit: StayLimit;
  /** False where the log has the traveller somewhere else the next day. */
  readonly staying: boolean;
  /** A later trip that the open stay will have broken by then. */
  readonly lostTrip: Stay | null;
}

/** What the rule's card will say on a date, if an open stay has gone on. */
export function lastDayFrom(logged: History, rule: Rule, day: Day): LastDay {
  // The card takes the nights after its date as ordinary ones.
  const history =
    logged.openStay?.exemption === 'uk_exceptional'
      ? indexHistory(logged.stays, day)
      : logged;
  const meter = meterFor(history, rule, history.today);
  const open = history.openStay;
  const goesOn =
    open !== null &&
    open.arrival <= day &&
    (meter.scopeOf(open)?.from ?? Infinity) <= day;
  const from = (goesOn ? Math.max(open.arrival, history.today) : day) + 1;
  const morning = meter.countsNights ? 1 : 0;
  const to = horizonFrom(day + 1) - morning;
  // Schengen lists no countries, and any founding member counts alike.
  const visit = visitTo(goesOn ? open.countryCode : rule.countries[0] ?? 'FR');
  // An earlier period may be broken by then, which no departure can mend.
  const span = safeSpan(meter, { visit, from, to, knownSafe: day - 1 });
  const trip =
    span.brokenLater === null ? null : brokenTripOn(meter, span.brokenLater);
  const keepsTrip = trip !== null && span.last >= day;
  const last = keepsTrip ? span.last : span.lastOnItsOwn;
  return {
    departure: last + morning,
    limit: keepsTrip
      ? { kind: 'trip', ...trip }
      : { kind: last < to ? 'rule' : 'horizon' },
    staying: goesOn || hasDay(meter.days, day + 1),
    lostTrip: trip && !keepsTrip ? trip.stay : null,
  };
}
