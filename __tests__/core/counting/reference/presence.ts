// The reference walks the calendar a date at a time. It shares no code with
// the engine, not even the calendar or the list of Schengen countries.
import type { Rule } from '../../../../src/core/rules';
import type { StayDraft } from '../../../../src/core/stays';

const MS = 86_400_000;

export const day = (iso: string): number => Date.parse(iso) / MS;
export const iso = (date: number): string =>
  new Date(date * MS).toISOString().slice(0, 10);

const years = new Map<number, number>();
export function yearAt(date: number): number {
  if (!years.has(date)) {
    years.set(date, new Date(date * MS).getUTCFullYear());
  }
  return years.get(date)!;
}

export const newYear = (year: number): number => Date.UTC(year, 0, 1) / MS;
export const sixthOfApril = (year: number): number => Date.UTC(year, 3, 6) / MS;
export const taxYearAt = (date: number): number =>
  yearAt(date) - (date < sixthOfApril(yearAt(date)) ? 1 : 0);

export function aYearAfter(date: number): number {
  const [year, rest] = [yearAt(date), iso(date).slice(4)];
  return day(`${year + 1}${rest.replace('-02-29', '-02-28')}`);
}

export function eachDate(from: number, to: number): number[] {
  const dates = [];
  for (let date = from; date <= to; date++) {
    dates.push(date);
  }
  return dates;
}

export const JOINED: Record<string, number> = {};
Object.entries({
  '1995-03-26': ['BE', 'DE', 'ES', 'FR', 'LU', 'MC', 'NL', 'PT'],
  '1997-10-26': ['IT', 'SM', 'VA'],
  '1997-12-01': ['AT'],
  '2000-01-01': ['GR'],
  '2001-03-25': ['AX', 'DK', 'FI', 'IS', 'NO', 'SE'],
  '2007-12-21': ['CZ', 'EE', 'HU', 'LT', 'LV', 'MT', 'PL', 'SI', 'SK'],
  '2008-12-12': ['CH'],
  '2011-12-19': ['LI'],
  '2023-01-01': ['HR'],
  '2024-03-31': ['BG', 'RO'],
  '2026-07-15': ['GI'],
}).forEach(([date, codes]) =>
  codes.forEach(code => (JOINED[code] = day(date))),
);

export function datesIn(stay: StayDraft, today: number): number[] {
  return eachDate(
    stay.arrival,
    stay.departure ?? Math.max(today, stay.arrival),
  );
}

export function nightsIn(stay: StayDraft, today: number): number[] {
  return datesIn(stay, today).filter(date => date !== stay.departure);
}

/** The dates that one stay puts toward a rule, before the UK's cap. */
export function contribution(
  rule: Rule,
  stay: StayDraft,
  today: number,
): number[] {
  const { countryCode, exemption } = stay;
  if (rule.kind === 'schengen') {
    return exemption === 'permit'
      ? []
      : datesIn(stay, today).filter(date => date >= JOINED[countryCode]);
  }
  if (!rule.countries.includes(countryCode)) {
    return [];
  }
  if (rule.kind === 'us_spt') {
    return exemption === 'us_excluded' ? [] : datesIn(stay, today);
  }
  if (rule.kind === 'uk_srt') {
    return exemption === 'uk_transit' ? [] : nightsIn(stay, today);
  }
  return datesIn(stay, today).filter(
    date =>
      rule.windowType !== 'fixed' ||
      (date >= rule.fixedStart! && date <= rule.fixedEnd!),
  );
}

export function countedDates(
  rule: Rule,
  stays: readonly StayDraft[],
  today: number,
): Set<number> {
  const counted = new Set<number>();
  const exceptional = new Set<number>();
  for (const stay of stays) {
    const waivable =
      rule.kind === 'uk_srt' && stay.exemption === 'uk_exceptional';
    contribution(rule, stay, today).forEach(date =>
      (waivable ? exceptional : counted).add(date),
    );
  }
  const waived: Record<number, number> = {};
  for (const night of [...exceptional].sort((a, b) => a - b)) {
    const year = taxYearAt(night);
    if (!counted.has(night)) {
      waived[year] = (waived[year] ?? 0) + 1;
      if (waived[year] > 60) {
        counted.add(night);
      }
    }
  }
  return counted;
}

export function tally(dates: Set<number>, from: number, to: number): number {
  let count = 0;
  for (let date = from; date <= to; date++) {
    count += dates.has(date) ? 1 : 0;
  }
  return count;
}
