/* eslint-env jest */
require('react-native-reanimated').setUpTests();

// SafeAreaProvider renders no children until it receives insets from native code.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// NativeWind skips component registration when NODE_ENV is "test", which leaves className inert.
require('react-native-css-interop/dist/runtime/components');
require('react-native-css-interop/dist/runtime/native/styles').injectData(
  require('../../node_modules/.cache/nativewind-styles.js'),
);
