const ES_MODULE_PACKAGES = ['p-limit', 'yocto-queue', '@shopify/flash-list'];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [untransformedPackages, ...otherIgnorePatterns] = preset.transformIgnorePatterns;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/dist/'],
    testEnvironment: '<rootDir>/test/harness/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/harness/mock-native-modules.ts'],
    transformIgnorePatterns: [
      untransformedPackages.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...otherIgnorePatterns,
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.+)$':
        '<rootDir>/../../node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 120_000 };
