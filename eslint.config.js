const { readdirSync } = require("node:fs");
const { join } = require("node:path");
const expo = require("eslint-config-expo/flat");
const prettier = require("eslint-config-prettier/flat");
const reactNative = require("eslint-plugin-react-native");
const { defineConfig, globalIgnores } = require("eslint/config");

const globalsNamed = (names) =>
  Object.fromEntries(names.split(" ").map((name) => [name, "readonly"]));
const NODE_GLOBALS = globalsNamed("__dirname __filename Buffer process");
const JEST_GLOBALS = globalsNamed(
  "afterAll afterEach beforeAll beforeEach describe expect it jest test",
);

// The app does not use the React Compiler, which the other hook rules serve.
const HOOK_RULES = [
  "react-hooks/rules-of-hooks",
  "react-hooks/exhaustive-deps",
];
const hookRules = Object.fromEntries(
  expo
    .flatMap(({ rules = {} }) => Object.keys(rules))
    .filter((rule) => rule.startsWith("react-hooks/"))
    .map((rule) => [rule, HOOK_RULES.includes(rule) ? "error" : "off"]),
);

const mayImportOnly = (folder, allowed) => ({
  target: `./src/${folder}`,
  from: "./src",
  except: [...new Set([folder, "assets", ...allowed])].map(
    (name) => `./${name}`,
  ),
  message:
    "Imports run app → features → common → context → core → utils. Features may use Transfer; only Settings and Backup may use the others.",
});

/** Each may import those that follow it. */
const LAYERS = ["app", "features", "common", "context", "core", "utils"];
const below = (layer) => LAYERS.slice(LAYERS.indexOf(layer) + 1);
const features = readdirSync(join(__dirname, "src/features"));
const zones = [
  ...LAYERS.map((layer) => mayImportOnly(layer, below(layer))),
  ...features
    .filter((name) => name !== "Settings" && name !== "Backup")
    .map((name) =>
      mayImportOnly(`features/${name}`, [
        ...below("features"),
        "features/Transfer",
      ]),
    ),
  mayImportOnly("cli", below("context")),
];

/** What would tie the engine to a screen or a device. */
const NOT_IN_CORE = [
  "^(react|zustand|expo|@react|@expo)",
  "^@/utils/services/(?!(logger|pacing|storage/types)$)",
];

module.exports = defineConfig([
  globalIgnores(["dist", "build", ".expo", "android", "ios", "test-results"]),
  expo,
  prettier,
  {
    plugins: { "react-native": reactNative },
    rules: {
      ...hookRules,
      // TypeScript checks this, and follows re-exports that the rule misses.
      "import/namespace": "off",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones }],
      "react-native/no-inline-styles": "error",
      "react-native/no-unused-styles": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-explicit-any": "error" },
  },
  {
    files: ["src/{core,cli}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: NOT_IN_CORE.map((regex) => ({ regex })) },
      ],
    },
  },
  { files: ["src/**/*.tsx"], rules: { "react/jsx-no-literals": "error" } },
  {
    files: ["*.{js,cjs,mjs}", "{bench,plugins,scripts,tests}/**"],
    languageOptions: { globals: NODE_GLOBALS },
  },
  { files: ["tests/**"], languageOptions: { globals: JEST_GLOBALS } },
  {
    files: ["tests/**", "bench/**"],
    rules: {
      "import/no-named-as-default-member": "off",
      "no-redeclare": ["error", { builtinGlobals: false }],
    },
  },
  // A Playwright fixture's `use` is not React's.
  { files: ["tests/e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } },
]);
