/** The product identifiers in App Store Connect and the Play Console. */
export type ProductId =
  'week_unlimited' | 'month_unlimited' | 'monthly_subscription' | 'matcha_pack';

export interface StoreProduct {
  id: ProductId;
  /** Formatted by the store in the buyer's currency, such as "¥600". */
  price: string;
}

export interface Receipt {
  store: 'app_store' | 'google_play';
  productId: ProductId;
  /** Apple's signed transaction, or Google's purchase token. */
  token: string;
}

export type PurchaseResult =
  | { status: 'purchased'; receipt: Receipt }
  | { status: 'cancelled' }
  /** Awaits approval or a payment at a shop. The receipt then reaches `subscribeToReceipts`. */
  | { status: 'pending' };

/** The phone's app store. Each method rejects if the store fails. */
export interface Billing {
  getProducts: () => Promise<StoreProduct[]>;
  /** Pass `accountId` as Apple's `appAccountToken` or Google's `obfuscatedAccountId`. */
  purchaseProduct: (productId: ProductId, accountId: string) => Promise<PurchaseResult>;
  restorePurchases: () => Promise<Receipt[]>;
  /**
   * Stops the store from delivering `receipt` again. Called once the server has recorded it, and
   * usually after the server has acknowledged or consumed a Google Play purchase.
   */
  finishPurchase: (receipt: Receipt) => Promise<void>;
  /** Delivers each unfinished receipt, now and later. Returns the function that stops it. */
  subscribeToReceipts: (onReceipt: (receipt: Receipt) => void) => () => void;
}
