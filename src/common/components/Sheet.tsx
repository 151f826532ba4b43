import BottomSheet from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ActionButton } from "@/common/components/ActionButton";
import { Overlay } from "@/common/components/Overlay";
import { Progress, type ProgressProps } from "@/common/components/Progress";
import { useClearance } from "@/common/hooks/useClearance";
import { useBaseStyles } from "@/common/styles/useBaseStyles";
import { useOverlayStyles } from "@/common/styles/useOverlayStyles";

type SheetProps = {
  title: string;
  onClose: () => void;
  actions?: ReactNode;
  progress?: ProgressProps;
  children: ReactNode;
};

const HEIGHT = ["92%"];

/** A bottom sheet whose Cancel and other actions always stay in view. */
export const Sheet = ({
  title,
  onClose,
  actions,
  progress,
  children,
}: SheetProps) => {
  const { t } = useTranslation();
  const styles = useOverlayStyles();
  const base = useBaseStyles();
  const clearance = useClearance();
  return (
    <Overlay title={title} onClose={onClose}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={HEIGHT}
        enableDynamicSizing={false}
        enableContentPanningGesture={false}
        enableOverDrag={false}
        handleComponent={null}
        backgroundComponent={null}
        style={styles.sheet}
      >
        <View style={[styles.sheetBody, clearance]}>
          <View style={styles.sheetEdge}>
            <Text
              role="heading"
              maxFontSizeMultiplier={1.3}
              style={base.heading}
            >
              {title}
            </Text>
          </View>
          <View style={base.fill}>{children}</View>
          <View style={styles.sheetEdge}>
            {progress && <Progress {...progress} />}
            <View style={base.actions}>
              <ActionButton label={t("action.cancel")} onPress={onClose} />
              {actions}
            </View>
          </View>
        </View>
      </BottomSheet>
    </Overlay>
  );
};
