import { loadSqlite } from './native/expo-sqlite';
import { resetPhone } from './phone';
import { freezeTimersInBackground } from './timers';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));

// React takes a stack trace for each element that it makes, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;

beforeAll(loadSqlite);
beforeEach(() => {
  resetPhone();
  jest.useFakeTimers({
    now: Date.UTC(2027, 5, 12, 18),
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
  freezeTimersInBackground();
});
afterEach(() => require('./app').killApp());
afterAll(() => resetPhone());
