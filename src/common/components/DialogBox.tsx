import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import Animated from "react-native-reanimated";
import { Overlay } from "@/common/components/Overlay";
import { useClearance } from "@/common/hooks/useClearance";
import { FADE_IN } from "@/common/styles/fade";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useOverlayStyles } from "@/common/styles/useOverlayStyles";

type DialogCardProps = {
  title: string;
  actions: ReactNode;
  children?: ReactNode;
};

/**
 * A dialog without its `Overlay`. One with a text field keeps its state between
 * the two: state from outside the portal comes late, and the cursor jumps.
 */
export const DialogCard = ({ title, actions, children }: DialogCardProps) => {
  const styles = useOverlayStyles();
  const base = useBaseStyles();
  const clearance = useClearance();
  return (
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
  );
};

type DialogBoxProps = DialogCardProps & { onClose: () => void };

/** A dialog whose actions stay in view, above the keyboard. */
export const DialogBox = ({ onClose, ...card }: DialogBoxProps) => (
  <Overlay title={card.title} onClose={onClose}>
    <DialogCard {...card} />
  </Overlay>
);
