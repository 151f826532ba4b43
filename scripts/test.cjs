const { readdirSync } = require("node:fs");
const { join } = require("node:path");
const { chromiumPath } = require("./chromium.cjs");
const { root } = require("./install.cjs");
const { run, runTool } = require("./run.cjs");

// Listed here, since Node 20 takes no pattern and later versions no folder.
const configTests = readdirSync(join(root, "tests/config"))
  .filter((name) => name.endsWith(".test.cjs"))
  .map((name) => `tests/config/${name}`);

runTool("prettier", ["--check", "."]);
runTool("eslint", ["."]);
runTool("typescript", ["--noEmit"]);
run(process.execPath, ["--test", ...configTests]);
runTool("jest", []);
run(process.execPath, ["scripts/build-web.cjs"]);
runTool("@playwright/test", ["test"], { CHROMIUM_PATH: chromiumPath() });
