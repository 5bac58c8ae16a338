import React, { useCallback, useEffect, useState } from 'react';
import { FailureView } from '../../components';
import { errorText } from '../../core/errors';
import { useStoreDispatch, useStoreValue } from '../../hooks';
import { openSession, watchDevice } from '../../redux/thunks/session-thunks';
import { hideSplash } from '../../services/splash/splash-service';

interface StartupGateProps {
  children: React.ReactNode;
}

/** Holds the app back, behind the splash, until the database has been read. */
export function StartupGate({ children }: StartupGateProps): React.ReactNode {
  const dispatch = useStoreDispatch();
  const ready = useStoreValue(state => state.session.ready);
  const [failure, setFailure] = useState<string | null>(null);

  const open = useCallback(() => {
    dispatch(openSession()).catch(error => {
      setFailure(errorText(error));
      hideSplash();
    });
  }, [dispatch]);

  useEffect(open, [open]);
  useEffect(
    () => (ready ? dispatch(watchDevice()) : undefined),
    [dispatch, ready],
  );

  if (ready) {
    return children;
  }
  return failure === null ? null : (
    <FailureView
      title="Your data could not be opened"
      text="Nothing has been changed or deleted. If the device is short of space, free some first."
      detail={failure}
      onRetry={open}
    />
  );
}
