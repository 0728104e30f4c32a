const expoPreset = require('jest-expo/jest-preset');

// Published as ES modules only, or with untranspiled JSX.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

const sharedOptions = {
  moduleNameMapper: {
    // The source, unlike the published build, goes through the worklets Babel plugin.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
  },
  testEnvironment: '<rootDir>/tests/support/timeZoneEnvironment.js',
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.tsx'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setup.ts',
      '<rootDir>/tests/support/setupScreens.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/{src,dev,modules,tests}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
