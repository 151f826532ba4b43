import { useFocusEffect, useNavigation } from "@react-navigation/native";
import { type ReactNode, useCallback, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton, IconAction } from "@/common/components/ActionButton";
import { ScreenFrame } from "@/common/components/ScreenFrame";
import { ScreenToast } from "@/common/components/ScreenToast";
import { useClearance } from "@/common/hooks/useClearance";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useAppearance } from "@/context/AppearanceProvider";
import { captureScreenBack } from "@/utils/services/browser/page";
import { hideToast, useFeedback } from "@/utils/services/feedback";

type EditorScreenProps = {
  title: string;
  saveLabel?: string;
  onSave: () => void;
  onDelete?: () => void;
  children: ReactNode;
};

/** Save stands in the top bar, where the keyboard cannot cover it. */
export const EditorScreen = ({
  title,
  saveLabel,
  onSave,
  onDelete,
  children,
}: EditorScreenProps) => {
  const { t } = useTranslation();
  const base = useBaseStyles();
  const navigation = useNavigation();
  const { isCramped } = useAppearance();
  const clearance = useClearance();
  const hasToast = useFeedback(({ toast }) => !!toast);
  const { bottom } = useSafeAreaInsets();
  const homeBar = { paddingBottom: bottom + 16 };
  // A toast from the list would offer Undo under an open form.
  useEffect(hideToast, []);
  useFocusEffect(
    useCallback(() => captureScreenBack(navigation.goBack), [navigation]),
  );
  const heading = (
    <Text role="heading" style={[base.heading, !isCramped && base.fill]}>
      {title}
    </Text>
  );
  return (
    <ScreenFrame isOnTop>
      <View style={[base.form, base.row, base.editorBar]}>
        <IconAction
          label={t("action.back")}
          icon="arrow-left"
          onPress={navigation.goBack}
        />
        {!isCramped && heading}
        <ActionButton
          mode="contained"
          label={saveLabel ?? t("action.save")}
          onPress={onSave}
        />
      </View>
      <KeyboardAwareScrollView
        // Room for the suggestions under a field.
        bottomOffset={88}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[base.form, homeBar]}
      >
        {isCramped && heading}
        {children}
        {onDelete && (
          <ActionButton
            isDestructive
            icon="delete-outline"
            label={t("action.delete")}
            onPress={onDelete}
          />
        )}
      </KeyboardAwareScrollView>
      {hasToast && (
        <View style={clearance}>
          <ScreenToast />
        </View>
      )}
    </ScreenFrame>
  );
};
