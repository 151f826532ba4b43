/** Packages that ship only as ES modules or as untransformed source. */
const UNBUILT = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@gorhom",
  "uuid",
  "@exodus/bytes",
  "htmlparser2",
  "domelementtype",
  "domhandler",
  "domutils",
  "dom-serializer",
  "entities",
  "diff",
  "node-diff3",
  "saxen",
];

const shared = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNBUILT.join("|")}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

const testsIn = (...folders) =>
  folders.map((folder) => `<rootDir>/tests/${folder}/**/*.test.js`);

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  transform: { "\\.mjs$": "babel-jest" },
  resolver: "react-native-reanimated/jest/resolver",
  testMatch: testsIn(
    "app",
    "common",
    "features",
    "core/storage",
    "utils/services",
  ),
  setupFilesAfterEnv: ["<rootDir>/tests/setup.js"],
});

module.exports = {
  passWithNoTests: false,
  // A cold Babel cache is paid for inside the first render.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testEnvironment: "node",
      transform: { "\\.[cm]?[jt]sx?$": "babel-jest" },
      testMatch: testsIn("cli", "core", "utils/functions"),
      testPathIgnorePatterns: ["<rootDir>/tests/core/storage/"],
    },
    phone("ios"),
    phone("android"),
  ],
};
