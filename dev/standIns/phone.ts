import type {StoreApi} from 'zustand/vanilla';

export const STORE_ANSWERS = [
  'unlocked',
  'cancelled',
  'pending',
  'unavailable',
  'silent',
] as const;

export interface HandOff {
  kind: 'copy' | 'share' | 'link' | 'settings';
  text: string;
}

/** The pretend phone: what it answers, and what the app has asked of it. */
export interface PhoneState {
  shiftDays: number;
  storeAnswer: (typeof STORE_ANSWERS)[number];
  /** Whether the store account has bought Plus, on any install. */
  ownsPlus: boolean;
  paymentPending: boolean;
  /** The answer to the permission prompt. False also withdraws permission. */
  allowsNotifications: boolean;
  permitted: boolean;
  handOffsFail: boolean;
  reminders: {id: string; at: string; title: string}[];
  handOffs: HandOff[];
}

export type Phone = StoreApi<PhoneState>;

export const NEW_PHONE: PhoneState = {
  shiftDays: 0,
  storeAnswer: 'unlocked',
  ownsPlus: false,
  paymentPending: false,
  allowsNotifications: true,
  permitted: false,
  handOffsFail: false,
  reminders: [],
  handOffs: [],
};
