import { createServer, type RequestListener } from "node:http";
import { join } from "node:path";
import { parseArgs } from "node:util";
import sirv from "sirv";

/** A browser keeps data by address, so the port must not change between runs. */
const DEFAULT_PORT = "8417";

const fail = (message: string): never => {
  process.stderr.write(`${message}\n`);
  process.exit(1);
};

/** Answers with the files of `folder`. A request that fails ends only itself. */
const sendFilesOf = (folder: string): RequestListener => {
  // `dev` looks files up on each request, so an upgrade does not crash it.
  const send = sirv(folder, { etag: true, dev: true });
  return (request, response) => {
    const giveUp = (error: unknown) => {
      process.stderr.write(`${String(error)}\n`);
      response.destroy();
    };
    // sirv takes a range unchecked, and no file of the app needs one.
    delete request.headers.range;
    // Nor does it watch the file that it sends, or close it for a client that left.
    response.on("pipe", (file) => {
      file.on("error", giveUp);
      response.on("close", () => file.destroy());
    });
    try {
      send(request, response);
    } catch (error) {
      giveUp(error);
    }
  };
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
  createServer(sendFilesOf(join(__dirname, "..", "dist")))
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
