const path = require('node:path');

const { version } = require('./package.json');
const blockedPermissions = require('./plugins/blockedPermissions');
const withAndroidAccentColor = require('./plugins/withAndroidAccentColor');
const withoutPushNotifications = require('./plugins/withoutPushNotifications');
const withWidgetPrivacyManifest = require('./plugins/withWidgetPrivacyManifest');

const APPLICATION_ID = 'app.rindbook';
/** Both stores require a higher value for every upload. */
const BUILD_NUMBER = 1;

// Copies of values in src/theme.ts, which Node cannot import here. check:native compares them.
const PRIMARY_COLOR = '#F9B934';
const ACCENT_COLORS = { light: '#2F5D9B', dark: '#8DB6F0' };
const BACKGROUND_COLORS = { light: '#F8F1E2', dark: '#16120E' };

const WIDGET_NAME = 'BatchesWidget';
const WIDGET_TITLE = 'Aging batches';
const WIDGET_DESCRIPTION = 'Weight loss and the next task for the batches you are aging.';

const CALENDAR_USAGE =
  'Rindbook copies the reminders you choose, such as turning a wheel, to your calendar, and removes them when they end.';
const FACE_ID_USAGE = 'Rindbook uses Face ID to unlock your batches, recipes and notes.';

/** Apple's reason codes for each required-reason API. docs/release.md explains them. */
const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryUserDefaults: ['CA92.1', '1C8F.1'],
  NSPrivacyAccessedAPICategoryFileTimestamp: ['C617.1'],
  NSPrivacyAccessedAPICategorySystemBootTime: ['35F9.1'],
  NSPrivacyAccessedAPICategoryDiskSpace: ['E174.1'],
};

const iosWidgetOptions = {
  bundleIdentifier: `${APPLICATION_ID}.widgets`,
  groupIdentifier: `group.${APPLICATION_ID}`,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: WIDGET_TITLE,
      description: WIDGET_DESCRIPTION,
      ios: {
        supportedFamilies: [
          'systemSmall',
          'systemMedium',
          'accessoryRectangular',
          'accessoryInline',
        ],
      },
    },
  ],
};

const androidWidget = {
  name: WIDGET_NAME,
  label: WIDGET_TITLE,
  description: WIDGET_DESCRIPTION,
  targetCellWidth: 4,
  targetCellHeight: 2,
  // The same 4 × 2 cells before Android 12, which ignores the target size.
  minWidth: '250dp',
  minHeight: '110dp',
  resizeMode: 'horizontal|vertical',
  updatePeriodMillis: 30 * 60 * 1000,
};

/** @type {(context: import('expo/config').ConfigContext) => import('expo/config').ExpoConfig} */
module.exports = ({ projectRoot }) => {
  // Expo resolves assets from the project root, which is dev/ under `npm run dev`.
  const getAssetPath = (fileName) =>
    path.relative(projectRoot, path.join(__dirname, 'assets', fileName));

  return {
    name: 'Rindbook',
    slug: 'rindbook',
    scheme: 'rindbook',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: getAssetPath('icon.png'),
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(BUILD_NUMBER),
      supportsTablet: false,
      icon: {
        light: getAssetPath('icon.png'),
        dark: getAssetPath('icon-dark.png'),
        tinted: getAssetPath('icon-tinted.png'),
      },
      config: { usesNonExemptEncryption: false },
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
          NSPrivacyAccessedAPIType: type,
          NSPrivacyAccessedAPITypeReasons: reasons,
        })),
      },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: BUILD_NUMBER,
      allowBackup: true,
      blockedPermissions,
      adaptiveIcon: {
        backgroundColor: PRIMARY_COLOR,
        foregroundImage: getAssetPath('adaptive-foreground.png'),
        monochromeImage: getAssetPath('adaptive-monochrome.png'),
      },
    },
    plugins: [
      withoutPushNotifications,
      withWidgetPrivacyManifest,
      [withAndroidAccentColor, ACCENT_COLORS],
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: getAssetPath('splash.png'),
          // Android 12 clips the image to a circle of 192 dp.
          imageWidth: 180,
          backgroundColor: BACKGROUND_COLORS.light,
          dark: { image: getAssetPath('splash-dark.png'), backgroundColor: BACKGROUND_COLORS.dark },
        },
      ],
      ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: PRIMARY_COLOR }],
      ['expo-calendar', { calendarPermission: CALENDAR_USAGE, remindersPermission: false }],
      ['expo-local-authentication', { faceIDPermission: FACE_ID_USAGE }],
      ['expo-widgets', iosWidgetOptions],
      [
        'react-native-android-widget',
        { widgets: [{ ...androidWidget, previewImage: getAssetPath('widget-preview.png') }] },
      ],
    ],
  };
};
