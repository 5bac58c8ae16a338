import type { Day } from '../calendar';
import { meterFor } from '../figures/meter-for';
import {
  horizonFrom,
  openStayUnder,
  safeSpan,
  stayCountedOn,
  visitTo,
} from '../forecast';
import { hasDay, type History } from '../history';
import type { Rule } from '../rules';
import type { Stay } from '../stays';

export interface LastDay {
  /** The last date to leave on. Null if staying a year would break nothing. */
  readonly departure: Day | null;
  /** False where the log has the traveller somewhere else the next day. */
  readonly staying: boolean;
  /** The later trip that staying on would break. */
  readonly trip: Stay | null;
  /** True if leaving on `departure` still saves that trip. */
  readonly keepsTrip: boolean;
}

/** What the rule's card will say on a date, if an open stay has gone on. */
export function lastDayFrom(history: History, rule: Rule, day: Day): LastDay {
  const meter = meterFor(history, rule, history.today);
  const open = openStayUnder(meter);
  const goesOn = open !== null && open.arrival <= day;
  const from = (goesOn ? Math.max(open.arrival, history.today) : day) + 1;
  const morning = meter.countsNights ? 1 : 0;
  const to = horizonFrom(day + 1) - morning;
  // Schengen lists no countries, and any founding member counts alike.
  const visit = goesOn ? open : visitTo(rule.countries[0] ?? 'FR');
  const span = safeSpan(meter, { visit, from, to });
  const { brokenLater } = span;
  const keepsTrip = brokenLater !== null && span.last > day;
  const last = keepsTrip ? span.last : span.lastOnItsOwn;
  return {
    departure: last < to ? last + morning : null,
    staying: goesOn || hasDay(meter.days, day + 1),
    trip: brokenLater === null ? null : stayCountedOn(meter, brokenLater),
    keepsTrip,
  };
}
