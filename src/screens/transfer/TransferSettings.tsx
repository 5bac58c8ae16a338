export function TransferSettings(): null {
  return null;
}
