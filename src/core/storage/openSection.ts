import orderBy from "lodash/orderBy";
import uniqBy from "lodash/uniqBy";
import { lastChange } from "@/core/records/record";
import { sortRecords } from "@/core/records/sorting";
import type { RecordRules, StoredRecord } from "@/core/records/types";
import type { Transaction, Write } from "@/core/storage/createDatabase";
import type { StoredList } from "@/core/storage/types";
import { collationLocale } from "@/utils/functions/collation";
import { logAs } from "@/utils/services/logger";
import { runPaced } from "@/utils/services/pacing";

/** The locale by which an A–Z section was last sorted. */
const orderList = (name: string): StoredList<string> => ({
  key: `${name}-order`,
  isRecord: (value) => typeof value === "string",
});

/** Salvaged parts may hold several versions of a record. */
export const newestOfEach = <Item extends StoredRecord>(
  records: readonly Item[],
  { uniqueKeyOf }: RecordRules<Item>,
): Item[] => {
  const newest = uniqBy(orderBy(records, lastChange, "desc"), "id");
  return uniqueKeyOf ? uniqBy(newest, uniqueKeyOf) : newest;
};

/**
 * Reads a section at launch, and resolves to whether it was damaged. It sorts
 * only after damage, or when the device's locale has changed.
 */
export const openSection = async <Item extends StoredRecord>(
  { read, write }: Transaction,
  storedList: StoredList<Item>,
  rules: RecordRules<Item>,
): Promise<boolean> => {
  const { records, head, health } = await read(storedList);
  if (health === "unreadable") return false;

  const writes: Write[] = [];
  let needsSorting = health === "salvaged";
  if (rules.alphabeticalKeyOf) {
    const order = orderList(rules.name);
    const [locale] = (await read(order)).records;
    if (locale !== collationLocale()) {
      needsSorting = true;
      writes.push({ storedList: order, records: [collationLocale()] });
    }
  }
  // An empty section is stored too, so that one that is missing was lost.
  if (
    health !== "sound" ||
    head === null ||
    (needsSorting && records.length > 0)
  ) {
    const whole =
      health === "salvaged" ? newestOfEach(records, rules) : records;
    writes.push({
      storedList,
      records: needsSorting ? await runPaced(sortRecords(whole, rules)) : whole,
    });
  }
  // The records are on screen either way, and the next launch tries again.
  if (writes.length > 0)
    await write(writes).catch(logAs("store a reopened section"));
  return health !== "sound";
};
