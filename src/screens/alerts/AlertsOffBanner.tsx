export function AlertsOffBanner(): null {
  return null;
}
