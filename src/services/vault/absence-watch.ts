import { AppState } from 'react-native';
import { clock } from '../clock/clock-service';
import { lifecycle } from '../lifecycle/lifecycle-service';

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

const RELOCK_AFTER_MS = 60_000;

/** The wall clock can be set back, and the steady one stops during sleep. */
function readClocks(): number[] {
  return [clock.now(), performance.now()];
}

/**
 * Calls back on a return from 60 seconds or more in the background. Timers do
 * not run there, so times are compared instead. Returns how to stop watching.
 */
export function watchForLongAbsence(onReturn: () => void): () => void {
  // Android's passcode screen can answer before the app is back in front.
  let leftAt = AppState.currentState === 'background' ? readClocks() : null;
  const stops = [
    lifecycle.onBackground(() => {
      leftAt ??= readClocks();
    }),
    lifecycle.onForeground(() => {
      const now = readClocks();
      const gaps = leftAt?.map((then, at) => now[at] - then) ?? [];
      leftAt = null;
      if (gaps.some(gap => gap < 0 || gap >= RELOCK_AFTER_MS)) {
        onReturn();
      }
    }),
  ];
  return () => stops.forEach(stop => stop());
}
