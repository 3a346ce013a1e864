import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Billing, ProductId, PurchaseResult, Receipt, StoreProduct } from '@/services/billing';
import type { KeyValueStorage } from '@/services/storage';

export type FakeOutcome = 'success' | 'cancel' | 'failure' | 'pending';

export const PENDING_DURATION_MS = 10_000;

const STORAGE_KEY = 'fakeStore.transactions';
const PRODUCTS: StoreProduct[] = [
  { id: 'matcha_pack', price: '¥300' },
  { id: 'week_unlimited', price: '¥600' },
  { id: 'month_unlimited', price: '¥1,800' },
  { id: 'monthly_subscription', price: '¥1,500' },
];

interface Transaction {
  receipt: Receipt;
  isFinished: boolean;
}

/** A store that takes no money. Only the development server accepts its receipts. */
export class FakeBilling implements Billing {
  private readonly listeners = new Set<(receipt: Receipt) => void>();

  constructor(
    /** Holds the store account's history, which outlives a restart and an Ippuku account. */
    private readonly storage: KeyValueStorage,
    private readonly chooseOutcome: (productId: ProductId) => Promise<FakeOutcome>,
  ) {}

  async getProducts(): Promise<StoreProduct[]> {
    return PRODUCTS;
  }

  async purchaseProduct(productId: ProductId, accountId: string): Promise<PurchaseResult> {
    const outcome = await this.chooseOutcome(productId);
    if (outcome === 'failure') throw new Error(`The fake store declined productId=${productId}`);
    if (outcome === 'cancel') return { status: 'cancelled' };

    const store = Platform.OS === 'android' ? 'google_play' : 'app_store';
    const receipt: Receipt = { store, productId, token: `fake.${randomUUID()}.${accountId}` };
    await this.saveTransactions([
      ...(await this.loadTransactions()),
      { receipt, isFinished: false },
    ]);
    if (outcome === 'success') return { status: 'purchased', receipt };
    setTimeout(() => this.listeners.forEach((listener) => listener(receipt)), PENDING_DURATION_MS);
    return { status: 'pending' };
  }

  /** As in the real stores, a finished pack cannot be restored. */
  async restorePurchases(): Promise<Receipt[]> {
    return (await this.loadTransactions())
      .filter(({ receipt, isFinished }) => !isFinished || receipt.productId !== 'matcha_pack')
      .map(({ receipt }) => receipt);
  }

  async finishPurchase({ token }: Receipt): Promise<void> {
    const transactions = await this.loadTransactions();
    await this.saveTransactions(
      transactions.map((item) =>
        item.receipt.token === token ? { ...item, isFinished: true } : item,
      ),
    );
  }

  subscribeToReceipts(onReceipt: (receipt: Receipt) => void): () => void {
    this.listeners.add(onReceipt);
    void this.loadTransactions().then((transactions) => {
      for (const { receipt, isFinished } of transactions) if (!isFinished) onReceipt(receipt);
    });
    return () => this.listeners.delete(onReceipt);
  }

  private async loadTransactions(): Promise<Transaction[]> {
    return JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '[]');
  }

  private saveTransactions(transactions: Transaction[]): Promise<void> {
    return this.storage.setItem(STORAGE_KEY, JSON.stringify(transactions));
  }
}
