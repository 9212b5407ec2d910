const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/**
 * Android caps async-storage at 6 MB, which a teacher's projects could fill.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '512',
    );
    return mod;
  });
