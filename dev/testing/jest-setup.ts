import { timeoutManager } from '@tanstack/react-query';
import { cleanup, configure } from '@testing-library/react-native/pure';
import {
  configureReanimatedLogger,
  ReanimatedLogLevel,
} from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The test renderer has no native tags, and the bottom sheet warns about a scroll view without one.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
jest.mock('socket.io-client', () => jest.requireActual('./fake-socket'));

// The bottom sheet passes dependency arrays for the browser, and Reanimated warns about each one.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });
configure({ asyncUtilTimeout: 10_000 });

// The library's own hook yields to the event loop first, where a list's timer fires outside act().
afterEach(cleanup);

// React Query arms a garbage collection timer even for a query that has left the cache.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timer => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: timer => clearInterval(timer),
});
