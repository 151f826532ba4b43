const { existsSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const {
  ensureToolsAvailable,
  readAndroidManifestAsync,
  writeAndroidManifestAsync,
} = AndroidConfig.Manifest;

const INTERNET = "android.permission.INTERNET";
const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];

const allowNetwork = async (path) => {
  const document = ensureToolsAvailable(await readAndroidManifestAsync(path));
  const declared = document.manifest["uses-permission"] ?? [];
  document.manifest["uses-permission"] = [
    ...declared.filter(({ $ }) => $["android:name"] !== INTERNET),
    { $: { "android:name": INTERNET, "tools:node": "replace" } },
  ];
  await writeAndroidManifestAsync(path, document);
};

/**
 * The main manifest blocks the network. Debug builds load their code from the
 * development server, so their manifests, which outrank it, allow it again.
 */
module.exports = (config) =>
  withDangerousMod(config, [
    "android",
    async (android) => {
      const sources = join(android.modRequest.platformProjectRoot, "app/src");
      const manifests = DEBUG_BUILD_TYPES.map((type) =>
        join(sources, type, "AndroidManifest.xml"),
      );
      await Promise.all(manifests.filter(existsSync).map(allowNetwork));
      return android;
    },
  ]);
