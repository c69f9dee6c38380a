const { createRequire } = require('node:module');
const path = require('node:path');
const { buildSync } = require('esbuild');

const SENTRY_ATTRIBUTES = '@sentry/conventions/attributes';

function sentryAttributes() {
  const core = createRequire(require.resolve('@sentry/react-native')).resolve('@sentry/core');
  const all = createRequire(core)(SENTRY_ATTRIBUTES);
  // Sentry reads the attributes' names, and never the 280 KB that describe them.
  return { names: Object.keys(all).filter((name) => typeof all[name] === 'string'), resolveDir: path.dirname(core) };
}

const LIBRARIES = {
  kysely: {
    names: ['Kysely', 'sql', 'SqliteAdapter', 'SqliteIntrospector', 'SqliteQueryCompiler'],
    resolveDir: __dirname,
  },
  [SENTRY_ATTRIBUTES]: sentryAttributes(),
};

function build([library, { names, resolveDir }]) {
  const outfile = path.join(__dirname, 'dist', `${library.replace(/\W/g, '-')}.js`);
  const contents = `export { ${names.join(', ')} } from '${library}';`;
  buildSync({ stdin: { contents, resolveDir }, outfile, bundle: true, format: 'esm', logLevel: 'error' });
  return [library, outfile];
}

/** Metro ships and runs the whole of a library. These get one file each, with only the names that are used. */
exports.withSlimLibraries = (config) => {
  const files = new Map(Object.entries(LIBRARIES).map(build));
  const { resolveRequest: otherwise } = config.resolver;
  const resolveRequest = (context, request, platform) =>
    files.has(request) ? { type: 'sourceFile', filePath: files.get(request) } : otherwise(context, request, platform);
  return { ...config, resolver: { ...config.resolver, resolveRequest } };
};
