import { ask } from "@/utils/services/feedback";
import {
  MONTHLY_HOUR,
  type Notice,
  type Notifier,
} from "@/utils/services/notifier/types";
import { t } from "@/utils/translates/i18n";

// Short waits, since timers stop while a computer sleeps and overflow at 25 days.
const LONGEST_WAIT_MS = 30_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
let openListener: ((id: string) => void) | undefined;

const cancel = async (id: string) => {
  clearTimeout(timers.get(id));
  timers.delete(id);
};

const show = async ({ id, title, body }: Notice) => {
  const isOpened = await ask({
    title,
    detail: body,
    confirmLabel: t("action.open"),
    cancelLabel: t("action.close"),
  });
  if (isOpened) openListener?.(id);
};

const setAlarm = (at: Date, notice: Notice, then?: () => void): string => {
  void cancel(notice.id);
  const wait = () => {
    const left = at.getTime() - Date.now();
    if (left > 0) {
      timers.set(notice.id, setTimeout(wait, Math.min(left, LONGEST_WAIT_MS)));
      return;
    }
    timers.delete(notice.id);
    then?.();
    void show(notice);
  };
  wait();
  return notice.id;
};

const setMonthlyAlarm = (day: number, notice: Notice): string => {
  const now = new Date();
  const at = new Date(now.getFullYear(), now.getMonth(), day, MONTHLY_HOUR);
  if (at <= now) at.setMonth(at.getMonth() + 1);
  return setAlarm(at, notice, () => setMonthlyAlarm(day, notice));
};

/** Shows reminders in the page, which needs no permission. */
export const notifier: Notifier = {
  needsOpenPage: true,
  schedule: async (at, notice) => setAlarm(at, notice),
  scheduleMonthly: async (day, notice) => setMonthlyAlarm(day, notice),
  cancel,
  scheduledIds: async () => [...timers.keys()],
  permission: async () => ({ isGranted: true, isExact: true }),
  requestPermission: async () => undefined,
  requestExactTiming: async () => undefined,
  onOpen: (listener) => {
    openListener = listener;
    return () => (openListener = undefined);
  },
};
