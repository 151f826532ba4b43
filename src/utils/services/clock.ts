import { getCalendars } from "expo-localization";
import { AppState } from "react-native";
import { create } from "zustand";
import { followZone } from "@/utils/functions/dates";
import { logError } from "@/utils/services/logger";
import { runAt } from "@/utils/services/timers";

const MINUTE_MS = 60_000;

const readClock = () => ({ now: new Date(), zone: getCalendars()[0].timeZone });

/** The time, to the minute, and the name of the device's zone. */
export const useClock = create(readClock);

/** Renews `useClock` each minute and on return to the app, until stopped. */
export const watchClock = (): (() => void) => {
  let cancelTick: (() => void) | undefined;
  const tick = () => {
    const { now, zone } = readClock();
    try {
      if (zone && zone !== useClock.getState().zone) followZone(zone);
    } catch (error) {
      logError("follow the time zone", error);
    }
    useClock.setState({ now, zone });
    cancelTick?.();
    cancelTick = runAt(+now + MINUTE_MS - (+now % MINUTE_MS), tick);
  };
  tick();
  const appState = AppState.addEventListener("change", tick);
  return () => {
    cancelTick?.();
    appState.remove();
  };
};
