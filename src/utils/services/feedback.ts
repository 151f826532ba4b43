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
  /** `null` for a notice that has only one answer. */
  cancelLabel?: string | null;
  isDestructive?: boolean;
};

type Feedback = {
  toast: (Toast & { id: number }) | undefined;
  /** The first is on screen. */
  questions: (Question & { answer: (isConfirmed: boolean) => void })[];
};

export const useFeedback = create<Feedback>(() => ({
  toast: undefined,
  questions: [],
}));

let toastCount = 0;

export const showToast = (toast: Toast): void =>
  useFeedback.setState({ toast: { ...toast, id: ++toastCount } });

export const hideToast = (): void => useFeedback.setState({ toast: undefined });

/** Shows a dialog, and resolves to whether the user confirmed. */
export const ask = (question: Question): Promise<boolean> =>
  new Promise((resolve) => {
    const answer = (isConfirmed: boolean) => {
      useFeedback.setState(({ questions }) => ({
        questions: questions.filter((open) => open.answer !== answer),
      }));
      resolve(isConfirmed);
    };
    useFeedback.setState(({ questions }) => ({
      questions: [...questions, { ...question, answer }],
    }));
  });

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
