import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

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

// Cache updates reach components without a timer, so `await act()` covers them under fake timers too.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));
notifyManager.setNotifyFunction((notify) => act(notify));

// Enabled after the imports have run, because TZDate cannot extend the fake Date.
beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
});
