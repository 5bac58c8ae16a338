import { AppState } from 'react-native';

// React Native provides this global but does not declare its type.
declare const performance: { now(): number };

const RELOCK_AFTER_MS = 60_000;

/** The wall clock can be set back, and the steady one stops during sleep. */
function readClocks(): number[] {
  return [Date.now(), performance.now()];
}

/**
 * Calls back on a return from 60 seconds or more in the background. Timers do
 * not run there, so times are compared instead. Returns how to stop watching.
 */
export function watchForLongAbsence(onReturn: () => void): () => void {
  let leftAt = AppState.currentState === 'background' ? readClocks() : null;
  // iOS is "inactive" under its own prompts, which is not an absence.
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      leftAt ??= readClocks();
    } else if (state === 'active' && leftAt) {
      const before = leftAt;
      leftAt = null;
      const gaps = readClocks().map((now, clock) => now - before[clock]);
      if (gaps.some(gap => gap < 0 || gap >= RELOCK_AFTER_MS)) {
        onReturn();
      }
    }
  });
  return () => subscription.remove();
}
