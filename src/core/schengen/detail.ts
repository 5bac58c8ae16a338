import { FIRST_DAY, type Day, type DayRange } from '../calendar';
import { firstBrokenDay, releasesOf, usedOn, type Release } from '../forecast';
import { staysTouching, type History } from '../history';
import { SCHENGEN_SINCE, isCountedNonMember } from '../rules';
import { lastDayOf, type Stay } from '../stays';
import { schengenMeter } from './schengen';

/** In order of precedence, for a date that several stays cover. */
const DAY_STATES = [
  'counted',
  'counted_non_member',
  'permit',
  'before_joining',
  'outside',
  'unlogged',
] as const;

export type SchengenDayState = (typeof DAY_STATES)[number];

export interface SchengenDay {
  readonly day: Day;
  readonly state: SchengenDayState;
  /** The stays that the state is owed to; on a counted date, all that count. */
  readonly stays: readonly Stay[];
  /** Its place among the window's counted dates, from 1. */
  readonly number: number | null;
}

function stateOf(stay: Stay, day: Day): SchengenDayState {
  const since = SCHENGEN_SINCE.get(stay.countryCode);
  if (since === undefined) {
    return 'outside';
  }
  if (day < since) {
    return 'before_joining';
  }
  if (stay.exemption === 'permit') {
    return 'permit';
  }
  return isCountedNonMember(stay.countryCode)
    ? 'counted_non_member'
    : 'counted';
}

function isCounted(state: SchengenDayState): boolean {
  return state === 'counted' || state === 'counted_non_member';
}

/** The 180 dates of today's window, oldest first. */
export function schengenDays(history: History): SchengenDay[] {
  const { today } = history;
  const window = schengenMeter(history).windowOn(today);
  const covering: Stay[][] = [];
  for (const stay of staysTouching(history, window)) {
    const last = Math.min(lastDayOf(stay, today), today);
    for (let day = Math.max(stay.arrival, window.from); day <= last; day++) {
      (covering[day - window.from] ??= []).push(stay);
    }
  }
  const list: SchengenDay[] = [];
  let used = 0;
  for (let day = window.from; day <= today; day++) {
    const stays = covering[day - window.from] ?? [];
    const states = stays.map(stay => stateOf(stay, day));
    const state = DAY_STATES.find(each => states.includes(each)) ?? 'unlogged';
    list.push({
      day,
      state,
      stays: stays.filter(
        (_, index) => states[index] === state || isCounted(states[index]),
      ),
      number: isCounted(state) ? ++used : null,
    });
  }
  return list;
}

/** When the days used so far come back, soonest first. */
export function schengenReleases(history: History): Release[] {
  return releasesOf(schengenMeter(history));
}

export interface Overstay extends DayRange {
  /** The most days used on any of these dates. */
  readonly peak: number;
}

/** Each run of Schengen dates, up to today, with more than 90 used. */
export function pastOverstays(history: History): Overstay[] {
  const meter = schengenMeter(history);
  const { days } = meter;
  const overstays: Overstay[] = [];
  let from = firstBrokenDay(meter, days, FIRST_DAY, history.today);
  while (from !== null) {
    // The count cannot fall until the traveller leaves.
    const to = Math.min(days.gapFrom(from) - 1, history.today);
    overstays.push({ from, to, peak: usedOn(meter, days, to) });
    from = firstBrokenDay(meter, days, to + 1, history.today);
  }
  return overstays;
}
