import { useEffect, useRef } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useIsWaiting } from "@/common/services/layers";
import { coveredProps, holdFocus } from "@/utils/services/browser/page";

// Not `display: none`, with which a list loses its height and mounts every row.
const styles = StyleSheet.create({
  waiting: { opacity: 0, pointerEvents: "none" },
});

/**
 * A view that takes the focus as it opens, and gives it back as it closes. A
 * modal one also gives way to the screen that a reminder opens.
 */
export const FocusView = (props: ViewProps) => {
  const view = useRef(null);
  const isWaiting = useIsWaiting(!!props["aria-modal"]);
  useEffect(
    () => (isWaiting ? undefined : holdFocus(view.current)),
    [isWaiting],
  );
  const waitingProps = isWaiting && {
    ...coveredProps(true),
    "aria-modal": false,
    style: [props.style, styles.waiting],
  };
  return <View ref={view} {...props} {...waitingProps} />;
};
