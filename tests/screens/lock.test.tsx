import { act, screen } from 'expo-router/testing-library';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  Platform,
} from 'react-native';

import {
  advanceTime,
  createLockedApp,
  launchAndUnlock,
  leaveAndReturn,
  resolvePrompt,
  setAppState,
} from '../support/appLock';
import { createRuleFixture } from '../support/reminderFixtures';
import { pressButton, renderApp, settleApp, typeText } from '../support/renderApp';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const linkListeners = new Set<(event: { url: string }) => void>();

beforeEach(() => {
  jest.clearAllMocks();
  jest
    .spyOn(jest.requireMock('expo-linking'), 'addEventListener')
    .mockImplementation((_, listener) => {
      linkListeners.add(listener);
      return { remove: () => linkListeners.delete(listener) };
    });
});

async function openLink(path: string) {
  await act(async () =>
    linkListeners.forEach((listener) => listener({ url: `rindbook://${path}` })),
  );
  await settleApp();
}

async function openReadingForm() {
  const lockedApp = await launchAndUnlock();
  await pressButton('Add reading for Test Cheddar');
  await typeText('Humidity', '82');
  return lockedApp;
}

describe('hidden content', () => {
  it.each(['inactive', 'background'])('is covered on entering the %s state', async (status) => {
    await launchAndUnlock();
    await setAppState(status);
    expect(screen.getByText('Test Cheddar', INCLUDE_HIDDEN)).not.toBeVisible();
  });

  it('is transparent and takes no touches', async () => {
    await launchAndUnlock();
    await leaveAndReturn(60_000);
    expect(screen.getByTestId('lock-content', INCLUDE_HIDDEN)).toHaveStyle({
      opacity: 0,
      pointerEvents: 'none',
    });
  });

  it('leaves a screen reader only the lock screen, with a sheet open', async () => {
    await openReadingForm();
    await leaveAndReturn(60_000);
    expect(screen.queryByLabelText('Humidity')).toBeNull();
    expect(screen.queryByText(/Test Cheddar/)).toBeNull();
    expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Unlock' })]);
  });

  it('holds a toast until unlock', async () => {
    const { authentication } = await openReadingForm();
    await pressButton('Save reading');
    await leaveAndReturn(60_000);
    expect(screen.queryByText(/^Reading saved/, INCLUDE_HIDDEN)).toBeNull();

    await resolvePrompt(authentication, true);
    expect(screen.getByText(/^Reading saved/)).toBeVisible();
  });

  it('announces nothing until unlock', async () => {
    const { authentication, batch, testDatabase } = await launchAndUnlock();
    await leaveAndReturn(60_000);
    testDatabase.failStatements(/from "batches"/);
    await openLink(`batches/${batch.id}`);
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

    await resolvePrompt(authentication, true);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'This could not be loaded',
    );
  });
});

describe('an open form', () => {
  it('keeps what was typed', async () => {
    const { authentication } = await openReadingForm();
    await leaveAndReturn(60_000);
    await resolvePrompt(authentication, true);
    expect(screen.getByLabelText('Humidity')).toHaveDisplayValue('82');
  });

  it('keeps the keyboard before the timeout, and loses it to the lock', async () => {
    await openReadingForm();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
    await leaveAndReturn(5_000);
    expect(dismissKeyboard).not.toHaveBeenCalled();
    await leaveAndReturn(60_000);
    expect(dismissKeyboard).toHaveBeenCalled();
  });

  if (Platform.OS === 'android') {
    it('stays open when Android back leaves the locked app', async () => {
      const { authentication } = await openReadingForm();
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
      await leaveAndReturn(60_000);
      await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
      await resolvePrompt(authentication, true);

      expect(exitApp).toHaveBeenCalledTimes(1);
      expect(screen.getByRole('button', { name: 'Save reading' })).toBeOnTheScreen();
    });
  }
});

describe('a deep link', () => {
  const queryBatchScreen = () => screen.queryByRole('button', { name: /^Move to next stage/ });

  it('that launches the app opens after unlock', async () => {
    const { device, authentication, batch } = await createLockedApp();
    authentication.outcome = 'pending';
    await renderApp(device, `/batches/${batch.id}`);
    expect(queryBatchScreen()).toBeNull();

    await resolvePrompt(authentication, true);
    expect(queryBatchScreen()).toBeOnTheScreen();
  });

  it('that arrives before the first unlock opens after it', async () => {
    const { device, authentication, batch } = await createLockedApp();
    authentication.outcome = 'pending';
    await renderApp(device);
    await openLink(`batches/${batch.id}`);
    expect(queryBatchScreen()).toBeNull();

    await resolvePrompt(authentication, true);
    expect(queryBatchScreen()).toBeOnTheScreen();
  });

  it('that arrives at a later lock opens after unlock', async () => {
    const { authentication, batch } = await launchAndUnlock();
    await leaveAndReturn(60_000);
    await openLink(`batches/${batch.id}`);
    expect(queryBatchScreen()).toBeNull();

    await resolvePrompt(authentication, true);
    expect(queryBatchScreen()).toBeOnTheScreen();
  });

  it('to a form focuses no field behind the lock', async () => {
    const { batch } = await launchAndUnlock();
    await leaveAndReturn(60_000);
    await openLink(`batches/${batch.id}/reading`);
    expect(screen.getByLabelText('Weight', INCLUDE_HIDDEN).props.autoFocus).toBeFalsy();
  });
});

describe('Done on a notification', () => {
  async function launchWithReminder() {
    const lockedApp = await createLockedApp();
    const { app, device, batch, authentication } = lockedApp;
    device.scheduler.permission = 'granted';
    await createRuleFixture(app, batch.id, { nextAt: '2027-01-11T18:05:00.000Z' });
    await renderApp(device);
    authentication.outcome = 'pending';
    return { ...lockedApp, notification: device.scheduler.fireNext() };
  }

  it('waits for unlock when it arrives before the app is active', async () => {
    const { device, authentication, testDatabase, notification } = await launchWithReminder();
    await setAppState('background');
    await advanceTime(120_000);
    await act(async () => device.scheduler.respond(notification, 'done'));
    await leaveAndReturn(0);
    expect(testDatabase.listRows('reminderCompletions')).toHaveLength(0);

    await resolvePrompt(authentication, true);
    expect(testDatabase.listRows('reminderCompletions')).toHaveLength(1);
  });

  it('waits for unlock when it launches the app', async () => {
    const { device, authentication, testDatabase, notification } = await launchWithReminder();
    screen.unmount();
    device.scheduler.respond(notification, 'done');
    await renderApp(device);
    expect(testDatabase.listRows('reminderCompletions')).toHaveLength(0);

    await resolvePrompt(authentication, true);
    expect(testDatabase.listRows('reminderCompletions')).toHaveLength(1);
  });
});
