import fc from 'fast-check';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
  setUpTests,
} from 'react-native-reanimated';

setUpTests();
// @gorhom/bottom-sheet passes dependency arrays, which Reanimated warns about.
configureReanimatedLogger({level: ReanimatedLogLevel.error});
fc.configureGlobal({seed: 20270107, numRuns: 100});

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer has no native views, which the bottom sheet remarks on.
const HARMLESS = "Couldn't find the scrollable node handle id!";

// Every test starts on Thursday 7 January 2027, and may log no complaint.
beforeEach(() => {
  setTimeZone('UTC');
  jest.useFakeTimers({now: new Date('2027-01-07T08:00:00Z')});
  jest.spyOn(console, 'error').mockReset().mockImplementation();
  jest.spyOn(console, 'warn').mockReset().mockImplementation();
});
afterEach(() => {
  const complaint = [
    ...console.error.mock.calls,
    ...console.warn.mock.calls,
  ].find(([text]) => text !== HARMLESS);
  if (complaint) {
    throw new Error(`The test logged: ${complaint.join(' ')}`);
  }
});
