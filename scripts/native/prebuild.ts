import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { REPOSITORY_ROOT, runExpo } from './expoCli';

const PREBUILD_INPUTS = ['package.json', 'app.config.js', 'assets', 'plugins', 'modules'];

/** Generates ios/ and android/ in a copy of the project, because prebuild can edit package.json. */
export function prebuildProject(projectRoot: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectRoot);
}
