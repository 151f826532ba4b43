import chunk from "lodash/chunk";
import groupBy from "lodash/groupBy";
import uniqBy from "lodash/uniqBy";
import { requestCalendarAccess } from "@/common/services/calendarAccess";
import { database } from "@/common/services/database";
import {
  findTraces,
  isTrace,
  type Linkable,
  traceOf,
} from "@/common/services/section/calendarTraces";
import type { Section } from "@/common/services/section/createSection";
import { Refusal } from "@/utils/functions/problem";
import { createQueue } from "@/utils/functions/serial";
import { calendar } from "@/utils/services/calendar/calendar";
import type { CalendarEvent, Trace } from "@/utils/services/calendar/types";
import { explainError, showToast } from "@/utils/services/feedback";
import { logAs, logError } from "@/utils/services/logger";
import { runPaced } from "@/utils/services/pacing";
import { t } from "@/utils/translates/i18n";

/** How many records' event ids are saved in one write. */
const BATCH_SIZE = 500;

const report = (error: unknown) =>
  showToast({
    message: t("calendar.failed"),
    detail: explainError(error, "calendarFailed"),
  });

/**
 * Makes a section's calendar events follow its records, however those change.
 * No save waits for that. What is still to do is stored, so `catchUp` can finish
 * it after a failure or a restart.
 */
export const keepEventsInStep = <Item extends Linkable>(
  section: Section<Item>,
  eventOf: (record: Item) => CalendarEvent,
) => {
  if (!calendar) return undefined;
  const { hasAccess, settle } = calendar;
  const enqueue = createQueue();
  const key = `${section.definition.name}-calendar`;
  const storedList = { key, isRecord: isTrace };
  /** Records written here, which bring no news. */
  const settled = new WeakSet<Item>();

  const changeBacklog = (change: (traces: readonly Trace[]) => Trace[]) =>
    database.transact(async ({ read, write }) => {
      const { records } = await read(storedList);
      await write([{ storedList, records: change(records) }]);
    });

  const saveEventIds = (eventIds: Map<string, string>) =>
    section.change((records) => ({
      updated: records.flatMap((record) => {
        const calendarEventId =
          record.calendarEventId && eventIds.get(record.id);
        if (!calendarEventId) return [];
        const linked = { ...record, calendarEventId };
        settled.add(linked);
        return linked;
      }),
    }));

  const settleRecord = (id: string, traces: Trace[], record?: Item) => {
    const event = record && eventOf(record);
    const all = event ? [traceOf(record, event), ...traces] : traces;
    const distinct = uniqBy(all, (trace) => JSON.stringify(trace));
    return settle(id, distinct, event);
  };

  const settleBatch = async (
    batch: [string, Trace[]][],
    onFailure: (recordId: string, error: unknown) => void,
  ) => {
    const { records, status } = section.useStore.getState();
    // Records that were not read must not lose their events.
    if (status !== "ready") return;
    const linked = new Map<string, Item>();
    records.forEach((one) => one.calendarEventId && linked.set(one.id, one));
    const newIds = new Map<string, string>();
    const done = new Set<Trace>();
    try {
      for (const [recordId, traces] of batch) {
        const record = linked.get(recordId);
        try {
          const id = await settleRecord(recordId, traces, record);
          if (id && id !== record?.calendarEventId) newIds.set(recordId, id);
          traces.forEach((trace) => done.add(trace));
        } catch (error) {
          // A refusal holds for the whole calendar.
          if (error instanceof Refusal) throw error;
          onFailure(recordId, error);
        }
      }
    } finally {
      if (newIds.size > 0) await saveEventIds(newIds);
      if (done.size > 0)
        await changeBacklog((all) => all.filter((trace) => !done.has(trace)));
    }
  };

  /** Only a failure with one of the records just `changed` is shown. */
  const workOff = (changed: ReadonlySet<string>) =>
    enqueue(async () => {
      const backlog = await database.transact(({ read }) => read(storedList));
      const jobs = Object.entries(groupBy(backlog.records, "recordId"));
      if (jobs.length === 0 || !(await hasAccess())) return;
      for (const batch of chunk(jobs, BATCH_SIZE)) {
        await settleBatch(batch, (recordId, error) =>
          changed.has(recordId)
            ? report(error)
            : logError("update the calendar", error),
        );
      }
    });

  const follow = async (before: readonly Item[], after: readonly Item[]) => {
    const traces = await runPaced(findTraces(before, after, eventOf, settled));
    if (traces.length === 0) return;
    await changeBacklog((all) => all.concat(traces));
    if (!(await requestCalendarAccess()))
      throw new Refusal({ code: "calendarDenied" });
    await workOff(new Set(traces.map(({ recordId }) => recordId)));
  };

  let known = section.useStore.getState().records;
  return {
    catchUp: () => void workOff(new Set()).catch(logAs("update the calendar")),
    stop: section.useStore.subscribe(({ records, status }) => {
      if (status !== "ready") return;
      follow(known, records).catch(report);
      known = records;
    }),
  };
};
