// npm runs this after installing a checkout and before packing one, so a tarball and a git install both hold dist/.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// With --omit=dev there is nothing to build with, and a build of the phone app has no use for dist/.
if (existsSync('node_modules/tsx') && !process.env.EAS_BUILD) {
  // npm pack prints the tarball's name on standard output, which must hold nothing else.
  const { status } = spawnSync('tsx scripts/build.ts', { shell: true, stdio: ['ignore', 2, 2] });
  process.exit(status ?? 1);
}
