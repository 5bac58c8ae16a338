import { readdirSync } from 'fs';
import { join } from 'path';
import './turbo-modules';

require('react-native-reanimated').setUpTests();

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const fakedLibraries = readdirSync(join(__dirname, '../../__mocks__'), {
  recursive: true,
})
  .filter(name => /\.[jt]sx?$/.test(name))
  .map(name => name.replace(/\.\w+$/, ''));

// Every test starts on a new phone.
beforeEach(() => {
  fakedLibraries.forEach(name => require(name).__reset?.());
});

afterAll(() => require('react-native-fs').__dispose());

// These two set state from timers of their own, between a test's steps.
const reportError = console.error;
console.error = (message, ...details) => {
  const fromTimer =
    String(message).includes('not wrapped in act') &&
    ['VirtualizedList', 'BottomTabView'].includes(details[0]);
  if (!fromTimer) {
    reportError(message, ...details);
  }
};
