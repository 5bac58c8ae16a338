export function AlertSettings(): null {
  return null;
}
