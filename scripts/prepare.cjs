// npm runs this on `npm pack` and on an install from a git address, which both
// need the built app, and on every install in a checkout, which does not.
const { execFileSync } = require("node:child_process");
const { realpathSync } = require("node:fs");
const { join } = require("node:path");

const command = process.env.npm_command;
const project = process.env.npm_config_local_prefix;
const isPacking = command === "pack" || command === "publish";
const isOwnProject =
  realpathSync(project ?? ".") === realpathSync(join(__dirname, ".."));

// Options of the outer npm that would misdirect the build's own `npm ci`.
const OUTER_OPTION = /^npm_config_(global|location|prefix|dry_run)$/i;

if (isPacking || !isOwnProject) {
  execFileSync(process.execPath, [join(__dirname, "build-web.cjs")], {
    env: Object.fromEntries(
      Object.entries(process.env).filter(([name]) => !OUTER_OPTION.test(name)),
    ),
    // Standard output is where `npm pack` names its file.
    stdio: ["ignore", process.stderr, process.stderr],
  });
}
