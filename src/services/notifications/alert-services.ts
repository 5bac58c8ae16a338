export type AlertServices = object;

export function createAlertServices(): AlertServices {
  return {};
}
