import { spellCategory } from "@/core/records/categories";
import { type DictEntry, entryChecks } from "@/core/sections/entry";
import { lookAlikeKey } from "@/core/sections/lookAlike";
import { joinMeanings } from "@/core/sections/meanings";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { abridge, cleanAndTrim } from "@/utils/functions/text";
import { askWhich } from "@/utils/services/feedback";
import { t } from "@/utils/translates/i18n";

export type EntryForm = { key: string; value: string; category: string };

/** What is to be stored, and the entry that the user agreed to change for it. */
type AgreedEntry = EntryForm & { clash?: DictEntry };

/** The few keys that are not in their plain form, found once and not on each keystroke. */
const unusualByList = new WeakMap<readonly DictEntry[], DictEntry[]>();

const unusualIn = (entries: readonly DictEntry[]) => {
  const unusual =
    unusualByList.get(entries) ??
    entries.filter(({ key }) => lookAlikeKey(key) !== key);
  unusualByList.set(entries, unusual);
  return unusual;
};

/** The entry, other than the one being edited, whose key is or looks like this one. */
export const findClash = (
  entries: readonly DictEntry[],
  typedKey: string,
  opened: DictEntry | undefined,
): DictEntry | undefined => {
  const key = cleanAndTrim(typedKey);
  if (key === "") return undefined;
  const isOther = ({ id }: DictEntry) => id !== opened?.id;
  const spelt = (wanted: string) =>
    entries.find((entry) => entry.key === wanted && isOther(entry));
  // Look-alikes that are stored already both stay.
  if (key === opened?.key) return spelt(key);
  const plain = lookAlikeKey(key);
  return (
    spelt(key) ??
    (plain === key ? undefined : spelt(plain)) ??
    unusualIn(entries).find(
      (entry) => lookAlikeKey(entry.key) === plain && isOther(entry),
    )
  );
};

/**
 * Asks what to do if the key exists, and resolves to nothing on Cancel. That
 * entry keeps its spelling, and its category unless the user chose one.
 */
export const agreeOnEntry = async (
  entries: readonly DictEntry[],
  form: EntryForm,
  opened: DictEntry | undefined,
  isCategoryChosen: boolean,
): Promise<AgreedEntry | undefined> => {
  const value = cleanAndTrim(form.value);
  const typed = spellCategory(
    entries,
    cleanAndTrim(form.category) || DEFAULT_CATEGORY,
  );
  const clash = findClash(entries, form.key, opened);
  if (!clash) return { key: cleanAndTrim(form.key), value, category: typed };

  const { key } = clash;
  const category = isCategoryChosen ? typed : clash.category;
  const both = joinMeanings(clash.value, value);
  const isTooLong = !!entryChecks.value(both);
  const details = [
    t("dictionary.currentValue", { key, value: abridge(clash.value, 200) }),
    typed !== clash.category &&
      t(isCategoryChosen ? "dictionary.movesTo" : "dictionary.staysIn", {
        category,
      }),
    isTooLong && t("dictionary.tooLongForBoth"),
  ];
  const answer = await askWhich({
    title: t("dictionary.keyExists"),
    detail: details.filter(Boolean).join("\n\n"),
    confirmLabel: t("action.overwrite"),
    otherLabel: isTooLong ? undefined : t("dictionary.keepBoth"),
  });
  if (answer === "cancel") return undefined;
  return { key, value: answer === "other" ? both : value, category, clash };
};
