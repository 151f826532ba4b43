import { create } from "zustand";
import { type Problem, problemOf } from "@/utils/functions/problem";
import { logError } from "@/utils/services/logger";
import { Cancelled } from "@/utils/services/pacing";
import { describeProblem, t } from "@/utils/translates/i18n";

export type Toast = {
  message: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
};

export type Question = {
  title: string;
  detail?: string;
  confirmLabel: string;
  /** A second way to go ahead, which `askWhich` tells apart. */
  otherLabel?: string;
  /** `null` for a notice that has only one answer. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

export type Answer = "confirm" | "other" | "cancel";

export type OpenQuestion = Question & {
  id: number;
  answer: (given: Answer) => void;
};

type Feedback = {
  toast: (Toast & { id: number }) | undefined;
  /** The first is on screen. */
  questions: OpenQuestion[];
};

export const useFeedback = create<Feedback>(() => ({
  toast: undefined,
  questions: [],
}));

let lastId = 0;

export const showToast = (toast: Toast): void =>
  useFeedback.setState({ toast: { ...toast, id: ++lastId } });

export const hideToast = (): void => useFeedback.setState({ toast: undefined });

/** Shows a dialog, and resolves to the user's answer. */
export const askWhich = (question: Question): Promise<Answer> =>
  new Promise((resolve) => {
    const id = ++lastId;
    const answer = (given: Answer) => {
      useFeedback.setState(({ questions }) => ({
        questions: questions.filter((open) => open.id !== id),
      }));
      resolve(given);
    };
    useFeedback.setState(({ questions }) => ({
      questions: [...questions, { ...question, id, answer }],
    }));
  });

/** Shows a dialog, and resolves to whether the user confirmed. */
export const ask = async (question: Question): Promise<boolean> =>
  (await askWhich(question)) === "confirm";

export const tell = (title: string, detail?: string): Promise<boolean> =>
  ask({ title, detail, confirmLabel: t("action.ok"), cancelLabel: null });

/** Logs an error, and words its cause: `fallback` if it names none. */
export const explainError = (
  error: unknown,
  fallback: Problem["code"],
): string => {
  logError(fallback, error);
  return describeProblem(problemOf(error, fallback));
};

/** Waits for a save. If it fails, says why and resolves to nothing. */
export const reportFailure = async <Result>(
  save: Promise<Result>,
): Promise<Result | undefined> => {
  try {
    return await save;
  } catch (error) {
    if (!(error instanceof Cancelled)) {
      const detail = explainError(error, "storageFailed");
      showToast({ message: t("storage.couldNotSave"), detail });
    }
    return undefined;
  }
};
