const fs = require('node:fs');
const path = require('node:path');

const { IOSConfig, withXcodeProject } = require('expo/config-plugins');

const TARGET_NAME = 'ExpoWidgetsTarget';
const FILE_NAME = 'PrivacyInfo.xcprivacy';

/**
 * Apple requires a privacy manifest in each bundle with an executable. The widget extension links
 * React Native and reads App Group defaults, so it receives a copy of the app's
 * manifest. Mods run in reverse order, so list this plugin before expo-widgets.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (modConfig) => {
    const { modResults: project, modRequest } = modConfig;
    fs.copyFileSync(
      path.join(modRequest.platformProjectRoot, modRequest.projectName, FILE_NAME),
      path.join(modRequest.platformProjectRoot, TARGET_NAME, FILE_NAME),
    );

    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(project, TARGET_NAME);
    // A prebuild without --clean runs on a project that already has the phase and the file.
    if (target.buildPhases.some(({ comment }) => comment === 'Resources')) return modConfig;

    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: FILE_NAME,
      groupName: TARGET_NAME,
      isBuildFile: true,
      project,
      targetUuid,
    });
    return modConfig;
  });
}

module.exports = withWidgetPrivacyManifest;
