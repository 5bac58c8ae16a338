import type { Database } from '../database';
import { createVaultService, type VaultService } from './vault-service';

export interface VaultServices {
  readonly vault: VaultService;
}

export function createVaultServices(database: Database): VaultServices {
  return { vault: createVaultService(database) };
}
