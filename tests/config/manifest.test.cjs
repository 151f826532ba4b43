const assert = require("node:assert/strict");
const { execFileSync } = require("node:child_process");
const { join } = require("node:path");
const { test } = require("node:test");

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      cwd: join(__dirname, "../.."),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

/** The main manifest is the one that a release build uses. */
const permissionsThatAre = (state) =>
  manifest["uses-permission"]
    .filter(
      ({ $ }) => ($["tools:node"] === "remove" ? "blocked" : "asked") === state,
    )
    .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
    .sort();

test("an Android release blocks the network, overlays and shared storage", () => {
  assert.deepEqual(permissionsThatAre("blocked"), [
    "INTERNET",
    "READ_EXTERNAL_STORAGE",
    "SYSTEM_ALERT_WINDOW",
    "WRITE_EXTERNAL_STORAGE",
  ]);
});

test("the app's manifest asks only for what reminders and the calendar need", () => {
  assert.deepEqual(permissionsThatAre("asked"), [
    "READ_CALENDAR",
    "SCHEDULE_EXACT_ALARM",
    "VIBRATE",
    "WRITE_CALENDAR",
  ]);
});

test("neither system backs the data up to its cloud", () => {
  assert.equal(manifest.application[0].$["android:allowBackup"], "false");
  assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, true);
});

test("iOS has no push entitlement and no access to Reminders", () => {
  assert.equal(ios.entitlements["aps-environment"], undefined);
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.startsWith("NSReminders")),
    [],
  );
});

test("Android's database may grow to 512 MB", () => {
  const sizes = android.gradleProperties
    .filter(({ key }) => key === "AsyncStorage_db_size_in_MB")
    .map(({ value }) => value);
  assert.deepEqual(sizes, ["512"]);
});
