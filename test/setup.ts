import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

import { START_TIME } from './factories';

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true }));
jest.mock('expo-notifications', () => jest.requireActual('./notificationsMock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// React captures a stack trace for up to 10,000 elements in each second of this clock, and its
// scheduler yields by it. A constant value makes rendering faster and independent of CPU load.
performance.now = () => 0;
// Jest's own limit is 100 frames.
Error.stackTraceLimit = 15;

setUpTests();
configure({ asyncUtilTimeout: 3000 });

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_TIME });
});

afterEach(() => {
  jest.clearAllTimers();
});
