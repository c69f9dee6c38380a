const path = require('node:path');

const SOURCES = '\\.[jt]sx?$';

/** Libraries that Node cannot run as they are published. All others skip Babel, which saves most of a first run. */
const NEED_BABEL = [
  '@?react-native(?!-is-edge)',
  '@?expo',
  '@react-navigation',
  '@sentry',
  '@shopify/flash-list',
  'kysely',
  'lucide-react-native',
  'nativewind',
  'standard-navigation',
];

function project(platform) {
  const { watchPlugins: _, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { [SOURCES]: babel, ...otherTransforms } = preset.transform;
  const babelOptions = {
    caller: { ...babel[1].caller, supportsReactCompiler: true },
    configFile: path.join(__dirname, 'babel.config.js'),
    plugins: [require.resolve('./src/testing/jest/import-as-require.js')],
  };
  return {
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)', `**/*.test.${platform}.ts?(x)`],
    testEnvironment: preset.testEnvironment,
    testEnvironmentOptions: preset.testEnvironmentOptions,
    haste: preset.haste,
    moduleFileExtensions: [...preset.moduleFileExtensions, 'mjs', 'cjs'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/src/testing/jest/empty.js',
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
    },
    resolver: '<rootDir>/src/testing/jest/resolver.js',
    transform: { ...otherTransforms, '\\.(m?js|jsx|tsx?)$': [babel[0], babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!\\.pnpm|${NEED_BABEL.join('|')})`],
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
