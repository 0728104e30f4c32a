import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { z } from 'zod';

import { IOS_ENTITLEMENTS, IOS_USAGE_DESCRIPTIONS } from './allowlists';
import type { Check } from './check';
import { queryAutolinking } from './expoCli';

const APP_TARGET = 'Rindbook';
const WIDGET_TARGET = 'ExpoWidgetsTarget';
const TARGETS = [APP_TARGET, WIDGET_TARGET];

/** expo-dev-client adds this key, and a build phase that removes it outside Debug builds. */
const LOCAL_NETWORK_KEY = 'NSLocalNetworkUsageDescription';
const STRIP_PHASE_NAME = '[Expo Dev Launcher] Strip Local Network Keys for Release';

const dictionarySchema = z.record(z.string(), z.unknown());
const appleModulesSchema = z.object({ modules: z.array(z.object({ packageName: z.string() })) });
const iconSetSchema = z.object({
  images: z.array(z.object({ appearances: z.array(z.object({ value: z.string() })).optional() })),
});

export function listIosChecks(projectRoot: string): Check[] {
  const readText = (relativePath: string) =>
    readFileSync(path.join(projectRoot, 'ios', relativePath), 'utf8');
  const readPlist = (relativePath: string) =>
    dictionarySchema.parse(plist.parse(readText(relativePath)));
  const infoPlist = readPlist(`${APP_TARGET}/Info.plist`);
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const findTarget = (name: string) => IOSConfig.Target.findNativeTargetByName(project, name);

  return [
    {
      name: "ios: the usage descriptions equal the allowlist and are in the app's own words",
      run() {
        const releaseKeys = Object.keys(infoPlist).filter(
          (key) => key.endsWith('UsageDescription') && key !== LOCAL_NETWORK_KEY,
        );
        assert.deepEqual(releaseKeys.sort(), Object.keys(IOS_USAGE_DESCRIPTIONS).sort());
        for (const key of releaseKeys) assert.match(String(infoPlist[key]), /^Rindbook /);
      },
    },
    {
      name: "ios: release builds strip the development client's local network description",
      run() {
        // The build phase removes the description only when it contains this text.
        assert.match(String(infoPlist[LOCAL_NETWORK_KEY]), /Expo Dev Launcher/);
        const [, { buildPhases }] = findTarget(APP_TARGET);
        assert.ok(
          JSON.stringify(buildPhases).includes(STRIP_PHASE_NAME),
          `Target ${APP_TARGET} lacks the build phase "${STRIP_PHASE_NAME}"`,
        );
      },
    },
    {
      name: 'ios: the App Group is the only entitlement, with no push or background mode',
      run() {
        for (const target of TARGETS) {
          const entitlements = readPlist(`${target}/${target}.entitlements`);
          assert.deepEqual(Object.keys(entitlements), Object.keys(IOS_ENTITLEMENTS));
          assert.deepEqual(entitlements['com.apple.security.application-groups'], [
            'group.app.rindbook',
          ]);
        }
        assert.equal(infoPlist.UIBackgroundModes, undefined);
        assert.equal(infoPlist.NSSupportsLiveActivities, undefined);
      },
    },
    {
      name: 'ios: the widget extension has the home and lock screen families',
      run() {
        const [, { productType }] = findTarget(WIDGET_TARGET);
        assert.match(productType, /app-extension/);
        const source = readText(`${WIDGET_TARGET}/BatchesWidget.swift`);
        assert.equal(
          /supportedFamilies\(\[(.*)\]\)/.exec(source)?.[1],
          '.systemSmall, .systemMedium, .accessoryRectangular, .accessoryInline',
        );
      },
    },
    {
      name: 'ios: both targets have a privacy manifest without tracking or collected data',
      run() {
        for (const target of TARGETS) {
          const manifest = readPlist(`${target}/PrivacyInfo.xcprivacy`);
          assert.equal(manifest.NSPrivacyTracking, false);
          assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
          assert.notDeepEqual(manifest.NSPrivacyAccessedAPITypes, []);
          const [targetUuid] = findTarget(target);
          const resources = JSON.stringify(project.pbxResourcesBuildPhaseObj(targetUuid));
          assert.match(resources, /PrivacyInfo\.xcprivacy/);
        }
      },
    },
    {
      name: 'ios: the billing module is linked',
      run() {
        const { modules } = appleModulesSchema.parse(queryAutolinking('resolve', 'apple'));
        assert.ok(
          modules.some(({ packageName }) => packageName === 'store-billing'),
          'Autolinking does not list store-billing',
        );
      },
    },
    {
      name: 'ios: the icon has light, dark and tinted variants',
      run() {
        const { images } = iconSetSchema.parse(
          JSON.parse(readText(`${APP_TARGET}/Images.xcassets/AppIcon.appiconset/Contents.json`)),
        );
        const variants = images.map(({ appearances }) => appearances?.[0]?.value ?? 'light');
        assert.deepEqual(variants, ['light', 'dark', 'tinted']);
      },
    },
  ];
}
