import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import Animated from "react-native-reanimated";
import { Overlay } from "@/common/components/Overlay";
import { useClearance } from "@/common/hooks/useClearance";
import { FADE_IN } from "@/common/styles/fade";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useOverlayStyles } from "@/common/styles/useOverlayStyles";

type DialogBoxProps = {
  title: string;
  onClose: () => void;
  actions: ReactNode;
  children?: ReactNode;
};

/** A dialog whose actions stay in view, above the keyboard. */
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
        <Animated.View style={[styles.dialog, FADE_IN]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.dialogBody}
            contentContainerStyle={base.stack}
          >
            <Text role="heading" style={base.heading}>
              {title}
            </Text>
            {children}
          </ScrollView>
          <View style={base.actions}>{actions}</View>
        </Animated.View>
      </View>
    </Overlay>
  );
};
