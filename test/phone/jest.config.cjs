const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?(react-na|expo|noble|shopify|maplibre|standard-navigation))',
  ],
  // Its build for Node, so that the app reaches the real server.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', './native-code.ts'],
});

module.exports = {
  projects: [project('android'), project('ios')],
  testTimeout: 120_000,
  forceExit: true,
};
