// npm runs this to pack, to install from git, and after every install in a checkout. The last needs no package.
import { lstatSync, mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import path from 'node:path';

const { env } = process;

/**
 * To install from git, npm first runs an install inside a temporary clone. That one inherits `--global`, so it links
 * the clone where the package belongs, and the package would be deleted along with the clone.
 */
function undoLinkToClone() {
  const modules = process.platform === 'win32' ? 'node_modules' : 'lib/node_modules';
  const place = path.join(env.npm_config_global_prefix ?? '', modules, 'vehicle-companion');
  if (!lstatSync(place, { throwIfNoEntry: false })?.isSymbolicLink() || realpathSync(place) !== process.cwd()) return;
  unlinkSync(place);
  mkdirSync(place);
}

const isInsideClone = Boolean(env._PACOTE_NO_PREPARE_);
const isGlobal = env.npm_config_global === 'true';
const isPacking = env.npm_command === 'pack' || env.npm_command === 'publish';
const isForAnotherProject = path.relative('.', env.npm_config_local_prefix ?? '.').startsWith('..');

if (isInsideClone) {
  if (isGlobal) undoLinkToClone();
} else if (isPacking || isGlobal || isForAnotherProject) {
  process.argv[2] = 'package';
  await import('./launch.js');
}
