import type { Section } from "@/common/services/section/createSection";
import { changeSettings } from "@/common/services/settings";
import type { StoredRecord } from "@/core/records/types";
import { calendar } from "@/utils/services/calendar/calendar";
import type { CalendarEvent } from "@/utils/services/calendar/types";
import { explainError, showToast } from "@/utils/services/feedback";
import { logAs } from "@/utils/services/logger";
import { t } from "@/utils/translates/i18n";

type Linkable = StoredRecord & { calendarEventId: string | null };

const report = (error: unknown) =>
  showToast({
    message: t("calendar.failed"),
    detail: explainError(error, "calendarFailed"),
  });

/** Resolves to whether the app may use the device calendar. */
export const requestCalendarAccess = async (): Promise<boolean> => {
  const isGranted = !!(await calendar
    ?.requestAccess()
    .catch(logAs("ask for the calendar")));
  const calendarPermission = isGranted ? "granted" : "denied";
  await changeSettings({ calendarPermission }).catch(logAs("save settings"));
  return isGranted;
};

/**
 * Gives a saved record its calendar event, or with no `event` takes it away.
 * A calendar error is reported, and never undoes the save.
 */
export const syncCalendarEvent = async <Item extends Linkable>(
  section: Section<Item>,
  { id, calendarEventId: oldId }: Item,
  event: Omit<CalendarEvent, "recordId"> | undefined,
): Promise<void> => {
  if (!calendar) return;
  try {
    let calendarEventId: string | null = null;
    if (event)
      calendarEventId = await calendar.put(oldId, { ...event, recordId: id });
    else if (oldId !== null) await calendar.remove(oldId, id);
    if (calendarEventId === oldId) return;
    await section.change((records) => ({
      updated: records
        .filter((record) => record.id === id)
        .map((record) => ({ ...record, calendarEventId })),
    }));
  } catch (error) {
    report(error);
  }
};

/** Removes a record's event when the record goes, by delete, import or restore. */
export const removeEventsWithRecords = <Item extends Linkable>(
  section: Section<Item>,
): (() => void) =>
  section.useStore.subscribe(({ records, status }, before) => {
    const linked = before.records.filter((record) => record.calendarEventId);
    if (linked.length === 0 || status !== "ready") return;
    const ids = new Set(records.map(({ id }) => id));
    for (const { id, calendarEventId } of linked) {
      if (ids.has(id) || calendarEventId === null) continue;
      calendar?.remove(calendarEventId, id).catch(report);
    }
  });
