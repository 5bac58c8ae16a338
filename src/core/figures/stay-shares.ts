import { lengthOf, type DayRange } from '../calendar';
import { spanInScope, spanOf } from '../forecast';
import { countIn, intersect, staysTouching, type History } from '../history';
import { coversCountry, type Rule } from '../rules';
import { compareStays, type Stay } from '../stays';
import { meterFor } from './meter-for';

/** One stay's days in a window, or its midnights for the UK rule. */
export interface StayShare {
  readonly stay: Stay;
  /** Counted, up to today. */
  readonly used: number;
  /** Counted, after today. */
  readonly planned: number;
  /** Counted already, under another stay. */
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
  const meter = meterFor(history, rule, window.from);
  const { today } = history;
  const parts = staysTouching(history, window)
    .filter(stay => coversCountry(rule, stay.countryCode))
    .map(stay => {
      const inScope = spanInScope(meter, stay);
      return { stay, counted: inScope && intersect(inScope, window) };
    })
    // A stay that began before its country joined Schengen starts to count later.
    .sort(
      (a, b) =>
        (a.counted?.from ?? a.stay.arrival) -
        (b.counted?.from ?? b.stay.arrival),
    );

  let credited = -Infinity;
  const shares = parts.map(({ stay, counted }): StayShare => {
    const span = spanOf(stay, today, meter.countsNights);
    const held = span && intersect(span, window);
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
  return shares.sort((a, b) => compareStays(a.stay, b.stay));
}
