import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { ANDROID_PERMISSIONS } from './allowlists';
import { listPermissionAttributes, readAndroidLibraries } from './androidLibraries';
import type { Check } from './check';
import { REPOSITORY_ROOT } from './expoCli';
import { palettes } from '../../src/theme';

const { Colors, Manifest, Resources } = AndroidConfig;

/** Each of these replaces Auto Backup's default, which includes all of the app's files/ directory. */
const BACKUP_RULE_ATTRIBUTES = [
  'android:fullBackupContent',
  'android:dataExtractionRules',
  'android:backupAgent',
];

export async function listAndroidChecks(projectRoot: string): Promise<Check[]> {
  const getPath = (relativePath: string) =>
    path.join(projectRoot, 'android/app/src/main', relativePath);
  const readColors = async (directory: string) =>
    Colors.getColorsAsObject(
      await Resources.readResourcesXMLAsync({ path: getPath(`res/${directory}/colors.xml`) }),
    );
  const appManifest = await Manifest.readAndroidManifestAsync(getPath('AndroidManifest.xml'));
  const application = Manifest.getMainApplicationOrThrow(appManifest);
  const libraries = await readAndroidLibraries();

  return [
    {
      name: 'android: the merged permissions equal the allowlist',
      run() {
        const appPermissions = listPermissionAttributes(appManifest);
        const permissions = new Set(libraries.flatMap((library) => library.permissions));
        for (const { 'android:name': name, 'tools:node': mergeRule } of appPermissions) {
          if (mergeRule === 'remove') permissions.delete(name);
          else permissions.add(name);
        }
        assert.deepEqual([...permissions].sort(), Object.keys(ANDROID_PERMISSIONS).sort());
      },
    },
    {
      name: 'android: backup is on, and no rule excludes the SQLite or MMKV files',
      run() {
        assert.equal(application.$['android:allowBackup'], 'true');
        const ruleAttributes = [appManifest, ...libraries.flatMap(({ manifests }) => manifests)]
          .flatMap(({ manifest }) => manifest.application ?? [])
          .flatMap(({ $ }) => Object.keys($ ?? {}))
          .filter((attribute) => BACKUP_RULE_ATTRIBUTES.includes(attribute));
        assert.deepEqual(ruleAttributes, []);
      },
    },
    {
      name: 'android: Firebase Messaging has no project and does not initialize itself',
      run() {
        const key = 'firebase_messaging_auto_init_enabled';
        assert.equal(Manifest.getMainApplicationMetaDataValue(appManifest, key), 'false');
        assert.equal(existsSync(path.join(projectRoot, 'android/app/google-services.json')), false);
      },
    },
    {
      name: 'android: the widget is 4 × 2, resizable and updated every 30 minutes',
      run() {
        const receiverNames = application.receiver?.map(({ $ }) => $['android:name']);
        assert.deepEqual(receiverNames, ['.widget.BatchesWidget']);
        const provider = readFileSync(getPath('res/xml/widgetprovider_batcheswidget.xml'), 'utf8');
        assert.match(provider, /targetCellWidth="4"/);
        assert.match(provider, /targetCellHeight="2"/);
        assert.match(provider, /resizeMode="horizontal\|vertical"/);
        assert.match(provider, /updatePeriodMillis="1800000"/);
      },
    },
    {
      name: 'android: the billing module is linked',
      run() {
        const expectedDirectory = path.join(REPOSITORY_ROOT, 'modules/store-billing/android');
        assert.ok(
          libraries.some(({ sourceDirectory }) => sourceDirectory === expectedDirectory),
          `Autolinking does not list ${expectedDirectory}`,
        );
      },
    },
    {
      name: 'android: the icon layers, splash images and widget preview exist',
      run() {
        const missingPaths = [
          'res/drawable/batcheswidget_preview.png',
          'res/mipmap-xxxhdpi/ic_launcher_foreground.webp',
          'res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
          'res/drawable-xxxhdpi/notification_icon.png',
          'res/drawable-xxxhdpi/splashscreen_logo.png',
          'res/drawable-night-xxxhdpi/splashscreen_logo.png',
        ].filter((relativePath) => !existsSync(getPath(relativePath)));
        assert.deepEqual(missingPaths, []);
      },
    },
    {
      name: 'android: the colours equal those of src/theme.ts',
      async run() {
        const { light, dark } = palettes;
        const lightColors = await readColors('values');
        assert.equal(lightColors?.iconBackground, light.primary);
        assert.equal(lightColors?.splashscreen_background, light.background);
        assert.equal(lightColors?.colorAccent, light.accent);
        const darkColors = await readColors('values-night');
        assert.equal(darkColors?.splashscreen_background, dark.background);
        assert.equal(darkColors?.colorAccent, dark.accent);
      },
    },
  ];
}
