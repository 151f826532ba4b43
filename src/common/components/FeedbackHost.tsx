import { useEffect } from "react";
import { View } from "react-native";
import { Portal } from "react-native-paper";
import { useOverlays } from "@/common/components/Overlay";
import { QuestionDialog } from "@/common/components/QuestionDialog";
import { ToastBar } from "@/common/components/ToastBar";
import { useClearance } from "@/common/hooks/useClearance";
import { useOverlayStyles } from "@/common/styles/useOverlayStyles";
import { hideToast, useFeedback } from "@/utils/services/feedback";

const TOAST_MS = 4000;
const ACTION_TOAST_MS = 10_000;

/** Shows the dialogs that are asked for, times toasts, and floats one over a sheet. */
export const FeedbackHost = () => {
  const styles = useOverlayStyles();
  const clearance = useClearance();
  const { toast, questions } = useFeedback();
  const isCovered = useOverlays(({ ids }) => ids.length > 0);
  const [question] = questions;
  // An action on a toast would act behind a sheet that opened later.
  useEffect(
    () =>
      useOverlays.subscribe(
        (now, before) => now.ids.length > before.ids.length && hideToast(),
      ),
    [],
  );
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      hideToast,
      toast.action || toast.detail ? ACTION_TOAST_MS : TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <>
      {question && <QuestionDialog key={question.id} {...question} />}
      {toast && isCovered && (
        <Portal key={toast.id}>
          <View style={[styles.toastOverSheet, clearance]}>
            <ToastBar />
          </View>
        </Portal>
      )}
    </>
  );
};
