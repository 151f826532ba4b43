const {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} = require("node:fs");
const { join } = require("node:path");
const { changedAt, root } = require("./install.cjs");

// Renamed into place, since several commands may be bundling at once.
const writeWhole = (path, content) => {
  writeFileSync(`${path}.${process.pid}`, content, { mode: 0o755 });
  renameSync(`${path}.${process.pid}`, path);
};

/** Bundles the terminal command for Node if its sources changed; gives its path. */
const bundle = () => {
  const output = "build/command.cjs";
  const inputList = join(root, "build/command.inputs.json");
  const isCurrent =
    existsSync(inputList) &&
    JSON.parse(readFileSync(inputList, "utf8")).every(
      (input) => changedAt(input) < changedAt(output),
    );
  if (!isCurrent) {
    const { outputFiles, metafile } = require("esbuild").buildSync({
      absWorkingDir: root,
      entryPoints: ["src/cli/main.ts"],
      banner: { js: "#!/usr/bin/env node" },
      platform: "node",
      bundle: true,
      minify: true,
      // Few files need these, and every run would have to parse them.
      external: ["fflate", "htmlparser2", "entities", "js-yaml", "numfmt"],
      metafile: true,
      write: false,
    });
    const sources = Object.keys(metafile.inputs).filter((input) =>
      input.startsWith("src/"),
    );
    mkdirSync(join(root, "build"), { recursive: true });
    writeWhole(join(root, output), outputFiles[0].text);
    writeWhole(inputList, JSON.stringify([...sources, "package-lock.json"]));
  }
  return join(root, output);
};

module.exports = { bundle };
