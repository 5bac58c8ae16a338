import {
  calendarYear,
  dayOf,
  yearOf,
  type Day,
  type DayRange,
} from '../calendar';
import {
  ALWAYS,
  dateMeter,
  remembering,
  summarise,
  tenseOf,
  visitTo,
  type Meter,
  type Summary,
  type Tense,
} from '../forecast';
import {
  countIn,
  perHistory,
  staysIn,
  type DaySet,
  type History,
} from '../history';
import { BUILT_IN_RULES, type Rule } from '../rules';
import {
  sptAllowance,
  sptFigures,
  sptSixths,
  type SptDays,
  type SptFigures,
} from './formula';

interface TestedYear extends DayRange {
  readonly yearBefore: Day;
  readonly twoBefore: Day;
}

const testedYearAround = remembering((day): TestedYear => {
  const year = yearOf(day);
  return {
    ...calendarYear(year),
    yearBefore: dayOf(year - 1, 1, 1),
    twoBefore: dayOf(year - 2, 1, 1),
  };
});

/** The three counts for the year around a date, leaving out days after `upTo`. */
function daysByYear(days: DaySet, day: Day, upTo: Day = day): SptDays {
  const { from, to, yearBefore, twoBefore } = testedYearAround(day);
  return [
    countIn(days, from, Math.min(upTo, to)),
    countIn(days, yearBefore, Math.min(upTo, from - 1)),
    countIn(days, twoBefore, Math.min(upTo, yearBefore - 1)),
  ];
}

export const sptMeter: (history: History) => Meter = perHistory(history =>
  dateMeter(history, staysIn(history, ['US']), {
    rule: BUILT_IN_RULES.us_spt,
    fewestLeft: 0,
    scopeOf: ({ countryCode, exemption }) =>
      countryCode === 'US' && exemption !== 'us_excluded' ? ALWAYS : null,
    windowOn: day => {
      const { twoBefore, to } = testedYearAround(day);
      return { from: twoBefore, to };
    },
    reachOf: day => dayOf(yearOf(day) + 2, 12, 31),
    daysLeft: (days, day) => sptFigures(daysByYear(days, day)).daysLeft,
    weighted: (days, day) => Math.floor(sptSixths(daysByYear(days, day)) / 6),
  }),
);

export interface SptYear {
  readonly year: number;
  readonly tense: Tense;
  /** The year and the two before it. */
  readonly window: DayRange;
  /** Days up to today. For a past year, that is all of them. */
  readonly soFar: SptFigures;
  readonly withPlans: SptFigures;
  /** The most days that the following year allows, planned days included. */
  readonly nextYearAllowance: number;
}

export function sptYear(history: History, year: number): SptYear {
  const { days, windowOn } = sptMeter(history);
  const dates = calendarYear(year);
  const withPlans = sptFigures(daysByYear(days, dates.to));
  return {
    year,
    tense: tenseOf(dates, history.today),
    window: windowOn(dates.to),
    soFar: sptFigures(daysByYear(days, dates.to, history.today)),
    withPlans,
    nextYearAllowance: sptAllowance(withPlans.days[0], withPlans.days[1]),
  };
}

export interface SptSummary extends Summary {
  readonly kind: 'us_spt';
  readonly year: SptYear;
}

export function sptSummary(history: History, rule: Rule): SptSummary {
  return {
    ...summarise({ ...sptMeter(history), rule }, visitTo('US')),
    kind: 'us_spt',
    year: sptYear(history, yearOf(history.today)),
  };
}
