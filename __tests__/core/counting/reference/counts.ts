import type { Rule } from '../../../../src/core/rules';
import type { StayDraft } from '../../../../src/core/stays';
import {
  contribution,
  countedDates,
  eachDate,
  newYear,
  sixthOfApril,
  tally,
  taxYearAt,
  yearAt,
} from './presence';

export interface Count {
  readonly date: number;
  readonly counted: boolean;
  /** Exact: a fraction for the US test. */
  readonly total: number;
  readonly daysLeft: number;
  readonly broken: boolean;
}

export function windowStart(rule: Rule, date: number): number {
  switch (rule.windowType) {
    case 'rolling':
      return date - rule.rollingDays! + 1;
    case 'fixed':
      return rule.fixedStart!;
    case 'uk_tax_year':
      return sixthOfApril(taxYearAt(date));
    default:
      return newYear(yearAt(date));
  }
}

export const sptMet = (a: number, b: number, c: number): boolean =>
  a >= 31 && 6 * a + 2 * b + c >= 183 * 6;

export function mostUsDays(b: number, c: number): number {
  let a = 0;
  while (!sptMet(a + 1, b, c)) {
    a++;
  }
  return a;
}

/** The rule's count on every date of a range, kept as a running tally. */
export function countsOver(
  rule: Rule,
  dates: Set<number>,
  from: number,
  to: number,
): Count[] {
  const counts: Count[] = [];
  let start = windowStart(rule, from);
  let used = tally(dates, start, from - 1);
  let earlier = { year: 0, b: 0, c: 0, most: 0 };
  for (let date = from; date <= to; date++) {
    for (const next = windowStart(rule, date); start < next; start++) {
      used -= dates.has(start) ? 1 : 0;
    }
    const counted = dates.has(date);
    used += counted ? 1 : 0;
    if (rule.kind === 'us_spt') {
      const year = yearAt(date);
      if (earlier.year !== year) {
        const [b, c] = [1, 2].map(back =>
          tally(dates, newYear(year - back), newYear(year - back + 1) - 1),
        );
        earlier = { year, b, c, most: mostUsDays(b, c) };
      }
      const { b, c, most } = earlier;
      const total = (6 * used + 2 * b + c) / 6;
      counts.push({
        date,
        counted,
        total,
        daysLeft: most - used,
        broken: counted && sptMet(used, b, c),
      });
    } else {
      const daysLeft = rule.limitDays - used - (rule.kind === 'uk_srt' ? 1 : 0);
      const limitDayBreaks =
        rule.kind === 'uk_srt' || rule.kind === 'watchlist';
      const over = limitDayBreaks
        ? used >= rule.limitDays
        : used > rule.limitDays;
      counts.push({
        date,
        counted,
        total: used,
        daysLeft,
        broken: counted && over,
      });
    }
  }
  return counts;
}

export function readingOf(rule: Rule, { total, daysLeft }: Count) {
  const low = daysLeft > 0 ? 'warning' : 'exceeded';
  return {
    used: Math.floor(total),
    daysLeft,
    status: daysLeft > rule.warnAtDaysLeft ? 'ok' : low,
  };
}

export function brokenDates(rule: Rule, dates: Set<number>): number[] {
  if (dates.size === 0) {
    return [];
  }
  return countsOver(rule, dates, Math.min(...dates), Math.max(...dates))
    .filter(count => count.broken)
    .map(count => count.date);
}

/** The dates on which an added stay breaks the rule: its own, and a later one. */
export function trialOf(
  rule: Rule,
  stays: readonly StayDraft[],
  today: number,
  from: number,
) {
  const logged = countedDates(rule, stays, today);
  const lastLogged = Math.max(
    from,
    ...stays.map(stay => stay.departure ?? Math.max(today, stay.arrival)),
  );
  const before = countsOver(rule, logged, from, lastLogged);
  const brokenInRunFrom = (date: number): boolean =>
    before[date - from].daysLeft < (rule.kind === 'watchlist' ? 1 : 0) ||
    (logged.has(date) && logged.has(date + 1) && brokenInRunFrom(date + 1));
  return (stay: StayDraft) => {
    const last =
      stay.departure === null
        ? Math.max(today, from)
        : stay.departure - (rule.kind === 'uk_srt' ? 1 : 0);
    const dates =
      rule.kind === 'uk_srt'
        ? countedDates(rule, [...stays, stay], today)
        : new Set([...logged, ...contribution(rule, stay, today)]);
    const after = countsOver(rule, dates, from, Math.max(last, lastLogged));
    const later = after.find(
      ({ date, broken, total }) =>
        date > last && broken && total > before[date - from].total,
    );
    return {
      atEnd: after[Math.max(0, last - from)],
      own:
        after.find(({ date, broken }) => date <= last && broken)?.date ?? null,
      later: later
        ? {
            day: later.date,
            alreadyBroken: brokenInRunFrom(later.date),
          }
        : null,
    };
  };
}

/** Tries one departure after another until the rule breaks. */
export function safeDeparture(
  rule: Rule,
  stays: readonly StayDraft[],
  today: number,
  visit: Pick<StayDraft, 'countryCode' | 'exemption' | 'arrival'>,
  horizon: number,
  keepPlans = true,
) {
  const trial = trialOf(rule, stays, today, visit.arrival);
  const shortest = visit.arrival + (rule.kind === 'uk_srt' ? 1 : 0);
  const leaving = (departure: number) =>
    trial({ ...visit, departure, note: '' });
  let departure = shortest - 1;
  let limit: object = { kind: 'horizon' };
  let hopeless = false;
  for (; departure < horizon; departure++) {
    const { own, later } = leaving(departure + 1);
    if (own !== null || (keepPlans && later)) {
      limit = own !== null ? { kind: 'rule' } : { kind: 'trip', ...later };
      hopeless = own === null && later!.alreadyBroken;
      break;
    }
  }
  if (departure >= shortest) {
    return { departure, limit };
  }
  const eve = visit.arrival - 1;
  const [{ counted, broken }] = countsOver(
    rule,
    countedDates(rule, stays, today),
    eve,
    eve,
  );
  const leavesInTheMorning =
    rule.kind === 'uk_srt' && counted && !broken && !hopeless;
  return { departure: leavesInTheMorning ? departure : null, limit };
}

/** The longest Schengen stay from each of a run of dates. */
export function plannerOf(
  rule: Rule,
  stays: readonly StayDraft[],
  today: number,
  dates: number[],
) {
  return dates.map(entry => {
    const near = stays.filter(
      stay =>
        stay.arrival < entry + 270 &&
        (stay.departure ?? Infinity) > entry - 180,
    );
    const visit = { countryCode: 'DE', exemption: null, arrival: entry };
    const { departure, limit } = safeDeparture(
      rule,
      near,
      today,
      visit,
      entry + 90,
    );
    return {
      entry,
      days: departure === null ? 0 : departure - entry + 1,
      limit,
    };
  });
}

export function rollingResetOf(
  rule: Rule,
  dates: Set<number>,
  today: number,
): number | null {
  const [now, ...later] = countsOver(
    rule,
    dates,
    today,
    Math.max(today, ...dates) + rule.rollingDays!,
  );
  return later.find(count => count.total < now.total)?.date ?? null;
}

export function datesOfRanges(
  ranges: readonly { from: number; to: number }[],
): number[] {
  return ranges.flatMap(({ from, to }) => eachDate(from, to));
}
