import type { Database } from '../database';

export type VaultServices = object;

export function createVaultServices(_database: Database): VaultServices {
  return {};
}
