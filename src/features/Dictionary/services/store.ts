import {
  deleteChosen,
  isAmong,
  saveRecord,
} from "@/common/services/section/actions";
import { createSection } from "@/common/services/section/createSection";
import { offerUndo } from "@/common/services/section/undo";
import { type CategoryMark, followCategory } from "@/core/records/categories";
import { dictionaryDefinition } from "@/core/sections/dictionaryDefinition";
import type { DictEntry } from "@/core/sections/entry";
import {
  agreeOnEntry,
  type EntryForm,
  findClash,
} from "@/features/Dictionary/services/clash";
import { DEFAULT_CATEGORY } from "@/utils/constants/limits";
import { Refusal } from "@/utils/functions/problem";
import { abridge } from "@/utils/functions/text";
import { t } from "@/utils/translates/i18n";

export const dictionary = createSection(dictionaryDefinition);

export const storedEntries = (): readonly DictEntry[] =>
  dictionary.useStore.getState().records;

export const lastSave: {
  /** The saved entry, until the list has shown it. */
  unshownId?: string;
  /** Where the last new word went. */
  category?: CategoryMark;
} = {};

/** The category of the word added last, which the next one starts with. */
export const rememberedCategory = (): string =>
  followCategory(lastSave.category, storedEntries()) ?? DEFAULT_CATEGORY;

type SaveOptions = {
  /** Whether the user set the form's category, rather than left it as it came. */
  isCategoryChosen?: boolean;
  /** Called once nothing is left to ask, before the write. */
  onAgreed?: () => void;
};

/** Asks before it changes another entry, with Undo. Resolves to the entry once saved. */
export const saveEntry = async (
  form: EntryForm,
  opened: DictEntry | undefined,
  { isCategoryChosen = false, onAgreed }: SaveOptions = {},
): Promise<DictEntry | undefined> => {
  const agreed = await agreeOnEntry(
    storedEntries(),
    form,
    opened,
    isCategoryChosen,
  );
  if (!agreed) return undefined;
  onAgreed?.();
  const { key, value, category, clash } = agreed;
  const saved = await saveRecord(dictionary, opened, (target, records) => {
    const displaced = findClash(records, key, opened);
    if (displaced?.updatedAt !== clash?.updatedAt) {
      throw new Refusal({ code: "changedMeanwhile" });
    }
    return {
      fields: dictionary.definition.toFields([key, value, category], target),
      displaced,
      undoMessage:
        displaced && t("dictionary.updated", { key: abridge(key, 40) }),
    };
  });
  if (!saved) return undefined;
  lastSave.unshownId = saved.id;
  if (!opened && !clash)
    lastSave.category = { name: category, records: storedEntries() };
  return saved;
};

/** Asks first, and offers Undo. Resolves to whether the entries are gone. */
export const deleteEntries = async (
  entries: readonly DictEntry[],
): Promise<boolean> => {
  const change = await deleteChosen(dictionary, isAmong(entries), {
    title: t("selection.deleteQuestion", { count: entries.length }),
    detail: entries.map(({ key }) => key).join(", "),
  });
  if (!change) return false;
  const count = change.removed.length;
  offerUndo(dictionary, change, t("selection.deleted", { count }));
  return true;
};
