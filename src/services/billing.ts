export interface Billing {
  getProducts: () => Promise<unknown>;
}
