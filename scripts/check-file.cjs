const { bundle } = require("./bundle.cjs");

const program = bundle("checkFile");
// npm runs scripts in the project's root; paths are from where it was called.
if (process.env.npm_lifecycle_event === "check-file") {
  process.chdir(process.env.INIT_CWD ?? ".");
}
require(program);
