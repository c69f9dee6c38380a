// npm runs this to pack, to install from git, and after every install in a checkout. The last needs no package.
import path from 'node:path';

const { npm_command: command, npm_config_local_prefix: project } = process.env;
const isPacking = command === 'pack' || command === 'publish';
const isForAnotherProject = project !== undefined && path.relative(process.cwd(), project).startsWith('..');

if (isPacking || isForAnotherProject) {
  process.argv[2] = 'package';
  await import('./launch.js');
}
