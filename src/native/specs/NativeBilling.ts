import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type NativeProduct = {
  productId: string;
  displayPrice: string;
  price: number;
  currencyCode: string;
};

export type NativePurchase = {
  productId: string;
  transactionId: string;
  /** Apple's signed transaction or Google's purchase token. */
  receipt: string;
};

export type NativePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled' | 'refused';
  /** Present if `status` is `purchased`. */
  purchase?: NativePurchase;
};

/** StoreKit 2 on iOS and Play Billing on Android. A method rejects if the store cannot be reached. */
export interface Spec extends TurboModule {
  /** Omits the ids that the store does not know. */
  getProducts(productIds: string[]): Promise<NativeProduct[]>;
  purchaseProduct(productId: string, userId: string): Promise<NativePurchaseResult>;
  restorePurchases(): Promise<NativePurchase[]>;
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  finishPurchase(transactionId: string): Promise<void>;
  /** Starts `onPurchase`. Further calls have no effect. */
  startPurchaseUpdates(): void;
  readonly onPurchase: CodegenTypes.EventEmitter<NativePurchase>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
