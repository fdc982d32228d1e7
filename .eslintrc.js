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
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    {
      files: ['*.js'],
      env: { node: true },
      rules: { '@typescript-eslint/no-require-imports': 'off' },
    },
  ],
};
