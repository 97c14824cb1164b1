const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

// AsyncStorage's Android database rejects writes above 6 MB by default.
const DATABASE_SIZE_MB = '256';

module.exports = function withAsyncStorageCapacity(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      DATABASE_SIZE_MB,
    );
    return gradleConfig;
  });
};
