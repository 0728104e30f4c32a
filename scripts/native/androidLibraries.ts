import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import { queryAutolinking } from './expoCli';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

/** The debug source set is absent from a release build. */
const RELEASE_MANIFEST_PATHS = [
  'src/main/AndroidManifest.xml',
  'src/main/AndroidManifestNew.xml',
  'src/release/AndroidManifest.xml',
];

/**
 * Permissions of the Maven artifacts that the libraries depend on. Only Gradle downloads their
 * manifests, so docs/release.md has a step that compares the result with a real build.
 * ShortcutBadger is omitted: plugins/blockedPermissions.js is the one list of its permissions.
 */
const MAVEN_PERMISSIONS = {
  'com.android.billingclient:billing': [
    'com.android.vending.BILLING',
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
  ],
  'com.android.installreferrer:installreferrer': [
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ],
  'com.google.firebase:firebase-messaging': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.WAKE_LOCK',
    'com.google.android.c2dm.permission.RECEIVE',
  ],
  'androidx.work:work-runtime': [
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.FOREGROUND_SERVICE',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.WAKE_LOCK',
  ],
};

const projectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z.array(z.object({ projects: z.array(projectSchema) })),
});
const reactNativeConfigSchema = z.object({
  reactNativePath: z.string(),
  dependencies: z.record(z.string(), z.object({ platforms: z.object({ android: projectSchema }) })),
});

export interface AndroidLibrary {
  sourceDirectory: string;
  manifests: AndroidManifest[];
  permissions: string[];
}

function listSourceDirectories(): string[] {
  const { modules } = expoModulesSchema.parse(queryAutolinking('resolve', 'android'));
  const { reactNativePath, dependencies } = reactNativeConfigSchema.parse(
    queryAutolinking('react-native-config', 'android'),
  );
  return [
    path.join(reactNativePath, 'ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

function listExistingPaths(directory: string, relativePaths: string[]): string[] {
  return relativePaths.map((relativePath) => path.join(directory, relativePath)).filter(existsSync);
}

export function listPermissionAttributes({ manifest }: AndroidManifest) {
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $ }) => $);
}

async function readLibrary(sourceDirectory: string): Promise<AndroidLibrary> {
  const manifests = await Promise.all(
    listExistingPaths(sourceDirectory, RELEASE_MANIFEST_PATHS).map((manifestPath) =>
      AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath),
    ),
  );
  const buildScript = listExistingPaths(sourceDirectory, ['build.gradle', 'build.gradle.kts'])
    .map((scriptPath) => readFileSync(scriptPath, 'utf8'))
    .join('\n');
  const permissions = [
    ...manifests.flatMap(listPermissionAttributes).map((attributes) => attributes['android:name']),
    ...Object.entries(MAVEN_PERMISSIONS).flatMap(([artifact, artifactPermissions]) =>
      buildScript.includes(artifact) ? artifactPermissions : [],
    ),
  ];
  return { sourceDirectory, manifests, permissions };
}

/** Reads what Gradle merges into the app's manifest from React Native and autolinked libraries. */
export function readAndroidLibraries(): Promise<AndroidLibrary[]> {
  return Promise.all(listSourceDirectories().map(readLibrary));
}
