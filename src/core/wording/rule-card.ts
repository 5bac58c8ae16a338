import { formatDay, formatRange, formatTaxYear, yearOf } from '../calendar';

import type { RuleSummary } from '../figures';
import { breaksOn, daysLeftCaption, mixedFraction, statusLine } from './limits';
import { line, linesOf, spoken, type Line } from './line';
import {
  leaveBy,
  openStayAssumption,
  periodEndLine,
  safeUntilLine,
  type Deadline,
} from './safe-until';
import { tripName } from './stays';
import { overseasDeadline, ukYearLines } from './uk-srt';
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

function hasEnded({ window, today }: RuleSummary): boolean {
  return window.to < today;
}

function mainLines(summary: RuleSummary, deadline: Deadline | null): Line[] {
  if (summary.kind === 'us_spt') {
    return [sptVerdict(summary.year)];
  }
  if (summary.kind === 'uk_srt') {
    return linesOf(overseasDeadline(summary), ...ukYearLines(summary.year));
  }
  const { rule, safeUntil } = summary;
  if (hasEnded(summary)) {
    return linesOf(periodEndLine(rule));
  }
  return deadline ? [] : [safeUntilLine(rule, safeUntil)];
}

function forecastLines(summary: RuleSummary): Line[] {
  const { rule, nextBreach, nextReset, laterYears, plannedOpenStay } = summary;
  // Once this year's limit is broken, the news is what happens to the next.
  const breach = laterYears ? laterYears.breach : nextBreach;
  const stayingOn = laterYears?.stayingOn ?? null;
  const again = laterYears ? ', for the new year' : '';
  const restsOnAssumption =
    breach !== null ||
    plannedOpenStay !== null ||
    (rule.windowType === 'rolling' && nextReset !== null);
  return linesOf(
    stayingOn !== null &&
      line(
        `Staying on ${breaksOn(rule, { day: stayingOn })}${again}.`,
        'warning',
      ),
    breach &&
      line(
        `On your plans, ${tripName(breach.stay)} ${breaksOn(
          rule,
          breach,
        )}${again}.`,
        'warning',
      ),
    restsOnAssumption && openStayAssumption(summary),
  );
}

function daysLeftOf(summary: RuleSummary): Figure {
  const { rule, used, daysLeft } = summary;
  return hasEnded(summary)
    ? { value: `${used}`, label: 'used; the period has ended' }
    : {
        value: `${Math.max(0, daysLeft)}`,
        label: daysLeftCaption(rule, daysLeft),
      };
}

export function cardWords(summary: RuleSummary): CardWords {
  const { rule, used, limit, status } = summary;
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
    daysLeft: daysLeftOf(summary),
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
