const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A feature imports only lower tiers and the shared directories. */
const TIERS = [
  ['boat', 'subscription', 'coastline'],
  ['tides'],
  ['harbours', 'anchorages'],
  ['chart', 'passages', 'alerts', 'widgets', 'updates'],
  ['onboarding', 'settings'],
];
const SHARED_DIRECTORIES = ['geo', 'i18n', 'services', 'storage', 'time', 'ui'];
const FEATURES = TIERS.flat();

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = [
  { target: ['./src', './index.tsx', './scripts', './server'], from: ['./dev', './test'] },
  { target: [...FEATURES, ...SHARED_DIRECTORIES, 'app'].map(toSourcePath), from: './src/adapters' },
  { target: SHARED_DIRECTORIES.map(toSourcePath), from: FEATURES.map(toSourcePath) },
  ...TIERS.flatMap((tier, tierIndex) =>
    tier.map((feature) => ({
      target: toSourcePath(feature),
      from: TIERS.slice(tierIndex)
        .flat()
        .filter((other) => other !== feature)
        .map(toSourcePath),
    })),
  ),
];

const RESTRICTED_IMPORTS = {
  device: {
    group: ['expo-sqlite', 'expo-location', 'expo-notifications', '@react-native-async-storage/*'],
    message: 'Use the service interface. Only src/adapters imports this package.',
  },
  moment: { group: ['moment', 'moment-timezone'], message: 'Use src/time.' },
  glass: { group: ['expo-glass-effect'], message: 'Use GlassSurface.' },
  views: {
    regex: '^(react$|react-|expo|@expo/|valtio)|/(hooks|components)/',
    message: 'A pure module imports no React, Expo, Valtio, hook or component.',
  },
};

function restrictImports(...names) {
  return {
    'no-restricted-imports': ['error', { patterns: names.map((name) => RESTRICTED_IMPORTS[name]) }],
  };
}

const HERMES_GAPS = [
  { selector: "MemberExpression[property.name='toSorted']", message: 'Hermes has no toSorted.' },
  { selector: "MemberExpression[property.name='groupBy']", message: 'Hermes has no groupBy.' },
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
    message: 'Hermes has no iterator helpers.',
  },
];
const IMPORT_SIDE_EFFECT = {
  selector: 'Program > ExpressionStatement > CallExpression',
  message: 'Only an entry point runs code on import.',
};
const SYSTEM_TIME = {
  selector:
    "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Take the time as an argument or from the Clock service.',
};

const UNKEYED_CLIP = {
  selector: "JSXOpeningElement[name.name='ClipPath']:not(:has(JSXAttribute[name.name='key']))",
  message: 'Use ClipShape: on Android, a ClipPath keeps its first shape.',
};

/** Everyday words that have a technical term. */
const DENIED_NAMES = [
  'wanted',
  'got',
  'patience',
  'folder',
  'place',
  'spot',
  'eventually',
  'thing',
  'stuff',
];

module.exports = defineConfig([
  { ignores: ['**/.expo', 'android', 'build', 'generated', 'ios', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'id-denylist': ['error', ...DENIED_NAMES],
      'import/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', 'fetch', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        ...HERMES_GAPS,
        IMPORT_SIDE_EFFECT,
        SYSTEM_TIME,
        UNKEYED_CLIP,
      ],
      ...restrictImports('device', 'moment', 'glass'),
    },
  },
  {
    files: [...FEATURES, 'geo', 'i18n'].map((directory) => `src/${directory}/**/*.ts`),
    ignores: ['**/hooks/**', '**/components/**'],
    rules: restrictImports('device', 'moment', 'glass', 'views'),
  },
  { files: ['src/time/**'], rules: restrictImports('device', 'glass') },
  { files: ['src/ui/**'], rules: restrictImports('device', 'moment') },
  {
    files: ['src/adapters/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': ['error', ...HERMES_GAPS, IMPORT_SIDE_EFFECT],
      ...restrictImports('moment', 'glass'),
    },
  },
  {
    files: ['test/**'],
    rules: {
      // A jest.mock factory cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.object.name='jest'][callee.property.name='mock'] > Literal[value=/^(@\\u002F|\\.)/]",
          message: 'Pass a fake in through Services instead of mocking a module of the app.',
        },
      ],
    },
  },
]);
