/** Prefixes of the packages that ship untranspiled code, which Jest must transform. */
const TRANSFORMED_PACKAGES = [
  'age-encryption',
  '@noble',
  '@scure',
  'd3-',
  'internmap',
  'lucide-',
  'mobx',
  '@shopify',
  '@tamagui',
  'victory-native',
  'standard-navigation',
  '@?expo',
  '@?react-native',
];

const nativeOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    { displayName: 'domain', roots: ['<rootDir>/src/domain'], testMatch: ['**/*.test.js'] },
    {
      ...nativeOptions,
      displayName: 'unit',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.js'],
      testPathIgnorePatterns: ['/src/domain/', '\\.phone\\.test\\.js$'],
    },
    ...['ios', 'android'].map((platform) => ({
      ...nativeOptions,
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: ['**/*.phone.test.js'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/native-module-mocks.js'],
    })),
  ],
};
