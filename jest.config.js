const ESM_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@noble',
  '@peculiar',
  '@exodus',
  '@dnsquery',
  '@leichtgewicht',
  'utf8-codec',
  'asn1js',
  'uuid',
  'yaml',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
  transformIgnorePatterns: [`node_modules/(?!${ESM_PACKAGES.join('|')})`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
      transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
      setupFiles: ['./test/setup/propertyTests.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'native',
      testMatch: ['<rootDir>/test/native/**/*.test.{ts,tsx}'],
      preset: '@react-native/jest-preset',
      transform: { '\\.mjs$': 'babel-jest' },
      haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '@shopify/flash-list/jestSetup',
        './test/setup/nativeViews.ts',
      ],
      fakeTimers: { enableGlobally: true },
    },
  ],
};
