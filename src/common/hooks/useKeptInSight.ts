import { useCallback, useLayoutEffect, useRef } from "react";
import type { FlatList } from "react-native";

/**
 * Scrolls a row of items to the one at `index`. A list draws only what is near,
 * so it is scrolled on until that item calls `onDrawn`.
 */
export const useKeptInSight = <Item>(index: number) => {
  const ref = useRef<FlatList<Item>>(null);
  const sought = useRef(-1);
  const seek = useCallback(() => {
    if (sought.current < 0) return;
    ref.current?.scrollToIndex({
      index: sought.current,
      viewPosition: 0.5,
      animated: false,
    });
  }, []);
  useLayoutEffect(() => {
    sought.current = index;
    seek();
  }, [index, seek]);
  return {
    listProps: {
      ref,
      onContentSizeChange: seek,
      onScrollToIndexFailed: () =>
        ref.current?.scrollToEnd({ animated: false }),
    },
    // The list learns the item's place in the same frame.
    onDrawn: () =>
      void requestAnimationFrame(() => {
        seek();
        sought.current = -1;
      }),
  };
};
