const onPhone = (platform, tests) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  roots: ['<rootDir>/test'],
  testMatch: tests.map(name => `<rootDir>/test/${name}`),
  setupFiles: ['<rootDir>/test/support/setUpPhone.ts'],
  resolver: '<rootDir>/test/support/resolver.js',
  // These publish only modules or source, which Node cannot load as they are.
  transformIgnorePatterns: [
    'node_modules/(?!@?react-native|@react-navigation|@notifee|@sayem314|standard-navigation)',
  ],
  clearMocks: true,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    onPhone('ios', ['device/*.test.*', 'journey.test.tsx']),
    onPhone('android', ['device/*.test.*']),
    {
      displayName: 'build',
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/{projects,browser}/*.test.ts'],
    },
  ],
};
