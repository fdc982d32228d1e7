const TEST_FILES = '\\.test\\.tsx?$|/tests/';
const NATIVE_ONLY_PACKAGES = [
  '@dr\\.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/(datetimepicker|netinfo)',
  '@react-native-documents/picker',
  'react-native-(background-fetch|get-random-values|image-picker|keychain|localize|permissions|share|webview)',
];

const rules = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'shared-imports-no-feature-or-app',
    from: { path: '^src/shared/', pathNot: TEST_FILES },
    to: { path: '^src/(features|app)/' },
  },
  {
    name: 'feature-imports-no-app',
    from: { path: '^src/features/', pathNot: TEST_FILES },
    to: { path: '^src/app/' },
  },
  {
    name: 'feature-imports-no-other-feature',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'app-imports-only-feature-index',
    from: { path: '^src/app/' },
    to: {
      path: '^src/features/',
      pathNot: '^src/features/[^/]+/index\\.tsx?$',
    },
  },
  {
    name: 'release-code-imports-no-dev-code',
    from: { path: '^(src/|index\\.js$)', pathNot: TEST_FILES },
    to: { path: `^(dev|e2e|test-support)/|^src/.*(${TEST_FILES})` },
  },
  {
    name: 'native-only-libraries-stay-in-device',
    from: { path: '^src/', pathNot: '^src/shared/infrastructure/device/' },
    to: { path: `node_modules/(${NATIVE_ONLY_PACKAGES.join('|')})/` },
  },
  {
    name: 'device-adapters-are-handed-in',
    from: { path: '^src/', pathNot: '^src/shared/infrastructure/device/' },
    to: { path: '^src/shared/infrastructure/device/' },
  },
];

module.exports = {
  forbidden: rules.map(rule => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
