// @ts-check

const NOT_ON_HERMES = 'Hermes lacks this, although Node and Chromium have it.';
const PALETTE = 'slate|gray|zinc|stone|red|orange|amber|yellow|lime|green|emerald|teal|cyan|sky|blue|indigo|rose';
const RAW_COLOUR = `/(^|\\[)#[0-9a-f]{3,8}($|\\])|(rgb|hsl)a?\\(|\\b(bg|text|border)-((${PALETTE})-\\d|(white|black)\\b)/i`;

const BARRELS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "Import one icon, as in 'lucide-react-native/icons/car': the barrel bundles them all.",
  },
  { name: 'lucide-react-native/icons', message: 'Import one icon: the barrel bundles them all.' },
  { name: '@expo-google-fonts/inter', message: "Import one weight, as in '@expo-google-fonts/inter/400Regular'." },
];
const EVERYWHERE = [
  ...BARRELS,
  { name: 'react-native', importNames: ['Alert'], message: 'Alert does nothing on the web. Ask with a sheet.' },
  { name: 'dayjs/plugin/timezone', message: NOT_ON_HERMES },
  { name: 'dayjs/plugin/timezone.js', message: NOT_ON_HERMES },
];
const OUTSIDE_DEVICE = {
  name: 'react-native',
  importNames: ['Clipboard', 'Linking', 'PermissionsAndroid', 'Share', 'Vibration'],
  message: 'Only src/device may use a native capability.',
};

/** @type {(object: string, properties: string[]) => object[]} */
const missing = (object, properties) => properties.map((property) => ({ object, property, message: NOT_ON_HERMES }));

/**
 * Rules for the code that ends up on a phone.
 * @type {(ignores: string[]) => import('eslint').Linter.Config[]}
 */
export const phoneRules = (ignores) => {
  const files = ['apps/mobile/{app,src}/**/*.{ts,tsx}', 'packages/{client,domain,ui}/src/**/*.{ts,tsx}'];
  return [
    {
      files,
      ignores,
      rules: {
        '@typescript-eslint/no-restricted-imports': ['error', { paths: [...EVERYWHERE, OUTSIDE_DEVICE] }],
        'no-restricted-properties': [
          'error',
          { property: 'toSorted', message: `${NOT_ON_HERMES} Sort a copy.` },
          ...missing('Array', ['fromAsync']),
          ...missing('Intl', ['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']),
          ...missing('Map', ['groupBy']),
          ...missing('Object', ['groupBy']),
        ],
      },
    },
    {
      files: ['apps/mobile/src/device/**/*.{ts,tsx}'],
      ignores,
      rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: EVERYWHERE }] },
    },
    {
      files,
      ignores: [...ignores, '**/*.web.*', '**/cli.ts'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...['Buffer', 'DOMParser', 'Temporal', 'crypto', 'document', 'indexedDB', 'localStorage', 'window'].map(
            (name) => ({ name, message: `${NOT_ON_HERMES} Code for browsers goes in a .web file.` }),
          ),
        ],
      },
    },
    {
      files: ['apps/mobile/app/**/*.tsx', 'apps/mobile/src/{features,shared}/**/*.tsx'],
      ignores,
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${RAW_COLOUR}], TemplateElement[value.raw=${RAW_COLOUR}]`,
            message: 'Name a colour by its role in the theme, so that dark mode follows.',
          },
        ],
      },
    },
  ];
};
