import { counted } from '../calendar';
import {
  SPT_MINIMUM_DAYS,
  SPT_TOTAL,
  type SptFigures,
  type SptYear,
} from '../us-spt';
import { mixedFraction } from './limits';
import { line, type Line } from './line';

export function sptVerdict({ year, tense, soFar, withPlans }: SptYear): Line {
  const figures = tense === 'future' ? withPlans : soFar;
  const total = `weighted total ${mixedFraction(figures.sixths)}`;
  const when = {
    past: `in ${year}`,
    current: `so far in ${year}`,
    future: `in ${year}, on your plans`,
  }[tense];
  if (figures.met) {
    return line(`Test met ${when}: ${total}.`, 'danger');
  }
  return line(
    figures.totalReached
      ? `Not met ${when}: ${total}, but under ${SPT_MINIMUM_DAYS} days in the year.`
      : `Not met ${when}: ${total}, under ${SPT_TOTAL}.`,
  );
}

/** Null unless rounding each year down would have given the other answer. */
export function whyFractionsDecide({
  met,
  floored,
  sixths,
}: SptFigures): string | null {
  return met && floored < SPT_TOTAL
    ? `Rounded down, the total is ${floored}. But the US regulations keep fractions of a day, so ${mixedFraction(
        sixths,
      )} is what counts, and the test is met.`
    : null;
}

/** Null when no US days are planned in the three years. */
export function sptWithPlans({ soFar, withPlans, year }: SptYear): Line | null {
  if (withPlans.sixths === soFar.sixths) {
    return null;
  }
  const outcome = withPlans.met
    ? 'which meets the test'
    : 'which does not meet the test';
  return line(
    `With your plans, ${year} has ${counted(
      withPlans.days[0],
      'day',
    )} and a total of ${mixedFraction(withPlans.sixths)}, ${outcome}.`,
    withPlans.met ? 'warning' : 'plain',
  );
}
