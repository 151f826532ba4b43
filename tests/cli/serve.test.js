import { spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { get } from "node:http";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { program } from "./command";

const PAGE = "<!doctype html><title>The app</title>";
const host = "127.0.0.1";
let folder, port, server;

const findFreePort = async () => {
  const probe = createServer().listen(0, host);
  await once(probe, "listening");
  const free = probe.address().port;
  await once(probe.close(), "close");
  return free;
};

// The command as it is installed, beside a web build of one page.
beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), "serve-"));
  const command = join(folder, "build/command.cjs");
  cpSync(program, command);
  mkdirSync(join(folder, "dist"));
  writeFileSync(join(folder, "dist/index.html"), PAGE);
  writeFileSync(join(folder, "dist/empty.txt"), "");
  port = await findFreePort();
  server = spawn(process.execPath, [command, "--port", port]);
  await once(server.stdout, "data");
});

afterEach(() => {
  server.kill();
  rmSync(folder, { recursive: true });
});

const request = async (path, headers) => {
  const sent = get({ host, port, path, headers, agent: false });
  const [response] = await once(sent, "response");
  return [response.statusCode, await text(response)];
};

test("whatever a Range header holds, the answer is the whole file", async () => {
  for (const range of ["bytes=9-2", "bytes=-5", "bytes=0-1e99", "=", "1-0"]) {
    expect(await request("/", { range })).toEqual([200, PAGE]);
    expect(await request("/empty.txt", { range })).toEqual([200, ""]);
  }
});

test("a path that names no file of the app is not found", async () => {
  for (const path of [
    "/%",
    "/%00",
    "*",
    "/../build/command.cjs",
    "/index.html/more",
    `/${"a".repeat(5000)}`,
  ]) {
    expect(await request(path)).toEqual([404, ""]);
  }
});

// A socket is the one such file that root cannot open either.
(process.platform === "win32" ? test.skip : test)(
  "a file that cannot be opened fails its own request alone",
  async () => {
    const socket = createServer().listen(join(folder, "dist/broken.js"));
    await once(socket.unref(), "listening");
    await expect(request("/broken.js")).rejects.toThrow("socket hang up");
    socket.close();
    expect(await request("/")).toEqual([200, PAGE]);
  },
);
