import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from 'expo-local-authentication';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AuthenticationService } from './authenticationService';

const MAX_BLUR_INTENSITY = 1;

function setSwitcherPrivacy(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    return isEnabled
      ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync();
  }
  // The Android switcher opens without an app state change, so only FLAG_SECURE can blank it.
  return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
}

export function createDeviceAuthentication(): AuthenticationService {
  return {
    hasBiometric: isEnrolledAsync,
    hasCredential: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
    async authenticate(promptMessage) {
      const { success } = await authenticateAsync({
        promptMessage,
        disableDeviceFallback: false,
        // Camera face unlock is in the weak class on most Android phones.
        biometricsSecurityLevel: 'weak',
        requireConfirmation: false,
      });
      return success;
    },
    setSwitcherPrivacy,
  };
}
