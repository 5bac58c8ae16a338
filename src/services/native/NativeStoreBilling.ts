import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StorePurchase = {
  productId: string;
  /** Google Play's purchase token, or the App Store's transaction id. */
  token: string;
  state: 'purchased' | 'pending' | 'unverified';
  /** Acknowledged on Google Play, finished on the App Store. */
  finished: boolean;
};

export type CheckoutReply = {
  status: 'completed' | 'pending' | 'cancelled' | 'alreadyOwned';
  purchases: StorePurchase[];
};

/**
 * The store's own billing, reported as it is. A call rejects with the code
 * `unreachable` when the store cannot be reached, and `refused` otherwise.
 */
export interface Spec extends TurboModule {
  getPrice(productId: string): Promise<string>;
  checkout(productId: string): Promise<CheckoutReply>;
  /** What the account holds now. A refunded purchase is left out. */
  listPurchases(): Promise<StorePurchase[]>;
  finishPurchase(token: string): Promise<void>;
  /** May ask the user to sign in, and resolves false if they decline. */
  syncAccount(): Promise<boolean>;
  /** Starts `onPurchasesChanged`. Further calls do nothing. */
  startWatching(): void;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
