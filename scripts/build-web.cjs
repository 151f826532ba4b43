const { bundle } = require("./bundle.cjs");
const { runTool } = require("./run.cjs");

runTool("expo", ["export", "--platform", "web", "--output-dir", "dist"]);
bundle();
