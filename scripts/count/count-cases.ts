import { isoOf, type Day } from '../../src/core/calendar';
import { ruleSummary, type RuleSummary } from '../../src/core/figures';
import { indexHistory, type History } from '../../src/core/history';
import { BUILT_IN_RULES } from '../../src/core/rules';
import {
  SCHENGEN_LIMIT,
  earliestEntry,
  planEntries,
} from '../../src/core/schengen';
import { countryTie } from '../../src/core/uk-srt';
import { readCases, type CountingCase } from './case-schema';

type Figures = Record<string, unknown>;

function iso(day: Day | null | undefined): string | null {
  return day === null || day === undefined ? null : isoOf(day);
}

function ownFigures(
  history: History,
  summary: RuleSummary,
  entry: Day | null,
): Figures {
  switch (summary.kind) {
    case 'schengen':
      return {
        used: summary.used,
        safeUntil: iso(summary.safeUntilIgnoringPlans),
        safeUntilKeepingPlans: iso(summary.safeUntil.departure),
        firstOverstay: iso(summary.firstOverstay?.day),
        earliestFullStay: iso(
          earliestEntry(planEntries(history), SCHENGEN_LIMIT)?.entry,
        ),
        longestStay:
          entry === null ? undefined : planEntries(history, entry, 1)[0].days,
      };
    case 'us_spt': {
      const { year, soFar, nextYearAllowance } = summary.year;
      return { year, ...soFar, nextYearAllowance };
    }
    case 'uk_srt': {
      const { year } = summary;
      return {
        taxYearStart: year.taxYear,
        ...year.soFar,
        tiesRow: undefined,
        priorResident: year.prior.resident,
        overseasThreshold: year.overseasThreshold,
        ninetyDayTie: year.ninetyDayTie !== null,
        countryTie: countryTie(history, year)?.holds ?? null,
      };
    }
    default:
      return {};
  }
}

function countCase({
  id,
  rule,
  today,
  stays,
  entry,
  ukAnswers,
}: CountingCase): Figures {
  const history = indexHistory(
    stays.map((stay, index) => ({
      ...stay,
      id: String(index),
      createdAt: '',
      updatedAt: '',
    })),
    today,
  );
  const summary = ruleSummary(history, BUILT_IN_RULES[rule], ukAnswers ?? {});
  return {
    id,
    daysLeft: summary.daysLeft,
    status: summary.status,
    resetDate: iso(summary.nextReset),
    nextBreach: iso(summary.nextBreach?.day),
    safeUntil: iso(summary.safeUntil.departure),
    ...ownFigures(history, summary, entry ?? null),
  };
}

export function countCases(text: string): Figures[] {
  return readCases(text).map(countCase);
}
