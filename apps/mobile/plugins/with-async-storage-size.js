const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

// Android's default of 6 MB is less than one catalog. An update of the largest cached catalog holds
// two copies of about 50 MB, beside the closets' items. This is a limit; nothing is reserved.
const DATABASE_SIZE_MB = 512;

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      String(DATABASE_SIZE_MB),
    ),
  }));
};
