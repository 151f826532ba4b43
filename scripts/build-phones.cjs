const { runTool } = require("./run.cjs");

// The Hermes compiler is not published for Linux on Arm.
const hasCompiler = process.platform !== "linux" || process.arch === "x64";

runTool("expo", [
  "export",
  ...["--platform", "android", "--platform", "ios"],
  // A folder of its own, since the export empties it first.
  ...["--output-dir", "build/phones"],
  ...(hasCompiler ? [] : ["--no-bytecode"]),
]);
