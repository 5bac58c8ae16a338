import { lengthOf, type Day, type DayRange } from '../calendar';

/** A set of dates, read in order. */
export interface DaySet {
  /** How many of its dates fall on or before the day. */
  rank(day: Day): number;
  /** Its nth date, counting from 1. Infinity past the last. */
  nth(position: number): Day;
}

export function countIn(days: DaySet, from: Day, to: Day): number {
  return from > to ? 0 : days.rank(to) - days.rank(from - 1);
}

export function hasDay(days: DaySet, day: Day): boolean {
  return countIn(days, day, day) === 1;
}

export function intersect(a: DayRange, b: DayRange): DayRange | null {
  if (a.from >= b.from && a.to <= b.to) {
    return a.from <= a.to ? a : null;
  }
  const from = Math.max(a.from, b.from);
  const to = Math.min(a.to, b.to);
  return from <= to ? { from, to } : null;
}

/** The set with a range added, without copying it. */
export function withRange(days: DaySet, range: DayRange | null): DaySet {
  if (range === null) {
    return days;
  }
  const { from, to } = range;
  const before = days.rank(from - 1);
  const through = before + lengthOf(range);
  const added = through - days.rank(to);
  return {
    rank: day => {
      if (day > to) {
        return days.rank(day) + added;
      }
      return day < from ? days.rank(day) : through - (to - day);
    },
    nth: position => {
      if (position > through) {
        return days.nth(position - added);
      }
      return position <= before
        ? days.nth(position)
        : to - (through - position);
    },
  };
}
