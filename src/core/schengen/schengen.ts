import { FIRST_DAY, type Day, type DayRange } from '../calendar';
import {
  breachFrom,
  dateMeter,
  horizonFrom,
  rollingWindow,
  safeSpan,
  summarise,
  visitTo,
  type Breach,
  type Meter,
  type Summary,
  type Visit,
} from '../forecast';
import { perHistory, staysIn, type History } from '../history';
import {
  BUILT_IN_RULES,
  SCHENGEN_CODES,
  SCHENGEN_SINCE,
  type Rule,
} from '../rules';

export const SCHENGEN_LIMIT = 90;
export const SCHENGEN_WINDOW = 180;

/** A stay in a founding member, which counts whenever any does. */
export const SCHENGEN_VISIT: Visit = visitTo('FR');

const SCOPES: Readonly<Partial<Record<string, DayRange>>> = Object.fromEntries(
  [...SCHENGEN_SINCE].map(([code, from]) => [code, { from, to: Infinity }]),
);

export const schengenMeter: (history: History) => Meter = perHistory(history =>
  dateMeter(history, staysIn(history, SCHENGEN_CODES), {
    rule: BUILT_IN_RULES.schengen,
    ...rollingWindow(SCHENGEN_WINDOW),
    fewestLeft: 0,
    scopeOf: ({ countryCode, exemption }) =>
      exemption === 'permit' ? null : SCOPES[countryCode] ?? null,
    daysLeft: (days, day) =>
      SCHENGEN_LIMIT - days.rank(day) + days.rank(day - SCHENGEN_WINDOW),
  }),
);

export interface SchengenSummary extends Summary {
  readonly kind: 'schengen';
  /** Later than safeUntil when a booked trip is what sets that. */
  readonly safeUntilIgnoringPlans: Day | null;
  /** Past or planned. Only one up to today is an overstay. */
  readonly firstOverstay: Breach | null;
}

export function schengenSummary(history: History, rule: Rule): SchengenSummary {
  const meter = { ...schengenMeter(history), rule };
  const from = history.today + 1;
  const { lastOnItsOwn } = safeSpan(meter, {
    visit: SCHENGEN_VISIT,
    from,
    to: horizonFrom(from),
  });
  return {
    ...summarise(meter, SCHENGEN_VISIT),
    kind: 'schengen',
    safeUntilIgnoringPlans: lastOnItsOwn < from ? null : lastOnItsOwn,
    firstOverstay: breachFrom(meter, FIRST_DAY),
  };
}
