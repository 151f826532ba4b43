import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Portal, Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { DialogBox } from "@/common/components/DialogBox";
import { useOverlays } from "@/common/components/Overlay";
import { ToastBar } from "@/common/components/ToastBar";
import { useClearance } from "@/common/hooks/useClearance";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useOverlayStyles } from "@/common/styles/useOverlayStyles";
import { hideToast, useFeedback } from "@/utils/services/feedback";

const TOAST_MS = 4000;
const ACTION_TOAST_MS = 10_000;

/** Shows the dialogs that are asked for, times toasts, and floats one over a sheet. */
export const FeedbackHost = () => {
  const { t } = useTranslation();
  const styles = useOverlayStyles();
  const base = useBaseStyles();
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
      {question && (
        <DialogBox
          title={question.title}
          onClose={() => question.answer(false)}
          actions={
            <>
              {question.cancelLabel !== null && (
                <ActionButton
                  label={question.cancelLabel ?? t("action.cancel")}
                  onPress={() => question.answer(false)}
                />
              )}
              <ActionButton
                mode="outlined"
                label={question.confirmLabel}
                isDestructive={question.isDestructive}
                onPress={() => question.answer(true)}
              />
            </>
          }
        >
          {question.detail ? (
            <Text style={base.text}>{question.detail}</Text>
          ) : null}
        </DialogBox>
      )}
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
