const { version } = require("./package.json");

const APP_ID = "app.personaldiarytodo";
const VIOLET = "#7c3aed";

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Personal Diary Todo",
  slug: "personal-diary-todo",
  version,
  userInterfaceStyle: "automatic",
  icon: "./src/assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { RCTAsyncStorageExcludeFromBackup: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      monochromeImage: "./src/assets/adaptive-icon.png",
      backgroundColor: VIOLET,
    },
    // The default uploads the app's data to Google Drive.
    allowBackup: false,
    // Without it, Android 12 and later may deliver a reminder an hour late.
    permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
    blockedPermissions: [
      // Given back to debug builds by withDebugNetwork.
      "android.permission.INTERNET",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
    ],
  },
  web: {
    output: "single",
    favicon: "./src/assets/favicon.png",
    themeColor: VIOLET,
  },
  plugins: [
    [
      "expo-splash-screen",
      {
        image: "./src/assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: VIOLET,
        dark: {
          image: "./src/assets/splash-icon.png",
          backgroundColor: "#0f172a",
        },
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./src/assets/notification-icon.png",
        color: VIOLET,
        enableRemoteNotifications: false,
      },
    ],
    [
      "expo-calendar",
      {
        calendarPermission:
          "Personal Diary Todo adds the items you choose to your calendar and keeps them up to date.",
        remindersPermission: false,
      },
    ],
    [
      "expo-localization",
      { supportedLocales: ["en", "es"], supportsRTL: false },
    ],
    ["./plugins/withStorageSize", { megabytes: 512 }],
    "./plugins/withDebugNetwork",
  ],
};
