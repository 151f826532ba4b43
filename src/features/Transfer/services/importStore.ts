import { createStore } from "zustand";
import { saveImport } from "@/features/Transfer/services/importRecords";
import { readPicked } from "@/features/Transfer/services/readPicked";
import { type Problem, problemOf } from "@/utils/functions/problem";
import type { StoredRecord } from "@/utils/functions/records/types";
import type { Decisions } from "@/utils/functions/textFile/decide";
import { type ImportPlan, planImport } from "@/utils/functions/textFile/plan";
import {
  type Reading,
  type ReadOptions,
  readSources,
  type Source,
} from "@/utils/functions/textFile/read";
import { stage } from "@/utils/functions/work";
import { files } from "@/utils/services/files";
import { Cancelled, type Pacing, runPaced } from "@/utils/services/pacing";
import type { Section } from "@/utils/services/section/createSection";

export type ImportState<Item> = {
  sources: readonly Source[];
  options: ReadOptions;
  /** "" keeps the file's own categories. */
  targetCategory: string;
  reading: Reading | undefined;
  plan: ImportPlan<Item> | undefined;
  decisions: Decisions;
  problem: Problem | undefined;
  activity: "reading" | "saving" | undefined;
};

export type ImportSession<Item extends StoredRecord> = ReturnType<
  typeof createImportSession<Item>
>;

const TYPING_PAUSE_MS = 200;

const START = {
  sources: [],
  options: {},
  targetCategory: "",
  reading: undefined,
  plan: undefined,
  decisions: {},
  problem: undefined,
  activity: undefined,
};

/** One run of the Import sheet, from picking a file to saving it. */
export const createImportSession = <Item extends StoredRecord>(
  section: Section<Item>,
) => {
  const { format } = section;
  const store = createStore<ImportState<Item>>(() => START);
  const progress = createStore(() => 0);
  const { getState: get, setState: set } = store;
  let running = new AbortController();
  /** The options that the stored reading was made with. */
  let readWith: ReadOptions | undefined;

  /** Starts new work in place of any that is still under way. */
  const begin = (activity: ImportState<Item>["activity"]) => {
    running.abort();
    running = new AbortController();
    set({ activity, problem: undefined });
    progress.setState(0);
    return {
      signal: running.signal,
      onProgress: (fraction: number) => progress.setState(fraction),
    } satisfies Pacing;
  };

  /** Plans afresh, reading the sources first if `read` gives them. */
  const preview = async (read?: () => Promise<readonly Source[]>) => {
    const pacing = begin("reading");
    try {
      const sources = read ? await read() : get().sources;
      const { options } = get();
      const reading =
        (options === readWith && get().reading) ||
        (await runPaced(
          stage(0, 0.6, readSources(sources, format, options)),
          pacing,
        ));
      const { pastExports } = await section.readHistory();
      const work =
        reading.checked &&
        planImport(reading.checked, format, {
          records: section.useStore.getState().records,
          exports: reading.tabular?.table.exports,
          pastExports,
          targetCategory: get().targetCategory || undefined,
        });
      const plan = work && (await runPaced(stage(0.6, 1, work), pacing));
      if (pacing.signal.aborted) return;
      readWith = options;
      set({ sources, reading, plan, activity: undefined });
    } catch (error) {
      if (error instanceof Cancelled || pacing.signal.aborted) return;
      set({ ...START, problem: problemOf(error, "fileNotRead") });
    }
  };

  const open = (read: () => Promise<readonly Source[]>) => {
    set(START);
    return preview(read);
  };

  return {
    store,
    progress,
    format,

    chooseFiles: async () => {
      try {
        const picked = await files.pick(!!format.fromDocument);
        if (picked.length > 0) await open(() => readPicked(picked));
      } catch {
        set({ problem: { code: "fileNotRead" } });
      }
    },

    paste: (text: string) => open(async () => [{ name: "", text }]),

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

    /** Resolves to whether it was saved. A second call meanwhile does nothing. */
    confirm: async (): Promise<boolean> => {
      const { plan, decisions, activity } = get();
      if (!plan || activity) return false;
      const isSaved = await saveImport(
        section,
        plan,
        decisions,
        begin("saving"),
      );
      if (!isSaved) set({ activity: undefined });
      return isSaved;
    },

    cancel: () => running.abort(),
  };
};
