import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { Overlay } from "@/common/components/Overlay";
import { useClearance } from "@/common/hooks/useClearance";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useOverlayStyles } from "@/common/styles/useOverlayStyles";

type DialogBoxProps = {
  title: string;
  onClose: () => void;
  actions: ReactNode;
  children?: ReactNode;
};

export const DialogBox = ({
  title,
  onClose,
  actions,
  children,
}: DialogBoxProps) => {
  const styles = useOverlayStyles();
  const base = useBaseStyles();
  const clearance = useClearance();
  return (
    <Overlay title={title} onClose={onClose}>
      <View style={[styles.dialogPlace, clearance]}>
        <View style={styles.dialog}>
          <Text role="heading" style={base.heading}>
            {title}
          </Text>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.dialogBody}
            contentContainerStyle={base.stack}
          >
            {children}
          </ScrollView>
          <View style={base.actions}>{actions}</View>
        </View>
      </View>
    </Overlay>
  );
};
