import NativeStoreBilling from '../native/NativeStoreBilling';
import type { PurchaseService } from './purchases';
import { purchasesThrough } from './store-purchases';

export function createPurchaseService(): PurchaseService {
  return purchasesThrough(NativeStoreBilling);
}
