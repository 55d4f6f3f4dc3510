export const STORE_UNAVAILABLE = 'Store unavailable, try later';
export const NO_PURCHASE = 'No purchase found';
export const AWAITING_APPROVAL =
  'Your payment is awaiting approval. Plus unlocks by itself once it clears.';

export const billingError = (message: string) =>
  ({kind: 'error', message} as const);

export type BillingError = ReturnType<typeof billingError>;
export type PriceResult = {kind: 'price'; price: string} | BillingError;
export type PurchaseResult =
  | {kind: 'unlocked'}
  | {kind: 'cancelled'}
  | BillingError;

/** The one-time Plus purchase. Failures are results, so nothing here rejects. */
export interface Billing {
  getPrice(): Promise<PriceResult>;
  buy(): Promise<PurchaseResult>;
  restore(): Promise<PurchaseResult>;
  /**
   * Reports a paid purchase, whenever it clears. The transaction is finished
   * only once `onOwned` resolves, so a failed save is offered again.
   */
  watch(onOwned: () => Promise<void>): () => void;
}
