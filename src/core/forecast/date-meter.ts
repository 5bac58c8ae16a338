import type { DayRange } from '../calendar';
import { Runs, intersect, withRange, type History } from '../history';
import type { Stay } from '../stays';
import { spanOf, type Meter } from './meter';

type DateRule = Omit<Meter, 'history' | 'days' | 'countsNights' | 'withVisit'>;

/** The meter of a rule on which any part of a day counts. */
export function dateMeter(
  history: History,
  stays: readonly Stay[],
  terms: DateRule,
): Meter {
  const { scopeOf } = terms;
  const ranges: DayRange[] = [];
  for (let index = 0; index < stays.length; index++) {
    const scope = scopeOf(stays[index]);
    const span = spanOf(stays[index], history.today, false);
    const counted = scope && span && intersect(span, scope);
    if (counted) {
      ranges.push(counted);
    }
  }
  const logged = new Runs(ranges);
  return {
    ...terms,
    history,
    days: logged,
    countsNights: false,
    withVisit: (visit, range, days = logged) => {
      const scope = scopeOf(visit);
      return withRange(days, scope && intersect(range, scope));
    },
  };
}
