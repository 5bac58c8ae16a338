import { localDayAt, localTimeOn, type Day } from '../../core/calendar';

// The time zone or the clock can change at any moment, with no event.
const RECHECK_MS = 30_000;

/** The only reader of the device's time. */
export const clock = {
  now: (): number => Date.now(),

  timestamp: (): string => new Date(clock.now()).toISOString(),

  today: (): Day => localDayAt(clock.now()),

  /** Reports today at each midnight and twice a minute. Returns the stop. */
  watchToday(report: (today: Day) => void): () => void {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (): void => {
      const untilMidnight = localTimeOn(clock.today() + 1, 0) - clock.now();
      timer = setTimeout(() => {
        wait();
        report(clock.today());
      }, Math.min(untilMidnight, RECHECK_MS));
    };
    wait();
    return () => clearTimeout(timer);
  },
};
