import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type EventSubscription,
  type Purchase,
} from 'react-native-iap';
import {
  AWAITING_APPROVAL,
  NO_PURCHASE,
  STORE_UNAVAILABLE,
  billingError,
  type Billing,
  type PurchaseResult,
} from '../services/billing';
import {onForeground} from './foreground';

/** The same non-consumable product in both stores. */
const PLUS = 'app.kempt.plus';

const isPlus = (purchase: Purchase) => purchase.productId === PLUS;
const codeOf = (error: unknown) => (error as {code?: ErrorCode} | null)?.code;

let saveUnlock: (() => Promise<void>) | undefined;

/** Android drops the connection at will, so every use asks for it again. */
async function connect() {
  if (!(await initConnection())) {
    throw new Error('No connection to the store');
  }
}

function resultOf(purchases: Purchase[]): PurchaseResult {
  const states = purchases
    .filter(isPlus)
    .map(purchase => purchase.purchaseState);
  if (states.includes('purchased')) {
    return {kind: 'unlocked'};
  }
  return billingError(
    states.includes('pending') ? AWAITING_APPROVAL : NO_PURCHASE,
  );
}

function resultOfError(error: unknown): PurchaseResult {
  switch (codeOf(error)) {
    case ErrorCode.UserCancelled:
      return {kind: 'cancelled'};
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return billingError(AWAITING_APPROVAL);
    default:
      return billingError(STORE_UNAVAILABLE);
  }
}

/** Saves the unlock, then acknowledges. Google refunds after three days without. */
async function settle(purchase: Purchase) {
  if (!saveUnlock || resultOf([purchase]).kind !== 'unlocked') {
    return;
  }
  try {
    await saveUnlock();
    if (
      !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)
    ) {
      await finishTransaction({purchase, isConsumable: false});
    }
  } catch {
    // Left unfinished, it comes round again at the next launch or foreground.
  }
}

async function askWhatIsOwned() {
  const purchases = await getAvailablePurchases();
  await Promise.all(purchases.map(settle));
  return resultOf(purchases);
}

/** The request resolves whatever happens. Only the listeners hear the outcome. */
async function purchasePlus() {
  const listeners: EventSubscription[] = [];
  try {
    const purchase = await new Promise<Purchase>((resolve, reject) => {
      listeners.push(
        purchaseUpdatedListener(update => isPlus(update) && resolve(update)),
        purchaseErrorListener(reject),
      );
      requestPurchase({
        type: 'in-app',
        request: {apple: {sku: PLUS}, google: {skus: [PLUS]}},
      }).catch(reject);
    });
    return resultOf([purchase]);
  } catch (error) {
    if (
      codeOf(error) === ErrorCode.AlreadyOwned ||
      codeOf(error) === ErrorCode.DuplicatePurchase
    ) {
      return askWhatIsOwned();
    }
    throw error;
  } finally {
    listeners.forEach(listener => listener.remove());
  }
}

export const billing: Billing = {
  async getPrice() {
    const products = await connect()
      .then(() => fetchProducts({skus: [PLUS], type: 'in-app'}))
      .catch(() => null);
    const price = products?.[0]?.displayPrice;
    return price ? {kind: 'price', price} : billingError(STORE_UNAVAILABLE);
  },

  buy: () => connect().then(purchasePlus).catch(resultOfError),

  // restorePurchases can ask the user to sign in, so only this button calls it.
  restore: () =>
    connect()
      .then(() => restorePurchases())
      .then(askWhatIsOwned)
      .catch(resultOfError),

  watch(onOwned) {
    saveUnlock = onOwned;
    const updates = purchaseUpdatedListener(settle);
    // This catches a payment that cleared while the app was closed.
    const checkQuietly = () =>
      connect()
        .then(askWhatIsOwned)
        .catch(() => {});
    checkQuietly();
    const stopChecking = onForeground(checkQuietly);
    return () => {
      saveUnlock = undefined;
      updates.remove();
      stopChecking();
    };
  },
};
