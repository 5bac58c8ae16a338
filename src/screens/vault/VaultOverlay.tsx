export function VaultOverlay(): null {
  return null;
}
