import { createAlertCourier, type AlertCourier } from './alert-courier';
import { createAlertLog, type AlertLog } from './alert-log';
import { notifier } from './notifee-service';
import type { Notifier } from './notifier';

export interface AlertServices {
  readonly notifier: Notifier;
  readonly alertLog: AlertLog;
  readonly alertCourier: AlertCourier;
}

export function createAlertServices(): AlertServices {
  return {
    notifier,
    alertLog: createAlertLog(),
    alertCourier: createAlertCourier(notifier),
  };
}
