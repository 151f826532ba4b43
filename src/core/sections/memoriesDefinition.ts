import { parseTags } from "@/core/records/tags";
import { FIELD_END } from "@/core/search/fold";
import { createDateReader } from "@/core/sections/dateCells";
import {
  isMemory,
  type Memory,
  memoryChecks,
  memorySchema,
} from "@/core/sections/memory";
import type { SectionDefinition } from "@/core/sections/types";
import { compareCodeUnits } from "@/utils/functions/text";

export const memoriesDefinition: SectionDefinition<Memory> = {
  name: "memories",
  schema: memorySchema,
  isRecord: isMemory,
  compare: (a, b) =>
    compareCodeUnits(b.date, a.date) ||
    compareCodeUnits(b.createdAt, a.createdAt) ||
    compareCodeUnits(a.id, b.id),
  searchText: ({ date, text }) => date + FIELD_END + text,
  tagsOf: ({ tags }) => tags,
  fileKinds: ["text"],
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
      isTelling: true,
      isRequired: true,
    },
  ],
  nameColumn: 0,
  sameRecord: { certain: [[0, 1]] },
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
  toFields: ([date = "", text = ""], { current }) => ({
    date,
    text,
    tags: parseTags(text),
    calendarEventId: current?.calendarEventId ?? null,
  }),
};
