import { saveRecord } from "@/common/services/section/actions";
import { createSection } from "@/common/services/section/createSection";
import { spellCategory } from "@/core/records/categories";
import { dictionaryDefinition } from "@/core/sections/dictionaryDefinition";
import type { DictEntry } from "@/core/sections/entry";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import { abridge, cleanAndTrim } from "@/utils/functions/text";
import { ask } from "@/utils/services/feedback";
import { t } from "@/utils/translates/i18n";

export type EntryForm = { key: string; value: string; category: string };

export const dictionary = createSection(dictionaryDefinition);

export const storedEntries = (): readonly DictEntry[] =>
  dictionary.useStore.getState().records;

let lastCategory = DEFAULT_CATEGORY;

/** The category of the word added last, which the next one starts with. */
export const rememberedCategory = (): string => lastCategory;

/** The entry, other than the one being edited, that has this key. */
export const findClash = (
  entries: readonly DictEntry[],
  typedKey: string,
  ownId: string | undefined,
): DictEntry | undefined => {
  const key = cleanAndTrim(typedKey);
  return entries.find((entry) => entry.key === key && entry.id !== ownId);
};

/** Asks before it overwrites another entry. Resolves to the entry once saved. */
export const saveEntry = async (
  form: EntryForm,
  opened: DictEntry | undefined,
): Promise<DictEntry | undefined> => {
  const clash = findClash(storedEntries(), form.key, opened?.id);
  const isAllowed =
    !clash ||
    (await ask({
      title: t("dictionary.keyExists"),
      detail: t("dictionary.currentValue", {
        key: clash.key,
        value: abridge(clash.value, 200),
      }),
      confirmLabel: t("action.overwrite"),
    }));
  if (!isAllowed) return undefined;

  const saved = await saveRecord(dictionary, opened, (target, records) => {
    const displaced = findClash(records, form.key, opened?.id);
    if (displaced?.updatedAt !== clash?.updatedAt) {
      throw new Refusal({ code: "changedMeanwhile" });
    }
    const typed = spellCategory(
      records,
      cleanAndTrim(form.category) || DEFAULT_CATEGORY,
    );
    // The question was about the value, so the default moves nothing.
    const category =
      displaced && typed === DEFAULT_CATEGORY ? displaced.category : typed;
    const cells = [cleanAndTrim(form.key), cleanAndTrim(form.value), category];
    return { fields: dictionaryDefinition.toFields(cells, target), displaced };
  });
  if (saved && !opened) lastCategory = saved.category;
  return saved;
};
