import {changeSettings} from '../lib/settings';
import {
  STORE_UNAVAILABLE,
  billingError,
  type Billing,
  type BillingError,
  type PurchaseResult,
} from '../services/billing';
import type {Core} from './core';
import {unwrap} from './outcome';

const PRICE_WAIT_MS = 15_000;
/** Long enough to sign in and confirm in the store's own sheet. */
const PURCHASE_WAIT_MS = 90_000;

const unlock = ({commit}: Core) =>
  commit(world =>
    world.settings.plusUnlocked
      ? {}
      : changeSettings(world, {plusUnlocked: true}),
  );

/** Stops waiting for a silent store. The work goes on, so a late answer still counts. */
function within<T>(ms: number, work: Promise<T>) {
  return new Promise<T | BillingError>(resolve => {
    const giveUp = () => resolve(billingError(STORE_UNAVAILABLE));
    const timer = setTimeout(giveUp, ms);
    work.then(resolve, giveUp).finally(() => clearTimeout(timer));
  });
}

export function createPlusActions(core: Core, billing: Billing) {
  async function keep(result: PurchaseResult): Promise<PurchaseResult> {
    const saved = result.kind === 'unlocked' ? await unlock(core) : null;
    return saved?.ok === false
      ? billingError(
          `Plus is yours, and Restore will bring it back. ${saved.message}`,
        )
      : result;
  }

  return {
    getPlusPrice: () => within(PRICE_WAIT_MS, billing.getPrice()),
    buyPlus: () => within(PURCHASE_WAIT_MS, billing.buy().then(keep)),
    restorePlus: () => within(PURCHASE_WAIT_MS, billing.restore().then(keep)),
  };
}

/** Unlocks Plus whenever a payment clears, with or without the sheet open. */
export const watchPurchases = (core: Core, billing: Billing) =>
  billing.watch(async () => {
    unwrap(await unlock(core));
  });
