// Loaded before the timers are faked: TZDate cannot extend the fake Date.
import '@date-fns/tz';
// Registers its matchers and cleanup hook, which is not possible from within a test.
import '@testing-library/react-native';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native/pure';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: 'Europe/Oslo' }],
}));

// React captures a stack for each element and reads the clock for each component. The defaults
// keep 100 frames of each stack and record each read as a mock call.
Error.stackTraceLimit = 10;
performance.now = Date.now;

// Cache updates reach components without a timer, so `await act()` covers them under fake timers too.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
notifyManager.setNotifyFunction((notify) => act(notify));

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});
