import orderBy from "lodash/orderBy";
import uniqBy from "lodash/uniqBy";
import { collationLocale } from "@/utils/functions/collation";
import { lastChange } from "@/utils/functions/records/record";
import { sortRecords } from "@/utils/functions/records/sorting";
import type {
  RecordRules,
  StoredRecord,
} from "@/utils/functions/records/types";
import { runPaced } from "@/utils/services/pacing";
import type {
  Transaction,
  Write,
} from "@/utils/services/storage/createDatabase";
import type { Shelf } from "@/utils/services/storage/types";

/** The locale by which an A–Z section was last sorted. */
const orderShelf = (name: string): Shelf<string> => ({
  key: `${name}-order`,
  isRecord: (value) => typeof value === "string",
});

const newestOfEach = <Item extends StoredRecord>(
  records: readonly Item[],
  { keyOf }: RecordRules<Item>,
): Item[] => {
  const newest = uniqBy(orderBy(records, lastChange, "desc"), "id");
  return keyOf ? uniqBy(newest, keyOf) : newest;
};

/**
 * Reads a section at launch, and resolves to whether it was damaged. It sorts
 * only after damage, or when the device's locale has changed.
 */
export const openSection = async <Item extends StoredRecord>(
  { read, write }: Transaction,
  shelf: Shelf<Item>,
  rules: RecordRules<Item>,
): Promise<boolean> => {
  const { records, health } = await read(shelf);
  if (health === "unreadable") return false;

  const writes: Write[] = [];
  let needsSorting = health === "salvaged";
  if (rules.keyOf) {
    const order = orderShelf(rules.name);
    const [locale] = (await read(order)).records;
    if (locale !== collationLocale()) {
      needsSorting = true;
      writes.push({ shelf: order, records: [collationLocale()] });
    }
  }
  if (health !== "sound" || (needsSorting && records.length > 0)) {
    const whole =
      health === "salvaged" ? newestOfEach(records, rules) : records;
    writes.push({
      shelf,
      records: needsSorting ? await runPaced(sortRecords(whole, rules)) : whole,
    });
  }
  // The records are on screen either way, and the next launch tries again.
  if (writes.length > 0) await write(writes).catch(() => undefined);
  return health !== "sound";
};
