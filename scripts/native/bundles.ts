import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import type { Check } from './check';
import { type NativePlatform, PLATFORMS, REPOSITORY_ROOT, runExpo } from './expoCli';

/** The Hermes compiler for Linux is an x86-64 executable. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';
const BYTES_PER_MEGABYTE = 1_000_000;

const platformMetadataSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ ios: platformMetadataSchema, android: platformMetadataSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export interface Bundle {
  platform: NativePlatform;
  byteCount: number;
  /** Relative to the repository root, with a leading slash. */
  modulePaths: string[];
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

export function exportBundles(outputDirectory: string): Bundle[] {
  runExpo(
    [
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      ...(CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode']),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    REPOSITORY_ROOT,
  );
  const metadata = metadataSchema.parse(readJson(path.join(outputDirectory, 'metadata.json')));
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
    return { platform, byteCount: statSync(bundlePath).size, modulePaths: sources };
  });
}

export function formatBundleSize({ platform, byteCount, modulePaths }: Bundle): string {
  const megabytes = (byteCount / BYTES_PER_MEGABYTE).toFixed(2);
  const format = CAN_COMPILE_BYTECODE ? 'Hermes bytecode' : 'JavaScript';
  return `${platform}: ${megabytes} MB of ${format}, ${modulePaths.length} modules`;
}

export function listBundleChecks({ platform, modulePaths }: Bundle): Check[] {
  return [
    {
      name: `${platform}: the bundle has the production entry and the routes`,
      // Also proves the path format on which the next check relies.
      run() {
        for (const expectedPath of ['/index.ts', '/app/_layout.tsx']) {
          assert.ok(modulePaths.includes(expectedPath), `The source map lacks ${expectedPath}`);
        }
      },
    },
    {
      name: `${platform}: the bundle has no module from dev/ or tests/ and no test file`,
      run() {
        const forbiddenPaths = modulePaths.filter((modulePath) =>
          /^\/(dev|tests)\/|^\/(app|src|modules)\/.*\.test\.tsx?$/.test(modulePath),
        );
        assert.deepEqual(forbiddenPaths, []);
      },
    },
  ];
}
