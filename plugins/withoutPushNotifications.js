const {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} = require('expo/config-plugins');

/**
 * Reminders are local notifications, but expo-notifications and expo-widgets always configure
 * remote ones. Mods run in reverse order, so list this plugin before both.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withoutPushNotifications(config) {
  config = withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

  // expo-widgets declares Live Activities, which adds a switch without effect to iOS Settings.
  config = withInfoPlist(config, (modConfig) => {
    delete modConfig.modResults.NSSupportsLiveActivities;
    delete modConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return modConfig;
  });

  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return modConfig;
  });
}

module.exports = withoutPushNotifications;
