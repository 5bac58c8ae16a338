import { useCallback, useRef, useState } from 'react';
import { messageFor } from '../core/errors';

export interface Task {
  readonly busy: boolean;
  /** The last failure, in words for the traveller. */
  readonly error: string | null;
  /** Ignored while earlier work runs, so that a double tap acts once. */
  run(work: () => Promise<unknown>): Promise<void>;
}

export function useTask(): Task {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const run = useCallback(async (work: () => Promise<unknown>) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await work();
    } catch (failure) {
      setError(messageFor(failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }, []);

  return { busy, error, run };
}
