const NETWORK = 'Kempt makes no network calls of its own.';
const HERMES = 'Hermes lacks this, though the browser has it.';

const folders = (...names) => names.flatMap(n => [`**/${n}`, `**/${n}/**`]);
const REACT = ['react', 'react-*', '@react-*/*', 'zustand', 'nativewind'];
const VIEWS = folders('screens', 'navigation', 'hooks');

/** Forbids imports in one layer, on top of those forbidden in all of src/. */
const layer = (files, forbidden) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [
          {name: 'lucide-react-native', message: 'Import icons one by one.'},
          {
            name: 'react-native',
            importNames: ['Alert'],
            message: 'Use confirm from useOverlays.',
          },
          {
            name: 'react-native-iap',
            importNames: [
              'verifyPurchase',
              'verifyPurchaseWithProvider',
              'kitApi',
            ],
            message: NETWORK,
          },
        ],
        patterns: [
          {
            group: [
              ...folders('dev', 'test'),
              '../**/native',
              './native',
              ...forbidden,
            ],
            message: 'A tap goes one way: screen, action, rule, repository.',
          },
        ],
      },
    ],
  },
});

const phoneSyntax = [
  {
    selector:
      "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
    message: 'NativeWind drops a function style on the phone.',
  },
  {
    selector:
      "JSXOpeningElement:not([name.name=/^(View|Text|NativeText|TextInput|Pressable|ScrollView|FlatList|KeyboardAvoidingView|Touchable|Ripple|Card)$/]) > JSXAttribute[name.name='className']",
    message: 'On the phone, className works only on registered components.',
  },
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['android', 'ios', 'out', '!.*.js'],
  rules: {
    // Lists and overlays take functions that draw; those are not components.
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-console': 'error',
        'no-restricted-syntax': ['error', ...phoneSyntax],
        'no-restricted-globals': [
          'error',
          ...[
            'fetch',
            'XMLHttpRequest',
            'WebSocket',
            'EventSource',
            'navigator',
          ].map(name => ({name, message: NETWORK})),
          ...['global', 'globalThis', 'window'].map(name => ({
            name,
            message: 'Name a global directly, so that these rules see it.',
          })),
          ...['structuredClone', 'TextDecoder', 'crypto'].map(name => ({
            name,
            message: HERMES,
          })),
        ],
        'no-restricted-properties': [
          'error',
          {property: 'fetch', message: NETWORK},
          ...[
            'toSorted',
            'groupBy',
            'Segmenter',
            'PluralRules',
            'ListFormat',
            'RelativeTimeFormat',
          ].map(property => ({property, message: HERMES})),
        ],
      },
    },
    layer(['src/**'], []),
    layer(
      ['src/screens/**', 'src/hooks/**', 'src/navigation/**'],
      folders('db'),
    ),
    layer(
      ['src/components/**', 'src/themes/**', 'src/native/**'],
      [...VIEWS, ...folders('store', 'db')],
    ),
    layer(['src/store/**'], [...VIEWS, ...folders('components')]),
    layer(
      ['src/db/**'],
      [...REACT, ...VIEWS, ...folders('components', 'store')],
    ),
    layer(
      ['src/lib/**'],
      [
        ...REACT,
        ...VIEWS,
        ...folders('components', 'store', 'db', 'services'),
        'uuid',
      ],
    ),
    layer(['src/models/**'], [...REACT, '../*']),
    {
      files: ['src/lib/**', 'src/models/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              ":matches(NewExpression[callee.name='Date'], CallExpression[callee.name='dayjs'], CallExpression[callee.object.name=/^(Date|dayjs)$/])[arguments.length=0]",
            message: 'Rules read no clock: today is passed in.',
          },
        ],
      },
    },
    {
      files: ['test/**'],
      env: {jest: true, node: true, es2021: true},
      globals: {setTimeZone: 'readonly'},
    },
    {files: ['dev/**', 'test/browser/**'], env: {browser: true}},
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};
