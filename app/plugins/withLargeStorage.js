const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** AsyncStorage holds 6 MB on Android unless told otherwise: too little for a state's bundles. */
module.exports = function withLargeStorage(config) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      "512",
    );
    return gradle;
  });
};
