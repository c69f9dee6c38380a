// Node runs no TypeScript inside node_modules, so the package holds the server and its libraries as JavaScript.
import { cpSync, globSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build, type Metafile } from 'esbuild';

const OUT = join(import.meta.dirname, 'dist');
const NATIVE = 'better-sqlite3';

/** Bundled CommonJS libraries expect these. */
const COMMONJS_NAMES = `import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url), __dirname = import.meta.dirname;`;

function licencesOf({ inputs }: Metafile): string {
  const folders = Object.keys(inputs).flatMap((file) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? []);
  const notices = [...new Set(folders)].map((relative) => {
    const folder = join(import.meta.dirname, relative);
    const { name, version, license } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
    const files = globSync('{LICEN,licen,Licen,NOTICE,COPYING}*', { cwd: folder });
    return [`${name} ${version} (${license})`, ...files.map((file) => readFileSync(join(folder, file), 'utf8'))];
  });
  return notices.map((parts) => parts.join('\n\n')).join(`\n${'-'.repeat(80)}\n`);
}

rmSync(OUT, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: ['src/cli/main.ts'],
  // Flat and beside `src`, so that the paths in `src/folders.ts` hold.
  outdir: OUT,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node24',
  format: 'esm',
  banner: { js: COMMONJS_NAMES },
  alias: { [NATIVE]: `./${NATIVE}/lib/index.js` },
  external: [`./${NATIVE}/lib/index.js`],
  metafile: true,
  logLevel: 'warning',
});
writeFileSync(join(OUT, 'LICENSES.txt'), licencesOf(metafile));

// Its Node-API binaries suit every system and Node version, so installing the package builds nothing.
for (const part of ['package.json', 'LICENSE', 'lib', 'prebuilds']) {
  cpSync(join(import.meta.dirname, 'node_modules', NATIVE, part), join(OUT, NATIVE, part), { recursive: true });
}
