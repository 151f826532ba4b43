import type { DeviceCalendar } from "@/utils/services/calendar/types";

/** A browser has no device calendar. */
export const calendar: DeviceCalendar | undefined = undefined;
