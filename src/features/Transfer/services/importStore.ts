import { createStore } from "zustand";
import debounce from "lodash/debounce";
import type { Section } from "@/common/services/section/createSection";
import type { Reading, ReadOptions, Source } from "@/core/formats/types";
import { openImport } from "@/core/importing";
import { type Decisions, keyOfRow, type Verdict } from "@/core/merge/decide";
import type { ImportPlan, PlanRow } from "@/core/merge/types";
import { nextStamp } from "@/core/records/identity";
import type { StoredRecord } from "@/core/records/types";
import { createImportSaver } from "@/features/Transfer/services/importRecords";
import { readPicked } from "@/features/Transfer/services/readPicked";
import { createProgressMeter } from "@/utils/functions/work";
import { explainError } from "@/utils/services/feedback";
import { files } from "@/utils/services/files/files";
import { Cancelled, type Pacing, runPaced } from "@/utils/services/pacing";

export type ImportState<Item> = {
  options: ReadOptions;
  /** "" keeps the file's own categories. */
  targetCategory: string;
  isKeepingMeanings: boolean;
  /** Kept through the preview, so that it can be corrected. */
  pasted: string | undefined;
  reading: Reading | undefined;
  plan: ImportPlan<Item> | undefined;
  decisions: Decisions;
  problem: string | undefined;
  activity: "reading" | "saving" | undefined;
};

export type ImportSession<Item extends StoredRecord> = ReturnType<
  typeof createImportSession<Item>
>;

/** The preview is drawn before anything is prepared behind it. */
const DRAWING_MS = 100;
const TYPING_PAUSE_MS = 200;

const START = {
  options: {},
  targetCategory: "",
  isKeepingMeanings: false,
  reading: undefined,
  plan: undefined,
  decisions: {},
  problem: undefined,
  activity: undefined,
};

/** One run of the Import sheet, from picking a file to saving it. */
export const createImportSession = <Item extends StoredRecord>(
  section: Section<Item>,
  defaultCategory?: string,
) => {
  const { definition } = section;
  const store = createStore<ImportState<Item>>(() => ({
    ...START,
    pasted: undefined,
  }));
  const progress = createStore(() => 0);
  const { getState: get, setState: set } = store;
  let running = new AbortController();
  let previewSources = openImport(definition, []);

  const saver = createImportSaver(section);
  const getReadySoon = debounce(() => {
    const { plan, decisions, activity } = get();
    if (plan && !activity) saver.getReady(plan, decisions);
  }, DRAWING_MS);
  store.subscribe(({ activity }) => {
    if (activity !== "saving") saver.cancel();
    getReadySoon();
  });

  /** Starts new work in place of any that is still under way. */
  const begin = (activity: ImportState<Item>["activity"]) => {
    running.abort();
    running = new AbortController();
    set({ activity, problem: undefined });
    progress.setState(0);
    return {
      signal: running.signal,
      onProgress: createProgressMeter(progress.setState),
    } satisfies Pacing;
  };

  /** Plans afresh, reading the sources first if `read` gives them. */
  const preview = async (read?: () => Promise<readonly Source[]>) => {
    const pacing = begin("reading");
    try {
      const sources = await read?.();
      if (pacing.signal.aborted) return;
      if (sources) previewSources = openImport(definition, sources);
      const bases = await section.readBases();
      const work = previewSources(get().options, {
        records: section.useStore.getState().records,
        bases,
        now: nextStamp(),
        defaultCategory,
        isKeepingMeanings: get().isKeepingMeanings,
        targetCategory: get().targetCategory || undefined,
      });
      const shown = await runPaced(work, pacing);
      if (!pacing.signal.aborted) set({ ...shown, activity: undefined });
    } catch (error) {
      if (error instanceof Cancelled || pacing.signal.aborted) return;
      set({ ...START, problem: explainError(error, "fileNotRead") });
    }
  };

  const open = (read: () => Promise<readonly Source[]>, pasted?: string) => {
    set({ ...START, pasted });
    return preview(read);
  };

  return {
    store,
    progress,
    definition,
    defaultCategory,

    chooseFiles: async () => {
      try {
        const picked = await files.pick(
          definition.fileKinds.includes("documents"),
        );
        if (picked.length > 0) await open(() => readPicked(picked, definition));
      } catch (error) {
        set({ problem: explainError(error, "fileNotRead") });
      }
    },

    paste: (text: string) =>
      open(
        async () => [{ name: "", bytes: new TextEncoder().encode(text) }],
        text,
      ),

    /** Opens the paste box, with the text that was previewed if there is one. */
    editPasted: () => {
      running.abort();
      set({ ...START, pasted: get().pasted ?? "" });
    },

    keepMeanings: (isKeepingMeanings: boolean) => {
      set({ isKeepingMeanings });
      return preview();
    },

    setOptions: (options: ReadOptions) => {
      set({ options: { ...get().options, ...options }, decisions: {} });
      return preview();
    },

    /** Plans once typing pauses. Until then there is nothing to confirm. */
    setTargetCategory: async (targetCategory: string) => {
      set({ targetCategory });
      const { signal } = begin("reading");
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      if (!signal.aborted) await preview();
    },

    /** Brings the preview up to date with records that changed under it. */
    refresh: () => {
      const { plan, activity } = get();
      const { records } = section.useStore.getState();
      if (plan && !activity && plan.basis !== records) void preview();
    },

    decide: (decisions: Decisions) =>
      set({ decisions: { ...get().decisions, ...decisions } }),

    choose: (rows: readonly PlanRow<Item>[], verdict: Verdict) => {
      const byRow = new Map(get().decisions.byRow);
      rows.forEach((row) => byRow.set(keyOfRow(row), verdict));
      set({ decisions: { ...get().decisions, byRow } });
    },

    /** Resolves to whether it was saved. A second call meanwhile does nothing. */
    confirm: async (): Promise<boolean> => {
      const { plan, decisions, activity } = get();
      if (!plan || activity) return false;
      const isSaved = await saver.save(plan, decisions, begin("saving"));
      if (!isSaved) set({ activity: undefined });
      return isSaved;
    },

    cancel: () => {
      running.abort();
      getReadySoon.cancel();
      saver.cancel();
    },
  };
};
