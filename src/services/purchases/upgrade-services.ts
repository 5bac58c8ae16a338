import { createPurchaseService } from './purchase-service';
import type { PurchaseService } from './purchases';

export interface UpgradeServices {
  readonly purchases: PurchaseService;
}

export function createUpgradeServices(): UpgradeServices {
  return { purchases: createPurchaseService() };
}
