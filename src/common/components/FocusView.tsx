import { useEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";
import { holdFocus } from "@/utils/services/browser/page";

/** A view that takes the focus as it opens, and gives it back as it closes. */
export const FocusView = (props: ViewProps) => {
  const view = useRef(null);
  useEffect(() => holdFocus(view.current), []);
  return <View ref={view} {...props} />;
};
