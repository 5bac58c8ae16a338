import { formatDay, formatRange, formatTaxYear, yearOf } from '../calendar';
import { countryInSentence } from '../countries';
import type { RuleSummary } from '../figures';
import { breaksOn, daysLeftCaption, mixedFraction, statusLine } from './limits';
import { line, linesOf, spoken, type Line } from './line';
import { leaveBy, safeUntilLine, type Deadline } from './safe-until';
import { tripName } from './stays';
import { ukYearLines } from './uk-srt';
import { sptVerdict } from './us-spt';

export interface Figure {
  readonly label: string;
  readonly value: string;
}

/** Everything that a rule's card says. */
export interface CardWords {
  readonly name: string;
  readonly period: string;
  readonly status: Line;
  readonly deadline: Deadline | null;
  readonly daysLeft: Figure;
  /** How much of the limit is used, from 0. */
  readonly share: number;
  readonly figures: readonly Figure[];
  readonly lines: readonly Line[];
}

function periodOf(summary: RuleSummary): string {
  const { rule, window, today } = summary;
  if (summary.kind === 'uk_srt') {
    return `Tax year ${formatTaxYear(summary.year.taxYear)}`;
  }
  switch (rule.windowType) {
    case 'rolling':
      return `Last ${rule.rollingDays} days`;
    case 'spt':
      return `${yearOf(today)} and the two years before`;
    case 'calendar_year':
      return `Calendar year ${yearOf(today)}`;
    default:
      return formatRange(window);
  }
}

function figuresOf(summary: RuleSummary): Figure[] {
  const { used, limit, nextReset } = summary;
  const first =
    summary.kind === 'us_spt'
      ? { label: 'Weighted', value: mixedFraction(summary.year.soFar.sixths) }
      : {
          label: summary.kind === 'uk_srt' ? 'Midnights' : 'Used',
          value: `${used}`,
        };
  const reset =
    nextReset === null
      ? []
      : [{ label: 'Next reset', value: formatDay(nextReset) }];
  return [first, { label: 'Limit', value: `${limit}` }, ...reset];
}

function mainLines(summary: RuleSummary, deadline: Deadline | null): Line[] {
  if (summary.kind === 'us_spt') {
    return [sptVerdict(summary.year)];
  }
  if (summary.kind === 'uk_srt') {
    return ukYearLines(summary.year);
  }
  const { rule, today, window, safeUntil } = summary;
  if (window.to < today) {
    return [line('This period has ended', 'dim')];
  }
  return deadline ? [] : [safeUntilLine(rule, safeUntil)];
}

function forecastLines({
  rule,
  nextBreach,
  nextReset,
  openStay,
}: RuleSummary): Line[] {
  const restsOnLeaving =
    nextBreach !== null ||
    (rule.windowType === 'rolling' && nextReset !== null);
  return linesOf(
    nextBreach &&
      line(
        `On your plans, ${tripName(nextBreach.stay)} ${breaksOn(
          rule,
          nextBreach,
        )}`,
        'warning',
      ),
    openStay !== null &&
      restsOnLeaving &&
      line(
        `${
          nextBreach ? 'That forecast' : 'The reset date'
        } assumes that you leave ${countryInSentence(
          openStay.countryCode,
        )} today`,
        'dim',
      ),
  );
}

export function cardWords(summary: RuleSummary): CardWords {
  const { rule, daysLeft, used, limit, status } = summary;
  const deadline = leaveBy(summary);
  const dependsOnTies =
    summary.kind === 'uk_srt' && summary.year.soFar.standing === 'ties';
  return {
    name: rule.name,
    period: periodOf(summary),
    status:
      dependsOnTies && status === 'ok'
        ? line('Check your ties', 'warning')
        : statusLine(rule, summary),
    deadline,
    daysLeft: {
      value: `${Math.max(0, daysLeft)}`,
      label: daysLeftCaption(rule, daysLeft),
    },
    share: used / limit,
    figures: figuresOf(summary),
    lines: [...mainLines(summary, deadline), ...forecastLines(summary)],
  };
}

/** The card, as a screen reader says it: in the order that it is drawn. */
export function cardSentence({
  name,
  period,
  status,
  deadline,
  daysLeft,
  figures,
  lines,
}: CardWords): string {
  return spoken(
    name,
    status.text,
    period,
    deadline && `${deadline.headline} ${deadline.reason}`,
    `${daysLeft.value} ${daysLeft.label}`,
    ...figures.map(({ label, value }) => `${label}: ${value}`),
    ...lines.map(({ text }) => text),
  );
}
