const { withGradleProperties } = require('expo/config-plugins');

const { sizeMegabytes } = require('./androidStorageLimit.json');

const PROPERTY_KEY = 'AsyncStorage_db_size_in_MB';

/**
 * Raises AsyncStorage's total size on Android from its default of 6 MB.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = [
      ...gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== PROPERTY_KEY),
      { type: 'property', key: PROPERTY_KEY, value: String(sizeMegabytes) },
    ];
    return gradleConfig;
  });
};
