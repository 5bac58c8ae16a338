import type { Day } from '../calendar';
import { firstBrokenDay, readingOn, type Reading } from '../forecast';
import {
  perHistory,
  tabulated,
  withOpenStayEnding,
  type History,
} from '../history';
import type { Rule } from '../rules';
import { meterFor } from './meter-for';

export const OUTLOOK_DAYS = 366;

/** Far enough for a warning on the outlook's last date to name its limit. */
const OPEN_STAY_RUNS_FOR = 2 * OUTLOOK_DAYS;

/** What alerts assume: the open stay goes on, and the plans happen too. */
export const ongoingHistory: (history: History) => History = perHistory(
  history => withOpenStayEnding(history, history.today + OPEN_STAY_RUNS_FOR),
);

export interface OutlookDay extends Reading {
  readonly day: Day;
}

/** Today and the 366 dates after it. For the UK, `used` includes that night. */
export function outlookOf(history: History, rule: Rule): OutlookDay[] {
  const meter = meterFor(ongoingHistory(history), rule, history.today);
  const { today } = history;
  const last = today + OUTLOOK_DAYS;
  const days = tabulated(meter.days, { from: today - OUTLOOK_DAYS, to: last });
  const outlook: OutlookDay[] = [];
  for (let day = today; day <= last; day++) {
    const { used, daysLeft, status } = readingOn(meter, day, days);
    outlook.push({ day, used, daysLeft, status });
  }
  return outlook;
}

/**
 * On the same assumption, the last date to leave before the rule is next
 * broken, looking a year on from a date. Null if it is not broken in that time.
 * It is earlier than `from` when the rule is broken on that very date.
 */
export function lastSafeDayFrom(
  history: History,
  rule: Rule,
  from: Day,
): Day | null {
  const meter = meterFor(ongoingHistory(history), rule, from);
  const broken = firstBrokenDay(
    meter,
    meter.days,
    from,
    from + OUTLOOK_DAYS - 1,
  );
  if (broken === null) {
    return null;
  }
  return meter.countsNights ? broken : broken - 1;
}
