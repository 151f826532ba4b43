import { View } from "react-native";
import { Snackbar, Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useOverlayStyles } from "@/common/styles/useOverlayStyles";
import { absorbSecondTap } from "@/context/TapGuard";
import { hideToast, useFeedback } from "@/utils/services/feedback";

/** The current toast. It takes room of its own, so it covers no row or button. */
export const ToastBar = () => {
  const styles = useOverlayStyles();
  const base = useBaseStyles();
  const toast = useFeedback((state) => state.toast);
  if (!toast) return null;
  const { id, message, detail, action } = toast;
  const handleAction = () => {
    absorbSecondTap();
    hideToast();
    action?.onPress();
  };
  return (
    <Snackbar
      key={id}
      visible
      role="status"
      // FeedbackHost times it, since a toast outlives the screen that shows it.
      duration={Infinity}
      onDismiss={hideToast}
      elevation={0}
      wrapperStyle={styles.toastPlace}
      style={styles.toast}
      contentStyle={styles.toastContent}
    >
      <View style={styles.toastRow}>
        <View style={styles.toastText}>
          <Text style={base.text}>{message}</Text>
          {detail ? <Text style={base.muted}>{detail}</Text> : null}
        </View>
        {action && <ActionButton label={action.label} onPress={handleAction} />}
      </View>
    </Snackbar>
  );
};
