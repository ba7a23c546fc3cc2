// npm runs this after installing a checkout and before packing one, so a tarball and a git install both hold dist/.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const canBuild = existsSync('node_modules/tsx');

// npm brings no build tools to a global install from git, and would report success for a package with nothing in it.
if (!canBuild && process.env.npm_config_global === 'true') {
  console.error('npm cannot build this with --global. Install it without, or install the tarball from npm pack.');
  process.exit(1);
}

// With --omit=dev there is nothing to build with, and a build of the phone app has no use for dist/.
if (canBuild && !process.env.EAS_BUILD) {
  // npm pack prints the tarball's name on standard output, which must hold nothing else.
  const { status } = spawnSync('tsx scripts/build.ts', { shell: true, stdio: ['ignore', 2, 2] });
  process.exit(status ?? 1);
}
