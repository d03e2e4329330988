// The screens as iOS and Android run them. Everything else is tested by Vitest or Playwright.
module.exports = {
  testTimeout: 180_000,
  maxWorkers: 2,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/screens'],
    setupFiles: ['<rootDir>/test/screens/nativeModules.ts'],
    moduleNameMapper: {
      // As Metro resolves it. The CommonJS build hides its gestures from the worklets plugin.
      '^react-native-gesture-handler/(ReanimatedSwipeable)$':
        'react-native-gesture-handler/src/components/$1',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
    },
  })),
};
