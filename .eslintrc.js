// A layer imports only from the layers after it.
const LAYERS = [
  ['routes'],
  ['screens'],
  ['components', 'hooks'],
  ['redux'],
  ['api'],
  ['services'],
  ['utils'],
  ['theme', 'i18n', 'config'],
];

const toPaths = directories => directories.map(name => `./src/${name}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(LAYERS.slice(0, index + 1).flat()),
    message: 'A layer must not import from a layer above it.',
  })),
  {
    target: [...toPaths(LAYERS.flat()), './src/App.jsx'],
    from: './src/platform',
    message: 'Only an entry point imports src/platform.',
  },
  {
    target: ['./src', './index.js'],
    from: ['./dev', './tests', './tools'],
    message: 'Release code must not import development code.',
  },
];

const NATIVE_LIBRARIES = [
  '@react-native-async-storage/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-quick-crypto',
  'react-native-ssl-public-key-pinning',
  'react-native-webview',
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...['TextDecoder', 'structuredClone', 'crypto'].map(name => ({
      name,
      message: HERMES_MESSAGE,
    })),
    ...['URL', 'URLSearchParams'].map(name => ({
      name,
      message: 'Import it from react-native-url-polyfill.',
    })),
    ...['fetch', 'XMLHttpRequest'].map(name => ({
      name,
      message: 'Send requests through the pinned API client.',
    })),
    ...['window', 'document'].map(name => ({
      name,
      message: 'Browser globals do not exist on a phone.',
    })),
  ],
  'no-restricted-properties': [
    'error',
    ...[
      {object: 'Intl', property: 'RelativeTimeFormat'},
      {object: 'Intl', property: 'ListFormat'},
      {object: 'Intl', property: 'Segmenter'},
      {object: 'Object', property: 'groupBy'},
      {object: 'Map', property: 'groupBy'},
      {object: 'AbortSignal', property: 'any'},
      {object: 'AbortSignal', property: 'timeout'},
      {property: 'throwIfAborted'},
      {property: 'toSorted'},
    ].map(restriction => ({...restriction, message: HERMES_MESSAGE})),
  ],
};

const TEST_FILES = ['*.test.js', '*.test.jsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import', 'i18next'],
  env: {es2022: true},
  globals: {performance: 'readonly'},
  ignorePatterns: ['output/', '!.*.js'],
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.jsx', '.json']}},
    'import/extensions': ['.js', '.jsx'],
    'import/ignore': ['node_modules'],
  },
  rules: {
    'no-undef': 'error',
    'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    'import/named': 'error',
    'import/default': 'error',
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'parent', 'sibling'],
        alphabetize: {order: 'asc', caseInsensitive: true},
      },
    ],
  },
  overrides: [
    {
      files: ['src/**', 'index.js'],
      excludedFiles: [...TEST_FILES, 'dev/**', 'tools/**'],
      rules: {
        ...hermesRules,
        'no-console': 'error',
        'import/no-restricted-paths': [
          'error',
          {basePath: __dirname, zones: importZones},
        ],
        'i18next/no-literal-string': [
          'error',
          {
            mode: 'jsx-only',
            callees: {exclude: ['t', 'render.*', 'includes']},
            'jsx-attributes': {
              include: [
                'aria-label',
                'label',
                'title',
                'message',
                'placeholder',
              ],
            },
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/theme/**', ...TEST_FILES],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\(|white$|black$)/i], TemplateElement[value.raw=/#[0-9a-f]{6}|rgba?\\(/i]',
            message: 'Colors belong in src/theme.',
          },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/platform/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              {
                group: NATIVE_LIBRARIES,
                message: 'Use the adapter on the platform object.',
              },
            ],
          },
        ],
      },
    },
    {
      files: [
        'dev/**',
        'tools/**',
        'tests/**',
        '*.config.js',
        '.*.js',
        ...TEST_FILES,
      ],
      env: {node: true},
    },
    {
      files: ['dev/preview/**', 'tests/browser/**', 'tools/**'],
      env: {browser: true},
    },
    {
      files: ['tests/**', ...TEST_FILES],
      env: {'jest/globals': true},
      rules: {
        'jest/expect-expect': 'error',
        'jest/no-conditional-expect': 'error',
      },
    },
  ],
};
