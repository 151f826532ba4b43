import { createServer } from "node:http";
import { join } from "node:path";
import { parseArgs } from "node:util";
import sirv from "sirv";

/** A browser keeps data by address, so the port must not change between runs. */
const DEFAULT_PORT = "8417";
export const SERVE_USAGE = `Usage: personal-diary-todo [--port ${DEFAULT_PORT}]`;

const fail = (message: string): never => {
  process.stderr.write(`${message}\n`);
  process.exit(1);
};

/** Serves the web build to this machine alone. */
export const serve = (args: string[]): void => {
  const { values } = parseArgs({
    args,
    options: { port: { type: "string", default: DEFAULT_PORT } },
  });
  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    fail("--port takes a number from 1 to 65535.");
  }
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
};
