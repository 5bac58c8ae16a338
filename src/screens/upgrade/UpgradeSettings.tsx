export function UpgradeSettings(): null {
  return null;
}
