import fc from "fast-check";
import { database } from "@/common/services/database";
import { keepEventsInStep } from "@/common/services/section/calendarLink";
import { eventIdFor } from "@/common/services/section/calendarTraces";
import { undo } from "@/common/services/section/undo";
import { editedRecord, newRecord } from "@/core/records/record";
import { memories, memoryEvent } from "@/features/Memories/services/store";
import { disk } from "../standIns/asyncStorage";
import { agenda } from "../standIns/calendar";

const stored = () => memories.useStore.getState().records;
const rest = () => jest.advanceTimersByTimeAsync(100);

let link;
const start = async () => {
  link?.stop();
  await database.reset();
  await memories.open();
  link = keepEventsInStep(memories, memoryEvent);
};

const startOnNewPhone = () => {
  [disk, agenda].forEach((part) => part.reset());
  agenda.permission = "granted";
  return start();
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const write = ({ id, date, text, isLinked }) =>
  memories.change((records, stamp) => {
    const current = records.find((record) => record.id === id);
    const calendarEventId = eventIdFor(isLinked, current);
    const fields = { date, text, tags: [], calendarEventId };
    return current
      ? { updated: [editedRecord(current, fields, stamp)] }
      : { added: [newRecord(id, fields, stamp)] };
  });

const remove = ({ id }) =>
  memories.change((records) => ({
    removed: records.filter((record) => record.id === id),
  }));

const takeBack = (change) =>
  undo(
    (transaction) => memories.storage.prepareUndoOf(transaction, change),
    "change",
  );

const replace = (records) =>
  database.transact(({ write }) =>
    write([{ storedList: memories.storedList, records }]),
  );

const step = fc.record({
  kind: fc.constantFrom(
    ...["write", "write", "write", "remove", "undo", "undo"],
    ...["backUp", "replace", "flipAccess", "restart"],
  ),
  id: fc.constantFrom("a", "b"),
  date: fc.constantFrom("1999-07-14", "2021-07-14", "2090-01-01"),
  text: fc.constantFrom("Picnic", "Fireworks"),
  isLinked: fc.constantFrom(true, true, false),
  /** How far the calendar's work gets before the next step. */
  turns: fc.constantFrom(0, 20, 60, 90, 120, 1000),
});

test("after any changes, each linked record has one true event, and no other is left", () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 12 }), async (steps) => {
      await startOnNewPhone();
      const changes = [];
      let backup = [];
      const actions = {
        write: async (one) => changes.push(await write(one)),
        remove: async (one) => changes.push(await remove(one)),
        undo: () => changes.length && takeBack(changes.pop()),
        backUp: () => (backup = stored().map((record) => ({ ...record }))),
        replace: () => replace(backup),
        flipAccess: () => {
          const isGranted = agenda.permission === "granted";
          agenda.permission = isGranted ? "denied" : "granted";
        },
        restart: () => rest().then(start),
      };
      for (const one of steps) {
        await actions[one.kind](one);
        for (let turn = 0; turn < one.turns; turn++) await undefined;
      }
      await rest();
      agenda.permission = "granted";
      link.catchUp();
      await rest();

      const linked = stored().filter((record) => record.calendarEventId);
      expect(agenda.events.size).toBe(linked.length);
      for (const { calendarEventId, text, date } of linked) {
        const { title, startDate } = agenda.events.get(calendarEventId);
        expect(title).toBe(text);
        expect(Math.abs(startDate - Date.parse(date))).toBeLessThan(86_400_000);
      }
    }),
    { seed: 12, numRuns: 100 },
  ));

test("among 1,200 linked records, an edit touches one event and a launch none", async () => {
  await startOnNewPhone();
  const fields = { date: "1999-07-14", text: "Picnic", isLinked: true };
  await write({ id: "first", ...fields });
  const [first] = stored();
  const copies = Array.from({ length: 1200 }, (_, at) => ({
    ...first,
    id: `copy ${1000 + at}`,
    date: `${3000 - at}-07-14`,
  }));
  await replace(copies);
  await rest();
  expect(agenda.events.size).toBe(1200);

  agenda.callCount = 0;
  await start();
  link.catchUp();
  await rest();
  expect(agenda.callCount).toBe(0);
  await write({ ...stored()[600], text: "Rain", isLinked: true });
  await rest();
  expect(agenda.callCount).toBe(2);
});
