import { useIsFocused } from "@react-navigation/native";
import { useOverlays } from "@/common/components/Overlay";
import { ToastBar } from "@/common/components/ToastBar";

/** A screen's place for the toast, while that screen is in front. */
export const ScreenToast = () => {
  const isFocused = useIsFocused();
  const isCovered = useOverlays(({ ids }) => ids.length > 0);
  return isFocused && !isCovered ? <ToastBar /> : null;
};
