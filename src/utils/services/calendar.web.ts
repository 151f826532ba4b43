import type { DeviceCalendar } from "@/utils/services/calendarTypes";

/** A browser has no device calendar. */
export const calendar: DeviceCalendar | undefined = undefined;
