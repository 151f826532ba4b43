import {
  memoriesFormat,
  type Memory,
} from "@/features/Memories/services/memory";
import { abridge, cleanAndTrim, firstLine } from "@/utils/functions/text";
import { saveRecord } from "@/utils/services/section/actions";
import { syncCalendarEvent } from "@/utils/services/section/calendarLink";
import { createSection } from "@/utils/services/section/createSection";

export type MemoryForm = { date: string; text: string; isInCalendar: boolean };

export const memories = createSection(memoriesFormat);

export const saveMemory = async (
  form: MemoryForm,
  opened: Memory | undefined,
) => {
  const cells = [form.date, form.text].map(cleanAndTrim);
  const memory = await saveRecord(memories, opened, (target) => ({
    fields: memoriesFormat.toFields(cells, target),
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
