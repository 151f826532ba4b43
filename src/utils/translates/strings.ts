import merge from "lodash/merge";
import { backup } from "@/utils/translates/topics/backup";
import { dictionary } from "@/utils/translates/topics/dictionary";
import { exporting } from "@/utils/translates/topics/exporting";
import { general } from "@/utils/translates/topics/general";
import { importing } from "@/utils/translates/topics/importing";
import { notes } from "@/utils/translates/topics/notes";
import { reminders } from "@/utils/translates/topics/reminders";
import { tables } from "@/utils/translates/topics/tables";
import { undoing } from "@/utils/translates/topics/undoing";

const TOPICS = [
  backup,
  dictionary,
  exporting,
  general,
  importing,
  notes,
  reminders,
  tables,
  undoing,
];

type AllOf<Union> = (
  Union extends unknown ? (one: Union) => void : never
) extends (all: infer All) => void
  ? All
  : never;

/** Every visible string. Several topics may add to one group, such as `problem`. */
export type Strings = AllOf<(typeof TOPICS)[number]["en"]>;

export const stringsIn = (language: "en" | "es"): object =>
  merge({}, ...TOPICS.map((topic) => topic[language]));
