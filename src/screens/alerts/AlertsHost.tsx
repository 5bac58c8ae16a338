export function AlertsHost(): null {
  return null;
}
