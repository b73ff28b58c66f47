const resolveModule = require('@react-native/jest-preset/jest/resolver');

// Selects the Node builds of Firebase (except Auth) and of the Admin SDK's dependencies, and the
// JavaScript build of react-native-worklets.
module.exports = (request, options) => {
  if (/^(firebase\/|@firebase\/(?!auth$)|(uuid|jose)$)/.test(request)) {
    return resolveModule(request, { ...options, conditions: ['node', 'require', 'default'] });
  }
  if (`${options.basedir}/${request}`.includes('react-native-worklets')) {
    const extensions = options.extensions?.filter((extension) => !extension.includes('native'));
    return resolveModule(request, { ...options, extensions });
  }
  return resolveModule(request, options);
};
