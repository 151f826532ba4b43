import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { DialogBox } from "@/common/components/DialogBox";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import type { OpenQuestion } from "@/utils/services/feedback";

/** A question with its answers: side by side, or one under another if there are three. */
export const QuestionDialog = ({
  title,
  detail,
  confirmLabel,
  otherLabel,
  cancelLabel,
  isDestructive,
  answer,
}: OpenQuestion) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const handleCancel = () => answer("cancel");
  const cancel = cancelLabel !== null && (
    <ActionButton
      label={cancelLabel ?? t("action.cancel")}
      onPress={handleCancel}
    />
  );
  const confirm = (
    <ActionButton
      mode="outlined"
      label={confirmLabel}
      isDestructive={isDestructive}
      onPress={() => answer("confirm")}
    />
  );
  const actions = otherLabel ? (
    <View style={[base.fill, base.stack]}>
      <ActionButton
        mode="outlined"
        label={otherLabel}
        onPress={() => answer("other")}
      />
      {confirm}
      {cancel}
    </View>
  ) : (
    <>
      {cancel}
      {confirm}
    </>
  );
  return (
    <DialogBox title={title} onClose={handleCancel} actions={actions}>
      {detail ? <Text style={base.text}>{detail}</Text> : null}
    </DialogBox>
  );
};
