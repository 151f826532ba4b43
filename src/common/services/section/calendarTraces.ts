import isEqual from "lodash/isEqual";
import type { StoredRecord } from "@/core/records/types";
import { each, type Work } from "@/utils/functions/work";
import type { CalendarEvent, Trace } from "@/utils/services/calendar/types";

export type Linkable = StoredRecord & {
  calendarEventId: string | null;
  status?: string;
};

/** Stands for the id of an event that is still to be made. */
const UNMADE = "unmade";

/** The `calendarEventId` that an editor's toggle gives a record. */
export const eventIdFor = (
  isInCalendar: boolean,
  current: Linkable | undefined,
): string | null => (isInCalendar ? current?.calendarEventId || UNMADE : null);

export const isTrace = (value: unknown): value is Trace => {
  const trace = value as Partial<Trace> | null;
  return typeof trace?.recordId === "string" && !!trace.eventId && !!trace.when;
};

export const traceOf = (record: Linkable, { when }: CalendarEvent): Trace => ({
  recordId: record.id,
  eventId: record.calendarEventId ?? UNMADE,
  when,
});

/** Ticking a to-do is no edit, so it does not bring back a deleted event. */
const isEdit = (old: Linkable, record: Linkable) =>
  old.updatedAt !== record.updatedAt && old.status === record.status;

/**
 * The traces of every event that a change of the records has put out of date.
 * A record in `settled` is passed over once: Undo may bring it back later.
 */
export function* findTraces<Item extends Linkable>(
  before: readonly Item[],
  after: readonly Item[],
  eventOf: (record: Item) => CalendarEvent,
  settled: WeakSet<Item>,
): Work<Trace[]> {
  const traces: Trace[] = [];
  const addTrace = (record: Item) =>
    traces.push(traceOf(record, eventOf(record)));
  const outdated = new Map<string, Item>();
  yield* each(
    before,
    (old) => old.calendarEventId && outdated.set(old.id, old),
  );
  yield* each(after, (record) => {
    if (!record.calendarEventId) return;
    const old = outdated.get(record.id);
    if (old === record || settled.delete(record)) outdated.delete(record.id);
    else if (old?.calendarEventId !== record.calendarEventId) addTrace(record);
    else if (!isEdit(old, record) && isEqual(eventOf(old), eventOf(record)))
      outdated.delete(record.id);
  });
  yield* each([...outdated.values()], addTrace);
  return traces;
}
