import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

export const PLATFORMS = ['ios', 'android'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

export function runExpo(commandArguments: string[], projectRoot: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: projectRoot,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Returns the JSON that Gradle and CocoaPods receive from an autolinking command. */
export function queryAutolinking(
  command: 'resolve' | 'react-native-config',
  platform: 'apple' | 'android',
): unknown {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/autolinking'), command, '--platform', platform, '--json'],
    { cwd: REPOSITORY_ROOT, encoding: 'utf8' },
  );
  return JSON.parse(output);
}
