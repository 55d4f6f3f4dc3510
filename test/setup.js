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
