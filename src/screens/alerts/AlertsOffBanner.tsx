import React from 'react';
import { ErrorLine, Notice, PillButton } from '../../components';
import { useStoreDispatch, useStoreValue, useTask } from '../../hooks';
import { turnAlertsOn } from '../../redux/thunks/alert-thunks';

/** Shown while the system blocks alerts that the traveller wants. */
export function AlertsOffBanner(): React.JSX.Element | null {
  const dispatch = useStoreDispatch();
  const task = useTask();
  const blocked = useStoreValue(
    ({ alerts, settings }) =>
      alerts.allowed === false &&
      (settings.notifyLimits || settings.notifyDocs),
  );
  return blocked ? (
    <Notice
      tone="warning"
      icon="bellOff"
      title="Alerts are off"
      text="This device does not let the app warn you about a limit or an expiry."
    >
      <ErrorLine message={task.error} />
      <PillButton
        compact
        kind="secondary"
        label="Turn on alerts"
        onPress={() => task.run(() => dispatch(turnAlertsOn()))}
      />
    </Notice>
  ) : null;
}
