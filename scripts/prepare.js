// npm runs this after installing a checkout and before packing one, so a tarball and a git install both hold dist/.
import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// With --omit=dev there is nothing to build with.
if (existsSync('node_modules/tsx')) {
  // npm pack prints the tarball's name on standard output, which must hold nothing else.
  const { status } = spawnSync('tsx scripts/build.ts', { shell: true, stdio: ['ignore', 2, 2] });
  process.exit(status ?? 1);
}
