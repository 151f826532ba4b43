import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton, IconAction } from "@/common/components/ActionButton";
import { ScreenFrame } from "@/common/components/ScreenFrame";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { hideToast } from "@/utils/services/feedback";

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
  const { bottom } = useSafeAreaInsets();
  // A toast from the list would cover the end of the form.
  useEffect(hideToast, []);
  const homeBar = { paddingBottom: bottom + 16 };
  return (
    <ScreenFrame>
      <View style={[base.form, base.row]}>
        <IconAction
          label={t("action.back")}
          icon="arrow-left"
          onPress={navigation.goBack}
        />
        <Text role="heading" style={[base.heading, base.fill]}>
          {title}
        </Text>
        <ActionButton
          mode="contained"
          label={saveLabel ?? t("action.save")}
          onPress={onSave}
        />
      </View>
      <KeyboardAwareScrollView
        bottomOffset={32}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[base.form, homeBar]}
      >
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
    </ScreenFrame>
  );
};
