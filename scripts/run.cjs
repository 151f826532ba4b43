const { spawnSync } = require("node:child_process");
const { join } = require("node:path");
const { root } = require("./install.cjs");

const env = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };

/** Runs a program in the project's root; if it fails, so does this script. */
const run = (program, args, extraEnv = {}) => {
  const { status, error } = spawnSync(program, args, {
    cwd: root,
    env: { ...env, ...extraEnv },
    stdio: "inherit",
  });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
};

/** Runs a package's command without a shell, so alike on every system. */
const runTool = (name, args, extraEnv) => {
  const folder = join(root, "node_modules", name);
  const { bin } = require(join(folder, "package.json"));
  const command =
    typeof bin === "string" ? bin : (bin[name] ?? Object.values(bin)[0]);
  run(process.execPath, [join(folder, command), ...args], extraEnv);
};

module.exports = { run, runTool };
