import type {PurchaseResult} from '../../services/billing';

const WORDS = {unlocked: 'Unlocked', cancelled: 'Cancelled'};

export const purchaseWords = (result: PurchaseResult) =>
  result.kind === 'error' ? result.message : WORDS[result.kind];
