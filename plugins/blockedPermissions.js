/** Android permissions that the project template and libraries declare for unused features. */
module.exports = [
  // Template: development overlays. The debug manifest declares it again.
  'android.permission.SYSTEM_ALERT_WINDOW',
  // expo-file-system: the PDF stays in the app's cache directory.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // expo-screen-capture: screenshot detection on Android 13.
  'android.permission.READ_MEDIA_IMAGES',
  // WorkManager: widget updates never run as a foreground service.
  'android.permission.FOREGROUND_SERVICE',
  // Firebase Messaging, through expo-notifications: remote notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  // Install Referrer, through expo-application: install attribution.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // ShortcutBadger, through expo-notifications: badge counts on vendors' launchers.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];
