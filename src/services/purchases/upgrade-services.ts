export type UpgradeServices = object;

export function createUpgradeServices(): UpgradeServices {
  return {};
}
