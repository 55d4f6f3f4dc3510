import {
  AWAITING_APPROVAL,
  NO_PURCHASE,
  STORE_UNAVAILABLE,
  billingError,
  type Billing,
  type PriceResult,
  type PurchaseResult,
} from '../../src/services/billing';
import type {Phone} from './phone';

const DELAY_MS = 300;

export function createBilling(phone: Phone): Billing {
  async function answer<T>(whenReached: () => T) {
    const {storeAnswer} = phone.getState();
    await new Promise(
      resolve => storeAnswer !== 'silent' && setTimeout(resolve, DELAY_MS),
    );
    return storeAnswer === 'unavailable'
      ? billingError(STORE_UNAVAILABLE)
      : whenReached();
  }

  return {
    getPrice: () => answer<PriceResult>(() => ({kind: 'price', price: '¥600'})),
    buy: () =>
      answer<PurchaseResult>(() => {
        switch (phone.getState().storeAnswer) {
          case 'cancelled':
            return {kind: 'cancelled'};
          case 'pending':
            phone.setState({paymentPending: true});
            return billingError(AWAITING_APPROVAL);
          default:
            phone.setState({ownsPlus: true});
            return {kind: 'unlocked'};
        }
      }),
    restore: () =>
      answer<PurchaseResult>(() =>
        phone.getState().ownsPlus
          ? {kind: 'unlocked'}
          : billingError(NO_PURCHASE),
      ),
    watch: onOwned =>
      phone.subscribe((now, before) => {
        if (now.ownsPlus && before.paymentPending && !now.paymentPending) {
          onOwned().catch(() => phone.setState({paymentPending: true}));
        }
      }),
  };
}
