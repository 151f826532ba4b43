import { saveRecord } from "@/common/services/section/actions";
import { syncCalendarEvent } from "@/common/services/section/calendarLink";
import { createSection } from "@/common/services/section/createSection";
import { memoriesDefinition } from "@/core/sections/memoriesDefinition";
import type { Memory } from "@/core/sections/memory";
import { abridge, cleanAndTrim, firstLine } from "@/utils/functions/text";

export type MemoryForm = { date: string; text: string; isInCalendar: boolean };

export const memories = createSection(memoriesDefinition);

export const saveMemory = async (
  form: MemoryForm,
  opened: Memory | undefined,
) => {
  const cells = [form.date, form.text].map(cleanAndTrim);
  const memory = await saveRecord(memories, opened, (target) => ({
    fields: memoriesDefinition.toFields(cells, target),
  }));
  if (!memory) return undefined;
  const event = {
    title: abridge(firstLine(memory.text), 100),
    notes: memory.text,
    when: { day: memory.date },
  };
  await syncCalendarEvent(
    memories,
    memory,
    form.isInCalendar ? event : undefined,
  );
  return memory;
};
