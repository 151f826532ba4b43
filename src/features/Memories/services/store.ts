import { saveRecord } from "@/common/services/section/actions";
import { eventIdFor } from "@/common/services/section/calendarTraces";
import { createSection } from "@/common/services/section/createSection";
import { memoriesDefinition } from "@/core/sections/memoriesDefinition";
import type { Memory } from "@/core/sections/memory";
import { abridge, cleanAndTrim, firstLine } from "@/utils/functions/text";
import type { CalendarEvent } from "@/utils/services/calendar/types";

export type MemoryForm = { date: string; text: string; isInCalendar: boolean };

export const memories = createSection(memoriesDefinition);

export const saveMemory = (form: MemoryForm, opened: Memory | undefined) => {
  const cells = [form.date, form.text].map(cleanAndTrim);
  return saveRecord(memories, opened, (target) => ({
    fields: {
      ...memoriesDefinition.toFields(cells, target),
      calendarEventId: eventIdFor(form.isInCalendar, target.current),
    },
  }));
};

export const memoryEvent = ({ date, text }: Memory): CalendarEvent => ({
  title: abridge(firstLine(text), 100),
  notes: text,
  when: { day: date },
});
