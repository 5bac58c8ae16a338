import type { Day, DayRange } from '../calendar';
import { usedOn, type Meter } from './meter';
import type { Windows } from './periods';

export function rollingWindow(length: number): Windows {
  return {
    windowOn: day => ({ from: day - length + 1, to: day }),
    reachOf: day => day + length - 1,
  };
}

/** The first date on which fewer days are used than today, plans included. */
export function rollingReset(meter: Meter): Day | null {
  const { days, history } = meter;
  const usedToday = usedOn(meter, days, history.today);
  if (usedToday === 0) {
    return null;
  }
  // The count falls by one a day at most, and never on a counted date.
  let day = history.today;
  for (
    let used = usedToday;
    used >= usedToday;
    used = usedOn(meter, days, day)
  ) {
    day = days.gapFrom(day + used - usedToday + 1);
  }
  return day;
}

export interface Release {
  readonly used: DayRange;
  /** One of the days comes back on each of these dates. */
  readonly freedOn: DayRange;
}

/** When the days used so far drop out of a rolling window, soonest first. */
export function releasesOf(meter: Meter): Release[] {
  return meter.days.runsIn(meter.windowOn(meter.history.today)).map(used => ({
    used,
    freedOn: {
      from: meter.reachOf(used.from) + 1,
      to: meter.reachOf(used.to) + 1,
    },
  }));
}
