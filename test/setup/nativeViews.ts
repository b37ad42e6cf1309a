jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Under Jest, react-native-mmkv keeps its data in memory but still imports Nitro.
jest.mock('react-native-nitro-modules', () => ({}));
