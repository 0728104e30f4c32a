import * as LocalAuthentication from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceAuthentication } from './deviceAuthentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: jest.requireActual('expo-local-authentication').SecurityLevel,
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
}));

const { authenticateAsync, getEnrolledLevelAsync, isEnrolledAsync, SecurityLevel } =
  LocalAuthentication;
const authentication = createDeviceAuthentication();

beforeEach(() => jest.resetAllMocks());

it('prompts with the passcode fallback and accepts weak-class biometrics', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await authentication.authenticate('Unlock Rindbook')).toBe(true);
  expect(authenticateAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      promptMessage: 'Unlock Rindbook',
      disableDeviceFallback: false,
      biometricsSecurityLevel: 'weak',
    }),
  );
});

it.each(['user_cancel', 'lockout', 'not_enrolled', 'passcode_not_set'])(
  'returns false for the prompt error %s',
  async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await authentication.authenticate('Unlock Rindbook')).toBe(false);
  },
);

it.each([true, false])(
  'returns %s for hasBiometric as the phone reports it',
  async (isEnrolled) => {
    isEnrolledAsync.mockResolvedValue(isEnrolled);
    expect(await authentication.hasBiometric()).toBe(isEnrolled);
  },
);

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_WEAK', true],
  ['BIOMETRIC_STRONG', true],
])('maps the enrolled level %s to hasCredential %s', async (levelName, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[levelName]);
  expect(await authentication.hasCredential()).toBe(expected);
});

it.each([
  [true, { ios: 'enableAppSwitcherProtectionAsync', android: 'preventScreenCaptureAsync' }],
  [false, { ios: 'disableAppSwitcherProtectionAsync', android: 'allowScreenCaptureAsync' }],
])(
  'sets switcher privacy to %s with the one call of the platform',
  async (isEnabled, expectedNames) => {
    await authentication.setSwitcherPrivacy(isEnabled);
    const calledNames = Object.entries(ScreenCapture)
      .filter(([, method]) => method.mock?.calls.length > 0)
      .map(([name]) => name);
    expect(calledNames).toEqual([expectedNames[Platform.OS]]);
  },
);
