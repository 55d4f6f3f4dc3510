// Fakes of the phone's libraries, written from their source. Unlike the mocks
// that the libraries ship, these fail in the ways that the real ones do.
import {AppState, Platform} from 'react-native';

export const runOn = os => jest.replaceProperty(Platform, 'OS', os);
export const returnToForeground = () =>
  AppState.addEventListener.mock.calls.forEach(([, listener]) =>
    listener('active'),
  );

beforeEach(() => {
  jest.clearAllMocks();
  runOn('ios');
});

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () => require('../support/storage').memoryStorage(),
}));

jest.mock('@react-native-clipboard/clipboard', () => ({setString: jest.fn()}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: {open: jest.fn()},
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

jest.mock('react-native-blob-util', () => {
  const disk = new Map();
  const existing = use => async path =>
    disk.has(path)
      ? use(path)
      : Promise.reject(new Error(`No such file: ${path}`));
  return {
    disk,
    fs: {
      dirs: {CacheDir: '/app cache'},
      writeFile: async (path, text) => disk.set(path, text),
      readFile: jest.fn(existing(path => disk.get(path))),
      stat: existing(path => ({size: disk.get(path).length})),
      unlink: existing(path => disk.delete(path)),
    },
  };
});

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  AlarmType: {SET_AND_ALLOW_WHILE_IDLE: 1},
  AuthorizationStatus: {AUTHORIZED: 1},
  TriggerType: {TIMESTAMP: 0},
  default: {
    requestPermission: jest.fn(),
    getNotificationSettings: jest.fn(),
    cancelTriggerNotifications: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn((_, {timestamp}) => {
      if (timestamp <= Date.now()) {
        throw new Error('The date must be in the future');
      }
      return Promise.resolve();
    }),
  },
}));

jest.mock('react-native-iap', () => {
  const listeners = {update: new Set(), error: new Set()};
  const listen = kind => listener => {
    listeners[kind].add(listener);
    return {remove: () => listeners[kind].delete(listener)};
  };
  return {
    emit: (kind, value) =>
      [...listeners[kind]].forEach(listener => listener(value)),
    ErrorCode: {
      AlreadyOwned: 'already-owned',
      DeferredPayment: 'deferred-payment',
      DuplicatePurchase: 'duplicate-purchase',
      Pending: 'pending',
      UserCancelled: 'user-cancelled',
    },
    purchaseUpdatedListener: listen('update'),
    purchaseErrorListener: listen('error'),
    initConnection: jest.fn(async () => true),
    fetchProducts: jest.fn(),
    requestPurchase: jest.fn(),
    restorePurchases: jest.fn(async () => {}),
    getAvailablePurchases: jest.fn(async () => []),
    finishTransaction: jest.fn(async () => {}),
  };
});
