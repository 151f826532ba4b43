import { ask } from "@/utils/services/feedback";
import {
  MONTHLY_HOUR,
  type Notice,
  type Notifier,
} from "@/utils/services/notifier/types";
import { runAt } from "@/utils/services/timers";
import { t } from "@/utils/translates/i18n";

/** What cancels each alarm, by its id. */
const alarms = new Map<string, () => void>();
let openListener: ((id: string) => void) | undefined;

const cancel = async (id: string) => {
  alarms.get(id)?.();
  alarms.delete(id);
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
  const ring = () => {
    alarms.delete(notice.id);
    then?.();
    void show(notice);
  };
  alarms.set(notice.id, runAt(at.getTime(), ring));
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
  scheduledIds: async () => [...alarms.keys()],
  permission: async () => ({ isGranted: true, isAudible: true, isExact: true }),
  requestPermission: async () => undefined,
  requestExactTiming: async () => undefined,
  onOpen: (listener) => {
    openListener = listener;
    return () => (openListener = undefined);
  },
};
