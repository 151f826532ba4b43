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
  resolver: "react-native-reanimated/jest/resolver",
  testMatch: testsIn("app", "utils/services"),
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
      testMatch: testsIn("utils/functions", "features"),
    },
    phone("ios"),
    phone("android"),
  ],
};
