import { BUILT_IN_RULES } from '../../../../src/core/rules';
import {
  countedDates,
  datesIn,
  nightsIn,
  sixthOfApril,
  tally,
} from './presence';

function tiesFor(days, prior) {
  const band = [120, 90, 45, 15].findIndex(floor => days > floor);
  const ties = band + (prior ? 1 : 2);
  return band < 0 || ties > 4 ? null : ties;
}

function inYear(dates, taxYear, upTo = Infinity) {
  return tally(
    dates,
    sixthOfApril(taxYear),
    Math.min(upTo, sixthOfApril(taxYear + 1) - 1),
  );
}

function priorOf(counted, answers, taxYear) {
  if ([1, 2, 3].some(back => inYear(counted, taxYear - back) >= 183)) {
    return { resident: true, source: { kind: 'log' }, shouldAsk: false };
  }
  let doubted = false;
  for (let year = taxYear; year > taxYear - 40; year--) {
    doubted ||= year < taxYear && inYear(counted, year) >= 46;
    if (year in answers) {
      const outdated = doubted && !answers[year];
      return {
        resident: answers[year] || doubted,
        source: outdated
          ? { kind: 'outdated_answer', answeredFor: year }
          : { kind: 'answer', taxYear: year },
        shouldAsk: year < taxYear,
      };
    }
  }
  return { resident: true, source: { kind: 'unanswered' }, shouldAsk: true };
}

/** Residence as the statute decides it, for someone with that many ties. */
function isResident(days, daysIfDeemed, ties, prior) {
  const needed = tiesFor(ties >= 3 ? daysIfDeemed : days, prior);
  return needed !== null && ties >= needed;
}

export function ukYearOf(stays, today, answers, taxYear) {
  const counted = countedDates(BUILT_IN_RULES.uk_srt, stays, today);
  const prior = priorOf(counted, answers, taxYear);
  const nightsOf = code =>
    new Set<number>(
      stays
        .filter(stay => stay.countryCode === code)
        .flatMap(stay => nightsIn(stay, today)),
    );
  const ukNights = nightsOf('GB');
  const withoutMidnight = new Set<number>(
    stays
      .filter(stay => stay.countryCode === 'GB')
      .flatMap(stay => datesIn(stay, today))
      .filter(date => !ukNights.has(date)),
  );
  const threshold = prior.resident ? 16 : 46;
  const figures = upTo => {
    const days = inYear(counted, taxYear, upTo);
    const otherDates = inYear(withoutMidnight, taxYear, upTo);
    const daysIfDeemed =
      prior.resident && otherDates > 30 ? days + otherDates - 30 : days;
    const fewest = [1, 2, 3, 4].find(ties =>
      isResident(days, daysIfDeemed, ties, prior.resident),
    );
    return {
      days,
      otherDates,
      daysIfDeemed,
      automaticUk: days >= 183,
      automaticOverseas: days < threshold,
      tiesNeeded: days >= 183 ? null : tiesFor(days, prior.resident),
      fewestTies: days >= 183 ? null : fewest ?? null,
      standing:
        days >= 183
          ? 'automatic_uk'
          : daysIfDeemed < threshold
          ? 'overseas'
          : 'ties',
    };
  };
  const inUk = inYear(ukNights, taxYear, today);
  return {
    year: {
      prior,
      overseasThreshold: threshold,
      soFar: figures(today),
      withPlans: figures(Infinity),
    },
    ninetyDayTie: [1, 2].some(back => inYear(counted, taxYear - back) > 90),
    countryTie: prior.resident
      ? inUk > 0 &&
        stays.every(
          stay => inYear(nightsOf(stay.countryCode), taxYear, today) <= inUk,
        )
      : null,
  };
}
