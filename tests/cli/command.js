import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** The program that is installed as `personal-diary-todo`. */
export const program = execFileSync(
  process.execPath,
  ["--print", 'require("./scripts/bundle.cjs").bundle()'],
  { encoding: "utf8" },
).trim();

const folder = mkdtempSync(join(tmpdir(), "command-"));
afterAll(() => rmSync(folder, { recursive: true }));

/** Runs the command as a process, in a folder that holds `files`. */
export const runCommand = (line, files = {}) => {
  for (const [name, content] of Object.entries(files)) {
    writeFileSync(join(folder, name), content);
  }
  return spawnSync(process.execPath, [program, ...line.split(" ")], {
    cwd: folder,
    encoding: "utf8",
  });
};
