import sumBy from "lodash/sumBy";
import { fromXmlText } from "@/core/formats/workbook/escapes";
import { createXmlReader, type XmlListener } from "@/core/formats/workbook/xml";
import {
  checkInflatedSize,
  streamEntry,
  type ZipEntry,
} from "@/core/formats/zip/readZip";
import { Refusal } from "@/utils/functions/problem";
import type { Work } from "@/utils/functions/work";

/** `type` is the last word of the relationship's type, such as "styles". */
export type Link = { id: string; type: string; path: string };

export type Parts = ReturnType<typeof openParts>;

const resolvePath = (folder: string, target: string): string => {
  const steps: string[] = [];
  for (const step of (target[0] === "/" ? target : folder + target).split(
    "/",
  )) {
    if (step === "..") steps.pop();
    else if (step !== "" && step !== ".") steps.push(step);
  }
  return steps.join("/");
};

/** The XML files in a workbook's zip. Each function may throw a `Refusal`. */
export const openParts = (bytes: Uint8Array, listed: readonly ZipEntry[]) => {
  const entries = new Map(
    listed.map((entry) => [entry.name.toLowerCase(), entry]),
  );
  const has = (path: string) => entries.has(path.toLowerCase());
  const entryAt = (path: string): ZipEntry => {
    const entry = entries.get(path.toLowerCase());
    if (entry) return entry;
    throw new Refusal({ code: "zipDamaged" }, { cause: `No part ${path}` });
  };
  let bytesRead = 0;
  let bytesExpected = Infinity;

  /** Names the parts that count towards the size limit and the progress. */
  const planToRead = (paths: readonly string[]) => {
    bytesRead = 0;
    bytesExpected = sumBy(paths.map(entryAt), ({ size, packed }) =>
      Math.max(size, packed.size),
    );
    checkInflatedSize(bytesExpected);
  };

  function* parse(
    path: string,
    listener: XmlListener,
    isEnough = () => false,
  ): Work<void> {
    const reader = createXmlReader(listener);
    const steps = streamEntry(bytes, entryAt(path), (piece) => {
      bytesRead += piece.length;
      reader.write(piece);
    });
    try {
      while (!steps.next().done) {
        yield Math.min(1, bytesRead / bytesExpected);
        if (isEnough()) return;
      }
      reader.end();
    } catch (cause) {
      if (cause instanceof Refusal) throw cause;
      throw new Refusal({ code: "zipDamaged" }, { cause });
    }
  }

  /** The parts that a part links to. The zip itself has the path "". */
  function* linksOf(path: string): Work<Link[]> {
    const folder = path.slice(0, path.lastIndexOf("/") + 1);
    const list = `${folder}_rels/${path.slice(folder.length)}.rels`;
    const links: Link[] = [];
    if (!has(list)) return links;
    yield* parse(list, {
      open: (name, attributes) => {
        if (name !== "Relationship") return;
        const { Id = "", Type = "", Target = "" } = attributes();
        links.push({
          id: Id,
          type: Type.slice(Type.lastIndexOf("/") + 1),
          path: resolvePath(folder, fromXmlText(Target)),
        });
      },
    });
    return links;
  }

  return { has, planToRead, parse, linksOf };
};
