const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** A cap, not an allocation. A restore holds the old and the new library at the same time. */
const MAX_DATABASE_MEGABYTES = '2048';

/**
 * Raises AsyncStorage's 6 MB database cap on Android.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (expoConfig) =>
  withGradleProperties(expoConfig, (config) => {
    config.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      config.modResults,
      'AsyncStorage_db_size_in_MB',
      MAX_DATABASE_MEGABYTES,
    );
    return config;
  });
