import { useEffect } from "react";
import { navigation } from "@/app/navigation";
import { useOverlays } from "@/common/components/Overlay";
import { useWaitingLayers } from "@/common/services/layers";
import { captureBack } from "@/utils/services/browser/page";

/**
 * Whether a sheet or dialog is in front of the screens. While all of them wait
 * unseen, Back leads back to them instead of closing one.
 */
export const useIsCovered = (): boolean => {
  const { count, screen } = useWaitingLayers();
  const isCovered = useOverlays(({ ids }) => ids.length > count);
  useEffect(() => {
    if (isCovered || screen === undefined) return undefined;
    return captureBack(() =>
      navigation.getRootState()?.index
        ? navigation.goBack()
        : navigation.navigate("Tabs", { screen }),
    );
  }, [isCovered, screen]);
  return isCovered;
};
