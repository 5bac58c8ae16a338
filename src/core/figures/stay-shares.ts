import { lengthOf, type DayRange } from '../calendar';
import { spanInScope, spanOf } from '../forecast';
import { countIn, intersect, staysTouching, type History } from '../history';
import { coversCountry, type Rule } from '../rules';
import type { Stay } from '../stays';
import { meterFor } from './meter-for';

/** One stay's days in a window, or its midnights for the UK rule. */
export interface StayShare {
  readonly stay: Stay;
  /** Counted, up to today. */
  readonly used: number;
  /** Counted, after today. */
  readonly planned: number;
  /** Counted already, under an earlier stay. */
  readonly shared: number;
  /** Exempt, or before the country joined Schengen. */
  readonly leftOut: number;
}

/**
 * The stays in a rule's countries that touch a window, oldest first. Each
 * counted date goes to one stay, so that the shares add up to the count.
 */
export function stayShares(
  history: History,
  rule: Rule,
  window: DayRange,
): StayShare[] {
  const meter = meterFor(history, rule);
  const { today } = history;
  let credited = -Infinity;
  return staysTouching(history, window)
    .filter(stay => coversCountry(rule, stay.countryCode))
    .map(stay => {
      const span = spanOf(stay, today, meter.countsNights);
      const held = span && intersect(span, window);
      const inScope = spanInScope(meter, stay);
      const counted = inScope && intersect(inScope, window);
      const length = held ? lengthOf(held) : 0;
      if (!counted) {
        return { stay, used: 0, planned: 0, shared: 0, leftOut: length };
      }
      const from = Math.max(counted.from, credited + 1);
      credited = Math.max(credited, counted.to);
      const total = countIn(meter.days, counted.from, counted.to);
      const own = countIn(meter.days, from, counted.to);
      const used = countIn(meter.days, from, Math.min(counted.to, today));
      return {
        stay,
        used,
        planned: own - used,
        shared: total - own,
        leftOut: length - total,
      };
    });
}
