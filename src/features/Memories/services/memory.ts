import { MAX_LENGTH } from "@/utils/constants/limits";
import { checkDay } from "@/utils/functions/dates";
import { isStoredRecord } from "@/utils/functions/records/record";
import type { StoredRecord } from "@/utils/functions/records/types";
import { FIELD_END } from "@/utils/functions/search/fold";
import { parseTags } from "@/utils/functions/tags";
import { checkLength, compareCodeUnits } from "@/utils/functions/text";
import { createDateReader } from "@/utils/functions/textFile/dateCells";
import type { Cells, FileFormat } from "@/utils/functions/textFile/types";

export type Memory = StoredRecord & {
  date: string;
  text: string;
  tags: string[];
  calendarEventId: string | null;
};

/** Each field's limits, for the editor, imports and backups alike. */
export const memoryChecks = {
  date: checkDay,
  text: (text: string) =>
    checkLength("text", text, MAX_LENGTH.memoryText, true),
};

const dateAndText = (cells: Cells) => cells.join(FIELD_END);

export const memoriesFormat: FileFormat<Memory> = {
  rules: {
    name: "memories",
    isRecord: (value): value is Memory =>
      isStoredRecord(value) &&
      typeof value.date === "string" &&
      typeof value.text === "string" &&
      Array.isArray(value.tags),
    compare: (a, b) =>
      compareCodeUnits(b.date, a.date) ||
      compareCodeUnits(b.createdAt, a.createdAt) ||
      compareCodeUnits(a.id, b.id),
    searchText: ({ date, text }) => date + FIELD_END + text,
    tagsOf: ({ tags }) => tags,
  },
  columns: [
    {
      name: "date",
      field: "date",
      aliases: ["day", "when", "fecha"],
      isText: false,
      isRequired: true,
    },
    {
      name: "text",
      field: "text",
      aliases: ["memory", "event", "description", "note", "texto", "recuerdo"],
      isText: true,
      isRequired: true,
    },
  ],
  sameRecord: { exact: [dateAndText], repeated: dateAndText },
  toCells: ({ date, text }) => [date, text],
  createCheck: (lines) => {
    const readDate = createDateReader(lines.map(({ cells }) => cells[0] ?? ""));
    return (cells) => {
      const date = readDate(cells[0] ?? "");
      if ("code" in date) return date;
      cells[0] = date.day;
      return memoryChecks.text(cells[1] ?? "");
    };
  },
  complete: (cells) => cells,
  toFields: ([date = "", text = ""], { current }) => ({
    date,
    text,
    tags: parseTags(text),
    calendarEventId: current?.calendarEventId ?? null,
  }),
};
