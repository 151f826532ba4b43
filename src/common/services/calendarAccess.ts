import { changeSettings, useSettings } from "@/common/services/settings";
import { calendar } from "@/utils/services/calendar/calendar";
import { logAs } from "@/utils/services/logger";

const askSystem = async () =>
  (await calendar?.hasAccess()) || calendar?.requestAccess();

const askAndNote = async () => {
  const isGranted = !!(await askSystem().catch(logAs("ask for the calendar")));
  const calendarPermission = isGranted ? "granted" : "denied";
  if (useSettings.getState().calendarPermission !== calendarPermission) {
    await changeSettings({ calendarPermission }).catch(logAs("save settings"));
  }
  return isGranted;
};

let answer: Promise<boolean> | undefined;

/** Resolves to whether the app may use the calendar. Callers share one prompt. */
export const requestCalendarAccess = (): Promise<boolean> =>
  (answer ??= askAndNote().finally(() => (answer = undefined)));
