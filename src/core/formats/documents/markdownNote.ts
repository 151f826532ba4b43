import {
  type FrontMatter,
  isUuid,
  splitFrontMatter,
} from "@/core/formats/documents/frontMatter";
import { readInstant } from "@/core/formats/documents/instants";
import {
  isSameName,
  splitPath,
  toNoteName,
  withoutNotionId,
} from "@/core/formats/documents/names";
import type { FoundNote, NoteFile } from "@/core/formats/documents/types";
import { noteChecks } from "@/core/sections/note";
import { recordId } from "@/core/sections/schemaParts";
import { withoutExtension } from "@/utils/functions/fileNames";
import { cleanAndTrim, withLineFeeds } from "@/utils/functions/text";

const CREATED = ["created", "created_at", "date created", "date"];
const UPDATED = ["updated", "updated_at", "modified", "date modified"];
const FULL_INSTANT = /T\d\d:\d\d:\d\d(\.\d+)?Z$/;
const PLACEHOLDER_NAME = /^(untitled|sin título)( \(?\d+\)?)?$/i;
const HEADING = /^# (.+)/;

const asText = (value: unknown) =>
  typeof value === "string" ? value : undefined;

const asInstant = (value: unknown) => readInstant(asText(value) ?? "");

const asList = (value: unknown) => {
  const items = [value].flat();
  return items.every((item) => typeof item === "string") ? items : undefined;
};

const asTags = (value: unknown) => asText(value)?.split(",") ?? asList(value);

/** The fields that mean something here, in any letter case, and the others' names. */
const readFields = (fields: FrontMatter) => {
  const unread = new Map<string, string>();
  fields.forEach((_, key) => {
    const name = asText(key) ?? "?";
    unread.set(name.toLowerCase(), name);
  });
  const take = <Value>(
    names: readonly string[],
    read: (value: unknown) => Value | undefined,
  ) => {
    let first: Value | undefined;
    names.forEach((name) => {
      const written = unread.get(name);
      const value =
        written === undefined ? undefined : read(fields.get(written));
      if (value !== undefined) unread.delete(name);
      first ??= value;
    });
    return first;
  };
  const hasOurDate = FULL_INSTANT.test(asText(fields.get("created")) ?? "");
  // Other tools give their pages ids such as "intro", which strangers share.
  const asId = (value: unknown) => {
    const id = asText(value) ?? "";
    const canBeOurs =
      isUuid(id) || (hasOurDate && recordId.safeParse(id).success);
    return canBeOurs ? id : undefined;
  };
  return {
    hasOurDate,
    id: take(["id"], asId),
    createdAt: take(CREATED, asInstant),
    updatedAt: take(UPDATED, asInstant),
    title: take(["title"], asText),
    categories: take(["category"], asList) ?? [],
    tags: take(["tags"], asTags) ?? [],
    exportedAs: take(["exported_as"], asText),
    unknownFields: [...unread.values()],
  };
};

/** The title of a file that this app wrote under a name that was not the title. */
const titleOfExported = (name: string, exported: string, title = exported) =>
  isSameName(name, exported) || name === toNoteName(title, "") ? title : name;

/** The title of a stranger's file whose front matter gives none. */
const titleByName = (name: string, body: string): string => {
  const title = withoutNotionId(name);
  if (PLACEHOLDER_NAME.test(title) && !body.trim()) return "";
  // Notion cuts names short, and has the whole title in the first line.
  const heading = title === name ? undefined : HEADING.exec(body)?.[1];
  return heading && !noteChecks.title(heading) ? heading : title;
};

/** A Markdown or text file as one note. It may throw a `Refusal`. */
export const readMarkdownNote = (
  text: string,
  { folder, name: fileName }: Pick<NoteFile, "folder" | "name">,
): FoundNote => {
  const { fields, body } = splitFrontMatter(withLineFeeds(text));
  const given = readFields(fields);
  const { id, title, exportedAs } = given;
  const name = cleanAndTrim(withoutExtension(fileName));
  const category = given.categories[0] ?? "";
  const exported = exportedAs === undefined ? undefined : splitPath(exportedAs);
  const isMoved = !!exported && exported.folder !== splitPath(folder).name;

  const chooseTitle = () => {
    if (exported) {
      const exportedName = withoutExtension(exported.name);
      return titleOfExported(name || exportedName, exportedName, title);
    }
    if (id) return title ?? name;
    return title || (title === "" && !body ? "" : titleByName(name, body));
  };
  const foreignOrigin = withoutNotionId(name) === name ? "files" : "notion";
  return {
    origin: id && given.hasOurDate ? "own" : foreignOrigin,
    id,
    title: chooseTitle(),
    body,
    category,
    folder: category && !isMoved ? undefined : folder,
    namesItsFolder: !!exported && !isMoved && category !== "",
    tags: given.categories.slice(1).concat(given.tags),
    createdAt: given.createdAt,
    updatedAt: given.updatedAt,
    unknownFields: given.unknownFields,
  };
};
