import { createServer } from "node:http";
import { join } from "node:path";
import { parseArgs } from "node:util";
import sirv from "sirv";

/** A browser keeps data by address, so the port must not change between runs. */
const DEFAULT_PORT = "8417";
const USAGE = `Usage: personal-diary-todo [--port ${DEFAULT_PORT}]`;

const fail = (message: string): never => {
  process.stderr.write(`${message}\n`);
  process.exit(1);
};

const readOptions = () => {
  try {
    return parseArgs({
      options: {
        port: { type: "string", default: DEFAULT_PORT },
        help: { type: "boolean", short: "h" },
      },
    }).values;
  } catch (error) {
    return fail(`${(error as Error).message}\n${USAGE}`);
  }
};

const options = readOptions();
const port = Number(options.port);
if (options.help) {
  process.stdout.write(`${USAGE}\n`);
} else if (!Number.isInteger(port) || port < 1 || port > 65_535) {
  fail("--port takes a number from 1 to 65535.");
} else {
  // `dev` looks files up on each request, so an upgrade does not crash it.
  createServer(sirv(join(__dirname, "..", "dist"), { etag: true, dev: true }))
    .on("error", (error: NodeJS.ErrnoException) =>
      fail(
        error.code === "EADDRINUSE"
          ? `Port ${port} is in use. If that is this app, open http://localhost:${port}/. Another --port starts with empty data.`
          : error.message,
      ),
    )
    .listen(port, "127.0.0.1", () =>
      process.stdout.write(
        `Personal Diary Todo is at http://localhost:${port}/\n`,
      ),
    );
}
