const reanimatedResolver = require('react-native-reanimated/jest/resolver');

/** Reanimated's resolver looks for its name in the importer's path, where pnpm also writes the names of peers. */
module.exports = (request, options) =>
  reanimatedResolver(request, {
    ...options,
    basedir: options.basedir.split('node_modules').at(-1),
    defaultResolver: (name, { extensions }) => options.defaultResolver(name, { ...options, extensions }),
  });
