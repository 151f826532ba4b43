const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Raises AsyncStorage's 6 MB cap on Android; 50,000 entries take about 11 MB. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((item) => item.key !== KEY),
      { type: "property", key: KEY, value: String(megabytes) },
    ];
    return gradle;
  });
