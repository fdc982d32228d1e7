// Node's types declare these and Jest has them, but Hermes and React Native do not.
const MISSING_GLOBALS = [
  'Buffer',
  'ReadableStream',
  'TextDecoder',
  'crypto',
  'structuredClone',
];
const MISSING_PROPERTIES = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Intl: [
    'DisplayNames',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Response: ['json'],
  URL: ['canParse'],
};
const MISSING_API_MESSAGE = 'It is not available on the phone.';

module.exports = {
  root: true,
  extends: [
    '@react-native',
    'plugin:@typescript-eslint/recommended',
    'prettier',
  ],
  ignorePatterns: ['build-output', 'server', '*.generated.ts'],
  rules: {
    'react-native/no-raw-text': 'error',
    'react-native/no-color-literals': 'error',
    // Marks a promise that is deliberately not awaited.
    'no-void': ['error', { allowAsStatement: true }],
    'no-restricted-imports': [
      'error',
      {
        name: 'lucide-react-native',
        message: 'Import from lucide-react-native/icons/<name>.',
      },
    ],
    '@typescript-eslint/naming-convention': [
      'error',
      { selector: 'typeLike', format: ['PascalCase'] },
    ],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['**/tests/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({
            name,
            message: MISSING_API_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...Object.entries(MISSING_PROPERTIES).flatMap(
            ([object, properties]) =>
              properties.map(property => ({
                object,
                property,
                message: MISSING_API_MESSAGE,
              })),
          ),
          { property: 'throwIfAborted', message: MISSING_API_MESSAGE },
        ],
      },
    },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.js'],
      env: { node: true },
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
  ],
};
