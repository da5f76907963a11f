const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');

/** Outside React Native's own family, takes the build for Node, which needs no compiling. */
module.exports = (name, options) =>
  resolveForReactNative(
    name,
    /react-native|@react-navigation/.test(name)
      ? options
      : {...options, conditions: ['require', 'default']},
  );
