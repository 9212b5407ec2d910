import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 1 });

// Reanimated's own mock, which expo-router's testing library installs, lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

// A warning fails the test that caused it.
const warnings = [];
console.warn = console.error = (...message) => warnings.push(message);
afterEach(() => expect(warnings.splice(0)).toEqual([]));

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-05T10:00:00Z') }));
afterEach(() => jest.clearAllTimers());
