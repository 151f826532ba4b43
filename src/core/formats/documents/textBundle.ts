import attempt from "lodash/attempt";
import * as z from "zod/mini";
import { readInstant } from "@/core/formats/documents/instants";
import { readMarkdownNote } from "@/core/formats/documents/markdownNote";
import { splitPath } from "@/core/formats/documents/names";
import type { FoundNote } from "@/core/formats/documents/types";
import { Refusal } from "@/utils/functions/problem";

const BEAR = "net.shinyfrog.bear";

const infoSchema = z.object({
  [BEAR]: z.object({
    creationDate: z.string(),
    modificationDate: z.string(),
    trashed: z.optional(z.unknown()),
    encrypted: z.optional(z.unknown()),
  }),
});

/**
 * A note as Bear and Ulysses export it: a folder "Title.textbundle" with the
 * text and an `info.json`. It may throw a `Refusal`.
 */
export const readTextBundle = (
  text: string,
  info: string,
  bundle: string,
): FoundNote => {
  const asFile = splitPath(bundle.replace(/\.textbundle$/i, ".md"));
  const note = readMarkdownNote(text, asFile);
  const bear = infoSchema.safeParse(attempt(JSON.parse, info)).data?.[BEAR];
  if (!bear) return note;
  if (bear.encrypted && !bear.trashed)
    throw new Refusal({ code: "noteLocked" });
  return {
    ...note,
    origin: "bear",
    createdAt: readInstant(bear.creationDate),
    updatedAt: readInstant(bear.modificationDate),
    isTrashed: !!bear.trashed,
  };
};
