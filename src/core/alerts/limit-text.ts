import { counted, formatDay, formatTaxYear, taxYearOf } from '../calendar';
import { countryName } from '../countries';
import type { OutlookDay } from '../figures';
import type { History } from '../history';
import { isOwnRule, type Rule } from '../rules';
import { AUTOMATIC_UK_DAYS } from '../uk-srt';
import type { AlertText } from './alert';
import { lastDayFrom } from './last-day';

/** A typed name stays off the lock screen, so its countries stand for it. */
function subjectOf(rule: Rule): string {
  if (!isOwnRule(rule)) {
    return rule.name;
  }
  const [first, ...others] = rule.countries;
  const noun = rule.kind === 'watchlist' ? 'watchlist' : 'limit';
  const more = others.length > 0 ? ` (and ${others.length} more)` : '';
  return `${countryName(first)} ${noun}${more}`;
}

function headlineOf({ kind, limitDays }: Rule, daysLeft: number): string {
  const isUkTest = kind === 'uk_srt' && limitDays === AUTOMATIC_UK_DAYS;
  const days = counted(Math.abs(daysLeft), 'day');
  if (daysLeft === 0) {
    return 'Limit reached';
  }
  if (daysLeft < 0) {
    return isUkTest || kind === 'us_spt' ? 'Test met' : `Over by ${days}`;
  }
  if (kind === 'uk_srt') {
    return `${days} before ${
      isUkTest ? 'the automatic UK test' : 'your threshold'
    }`;
  }
  return kind === 'watchlist' ? `${days} until ${limitDays}` : `${days} left`;
}

function countOf({ kind, limitDays }: Rule, { day, used }: OutlookDay): string {
  const by = `by ${formatDay(day)}`;
  if (kind === 'us_spt') {
    // The exact total has a fraction, which a whole number would misstate.
    return `Counted to ${formatDay(day)}.`;
  }
  return kind === 'uk_srt'
    ? `${counted(used, 'midnight')} in ${formatTaxYear(taxYearOf(day))} ${by}.`
    : `${used} of ${counted(limitDays, 'day')} used ${by}.`;
}

function adviceOn(history: History, rule: Rule, reading: OutlookDay): string {
  const { day, daysLeft } = reading;
  if (daysLeft < (rule.kind === 'watchlist' ? 1 : 0)) {
    return 'Check that your stays are right.';
  }
  const { departure, staying, trip, keepsTrip } = lastDayFrom(
    history,
    rule,
    day,
  );
  const sentences: string[] = [];
  if (departure !== null && (staying || departure > day + 1 || daysLeft > 0)) {
    const date = formatDay(departure);
    const lead = staying ? '' : `If you are there from ${formatDay(day + 1)}. `;
    sentences.push(
      rule.kind === 'uk_srt'
        ? `${lead}Leave by ${date} to stay under ${rule.limitDays}.`
        : `${lead}Last safe day: ${date}.`,
    );
  }
  if (trip) {
    const named = `your trip from ${formatDay(trip.arrival)} over the limit`;
    sentences.push(`Staying ${keepsTrip ? 'longer' : 'on'} puts ${named}.`);
  }
  return sentences.join(' ');
}

export function limitText(
  history: History,
  rule: Rule,
  reading: OutlookDay,
): AlertText {
  const advice = adviceOn(history, rule, reading);
  return {
    title: `${subjectOf(rule)}: ${headlineOf(rule, reading.daysLeft)}`,
    body: `${advice} ${countOf(rule, reading)}`.trim(),
  };
}

export function overseasText(
  rule: Rule,
  reading: OutlookDay,
  threshold: number,
): AlertText {
  const count = countOf(rule, reading);
  return reading.used < threshold
    ? {
        title: `${rule.name}: Last day under the overseas threshold`,
        body: `${count} One more in this tax year makes ${threshold}, and residence then depends on your ties.`,
      }
    : {
        title: `${rule.name}: Overseas threshold reached`,
        body: `${count} From ${threshold}, residence depends on your ties.`,
      };
}
