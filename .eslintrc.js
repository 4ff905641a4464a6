const DEVICE_LIBRARIES = [
  '@bam.tech/react-native-image-resizer',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-nitro-image',
  'react-native-share',
  'react-native-vision-camera',
].map(name => ({
  name,
  message: 'Only services/native imports device libraries; call useDevice().',
}));

const ICON_INDEX = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message:
    'Metro does not tree-shake; import lucide-react-native/icons/<name>.',
};

const DEV_MODULES = {
  group: ['**/dev/**'],
  message: 'A release must build with dev/ deleted.',
};

const NATIVE_ADAPTERS = {
  group: ['**/services/native/**'],
  message: 'Only index.js imports the native adapters; call useDevice().',
};

// Node and Chromium have these, so no test would fail.
const MISSING_IN_HERMES = [
  'DisplayNames',
  'ListFormat',
  'PluralRules',
  'RelativeTimeFormat',
  'formatToParts',
  'supportedValuesOf',
].map(property => ({ property, message: 'Hermes does not implement it.' }));

const TEST_FILES = ['*.test.ts', '*.test.tsx'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/android', '/build', '/ios', '/server'],
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: [
        './App.tsx',
        '{components,contexts,hooks,navigation,screens,services,theme,utils}/**/*.{ts,tsx}',
      ],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          {
            paths: [...DEVICE_LIBRARIES, ICON_INDEX],
            patterns: [DEV_MODULES, NATIVE_ADAPTERS],
          },
        ],
        'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "JSXAttribute[name.name='style'] > JSXExpressionContainer > :function",
            message:
              'NativeWind drops a function-valued style prop on the phone; use PressableScale or an active: class.',
          },
        ],
      },
    },
    {
      files: ['./index.js', 'services/native/**/*.{ts,tsx}'],
      excludedFiles: TEST_FILES,
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { paths: [ICON_INDEX], patterns: [DEV_MODULES] },
        ],
      },
    },
  ],
};
