import {
  calendarYear,
  taxYearOf,
  ukTaxYear,
  yearOf,
  type Day,
  type DayRange,
} from '../calendar';
import {
  ALWAYS,
  dateMeter,
  remembering,
  rollingWindow,
  type Meter,
} from '../forecast';
import { countIn, type History } from '../history';
import type { Rule } from '../rules';

type Windows = Pick<Meter, 'windowOn' | 'reachOf'>;

function periods(windowOn: (day: Day) => DayRange): Windows {
  return { windowOn, reachOf: day => windowOn(day).to };
}

function windowsOf({
  windowType,
  rollingDays,
  fixedStart,
  fixedEnd,
  name,
}: Rule): Windows {
  if (windowType === 'rolling' && rollingDays !== null) {
    return rollingWindow(rollingDays);
  }
  if (windowType === 'fixed' && fixedStart !== null && fixedEnd !== null) {
    const window = { from: fixedStart, to: fixedEnd };
    return periods(() => window);
  }
  if (windowType === 'calendar_year') {
    return periods(remembering(day => calendarYear(yearOf(day))));
  }
  if (windowType === 'uk_tax_year') {
    return periods(remembering(day => ukTaxYear(taxYearOf(day))));
  }
  throw new Error(`The rule "${name}" has no complete window.`);
}

/** A watchlist or a custom rule. Neither knows of exemptions. */
export function ownMeter(history: History, rule: Rule): Meter {
  const windows = windowsOf(rule);
  const countries = new Set(rule.countries);
  const scope =
    rule.windowType === 'fixed' ? windows.windowOn(history.today) : ALWAYS;
  return dateMeter(history, rule, {
    ...windows,
    countries: [...countries],
    // Some countries treat day 183 itself as residence.
    fewestLeft: rule.kind === 'watchlist' ? 1 : 0,
    scopeOf: ({ countryCode }) => (countries.has(countryCode) ? scope : null),
    daysLeft: (days, day) =>
      rule.limitDays - countIn(days, windows.windowOn(day).from, day),
  });
}
