import { Fragment, type ReactNode, useState } from "react";
import { useOverlays } from "@/common/components/Overlay";
import { useClock } from "@/utils/services/clock";

type InZoneProps = { children: ReactNode };

/**
 * Starts a tab afresh in a new time zone, as its rows and its search index hold
 * times. That would close its sheet, so it waits until none is open.
 */
export const InZone = ({ children }: InZoneProps) => {
  const zone = useClock((clock) => clock.zone);
  const [drawnIn, setDrawnIn] = useState(zone);
  const hasOverlay = useOverlays(({ ids }) => ids.length > 0);
  if (!hasOverlay && drawnIn !== zone) setDrawnIn(zone);
  return <Fragment key={drawnIn}>{children}</Fragment>;
};
