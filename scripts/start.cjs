const { runTool } = require("./run.cjs");

// A browser keeps data by address, so the port must not change between runs.
const DEFAULT_PORT = "8081";

const args = process.argv.slice(2);
const hasPort = args.some((arg) => /^(--port(=|$)|-p$)/.test(arg));
const port = hasPort ? [] : ["--port", DEFAULT_PORT];

runTool("expo", ["start", "--go", "--web", ...port, ...args], {
  BROWSER: process.env.BROWSER ?? "none",
});
