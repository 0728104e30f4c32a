// Checks the production bundles and the generated native projects without a platform SDK.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { listAndroidChecks } from './native/androidChecks';
import { exportBundles, formatBundleSize, listBundleChecks } from './native/bundles';
import { runChecks } from './native/check';
import { listIosChecks } from './native/iosChecks';
import { prebuildProject } from './native/prebuild';

async function checkNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'rindbook-native-'));
  try {
    console.log('Generating the native projects');
    const projectRoot = path.join(temporaryDirectory, 'project');
    prebuildProject(projectRoot);

    console.log('Exporting the production bundles');
    const bundles = exportBundles(path.join(temporaryDirectory, 'export'));

    const failureCount = await runChecks([
      ...listIosChecks(projectRoot),
      ...(await listAndroidChecks(projectRoot)),
      ...bundles.flatMap(listBundleChecks),
    ]);
    console.log(`\n${bundles.map(formatBundleSize).join('\n')}`);
    if (failureCount > 0) process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}

void checkNative();
