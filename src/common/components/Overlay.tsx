import { type ReactNode, useEffect, useId, useRef } from "react";
import { Pressable } from "react-native";
import { Portal } from "react-native-paper";
import Animated from "react-native-reanimated";
import { create } from "zustand";
import { FocusView } from "@/common/components/FocusView";
import { FADE_IN } from "@/common/styles/fade";
import { useOverlayStyles } from "@/common/styles/useOverlayStyles";
import { absorbSecondTap } from "@/context/TapGuard";
import { captureBack, coveredProps } from "@/utils/services/browser/page";

/** The open sheets and dialogs; only the last can be reached. */
export const useOverlays = create<{ ids: string[] }>(() => ({ ids: [] }));
useOverlays.subscribe(absorbSecondTap);

type OverlayProps = { title: string; onClose: () => void; children: ReactNode };

/** A layer over the whole app that Back, Escape or its backdrop closes. */
export const Overlay = ({ title, onClose, children }: OverlayProps) => {
  const styles = useOverlayStyles();
  const id = useId();
  const isTop = useOverlays(({ ids }) => ids[ids.length - 1] === id);
  const isCovered = useOverlays(({ ids }) => ids.slice(0, -1).includes(id));
  const close = useRef(onClose);
  useEffect(() => {
    close.current = onClose;
  });
  useEffect(() => {
    useOverlays.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlays.setState(({ ids }) => ({
        ids: ids.filter((other) => other !== id),
      }));
  }, [id]);
  useEffect(
    () => (isTop ? captureBack(() => close.current()) : undefined),
    [isTop],
  );
  return (
    <Portal>
      <FocusView
        role="dialog"
        aria-modal
        aria-label={title}
        style={styles.layer}
        {...coveredProps(isCovered)}
      >
        <Animated.View style={[styles.layer, FADE_IN]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={styles.scrim}
          />
        </Animated.View>
        {children}
      </FocusView>
    </Portal>
  );
};
