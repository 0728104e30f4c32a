import { format } from 'node:util';

import { resetAppState } from './appState';
import { closeTestDatabases, loadSqlite } from './testDatabase';
import { DEFAULT_NOW, DEFAULT_TIME_ZONE, setTimeZone } from './time';

// react-native-modal 13 still calls InteractionManager.
const ALLOWED_WARNING = /InteractionManager has been deprecated/;

// Hermes lacks it, so the plurals of i18next must work without it.
delete Intl.PluralRules;

const consoleMessages = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => {
    const message = format(...values);
    if (!ALLOWED_WARNING.test(message)) consoleMessages.push(message);
  };
}

/** Returns and clears the console errors so far, for a test that expects one. */
globalThis.takeConsoleMessages = () => consoleMessages.splice(0);

beforeAll(loadSqlite);

// Timers stay fake between tests: passing a fake id to the real clearImmediate hangs Node.
beforeEach(() => {
  consoleMessages.length = 0;
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useFakeTimers({ now: new Date(DEFAULT_NOW), doNotFake: ['nextTick', 'queueMicrotask'] });
  resetAppState();
});

afterEach(() => {
  if (consoleMessages.length > 0) {
    throw new Error(`Unexpected console output:\n${consoleMessages.join('\n\n')}`);
  }
});

afterAll(closeTestDatabases);
