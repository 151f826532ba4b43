const { bundle } = require("./bundle.cjs");

const program = bundle();
// npm runs scripts in the project's root; paths are from where it was called.
if (process.env.npm_lifecycle_event === "check-file") {
  process.chdir(process.env.INIT_CWD ?? ".");
}
process.argv.splice(2, 0, "check-file");
require(program);
