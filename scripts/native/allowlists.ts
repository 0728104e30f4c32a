// Everything that a release build may ask of the phone, each entry with its reason.

export const ANDROID_PERMISSIONS = {
  'android.permission.POST_NOTIFICATIONS': 'Reminders',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'Reschedules reminders after a restart',
  'android.permission.READ_CALENDAR': 'Lists calendars and finds the copy of a reminder',
  'android.permission.WRITE_CALENDAR': 'Adds and removes the copy of a reminder',
  'android.permission.USE_BIOMETRIC': 'App lock',
  'android.permission.USE_FINGERPRINT': 'App lock before Android 9',
  'android.permission.DETECT_SCREEN_CAPTURE':
    'expo-screen-capture, which hides the locked app in the switcher, needs it to load on Android 14',
  'android.permission.VIBRATE': 'Haptics and reminders',
  'android.permission.WAKE_LOCK': 'WorkManager holds one while it updates the widget',
  'com.android.vending.BILLING': 'Purchases',
  'android.permission.INTERNET': 'Play Billing, and the connection to Metro in a development build',
  'android.permission.ACCESS_NETWORK_STATE': 'Play Billing and WorkManager',
};

export const IOS_USAGE_DESCRIPTIONS = {
  NSCalendarsFullAccessUsageDescription: 'Adds, finds and removes the copy of a reminder',
  NSCalendarsUsageDescription: 'The same before iOS 17',
  NSFaceIDUsageDescription: 'App lock',
};

export const IOS_ENTITLEMENTS = {
  'com.apple.security.application-groups': 'Shares the widget snapshot with the extension',
};
