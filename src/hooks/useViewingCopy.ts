import { useEffect, useState } from 'react';
import { messageFor } from '../core/errors';
import { fromVault } from '../redux/thunks/vault-thunks';
import { lifecycle } from '../services/lifecycle/lifecycle-service';
import { useStoreDispatch } from './useStore';

export type ViewingState =
  | { readonly stage: 'decrypting'; readonly done: number }
  | { readonly stage: 'ready'; readonly uri: string }
  | { readonly stage: 'corrupt' }
  | { readonly stage: 'failed'; readonly message: string };

const STARTING: ViewingState = { stage: 'decrypting', done: 0 };

/**
 * Decrypts an attachment for a viewer. The copy is deleted in the background
 * too, since the app may be ended there without another chance.
 */
export function useViewingCopy(
  id: string,
): [state: ViewingState, retry: () => void] {
  const dispatch = useStoreDispatch();
  const [state, setState] = useState(STARTING);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    const show = (next: ViewingState): void => {
      if (isCurrent) {
        setState(next);
      }
    };
    const goOn = (done: number): void => {
      // Stops the work and deletes its output before iOS suspends the app.
      if (!isCurrent) {
        throw new Error('The viewer has closed.');
      }
      show({ stage: 'decrypting', done });
    };
    const opening = dispatch(
      fromVault(vault => vault.attachments.open(id, goOn)),
    );
    opening.then(
      copy =>
        show(copy ? { stage: 'ready', uri: copy.uri } : { stage: 'corrupt' }),
      failure => show({ stage: 'failed', message: messageFor(failure) }),
    );

    function close(): void {
      show(STARTING);
      isCurrent = false;
      // If this fails, the next lock or launch deletes the copy.
      opening.then(copy => copy?.release()).catch(() => undefined);
    }

    const stops = [
      close,
      lifecycle.onBackground(close),
      lifecycle.onForeground(() => isCurrent || setAttempt(attempt + 1)),
    ];
    return () => stops.forEach(stop => stop());
  }, [attempt, dispatch, id]);

  return [state, () => setAttempt(attempt + 1)];
}
