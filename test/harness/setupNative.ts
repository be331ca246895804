import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

setUpTests();
configure({ asyncUtilTimeout: 10_000 });

const appStateListeners = new Set();
AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
AppState.emitChange = (state) => [...appStateListeners].forEach((listener) => listener(state));

// Animations and toasts run on timers, which would otherwise fire outside `act` and after the test.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.clearAllTimers());

// @react-navigation/stack and react-native-toast-notifications use these deprecated APIs; every other warning prints.
const LIBRARY_DEPRECATION = /^(InteractionManager|SafeAreaView) has been deprecated/;
const printWarning = console.warn;
console.warn = (...parts) => LIBRARY_DEPRECATION.test(parts[0]) || printWarning(...parts);
