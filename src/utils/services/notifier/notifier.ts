import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import {
  MONTHLY_HOUR,
  type Notice,
  type Notifier,
} from "@/utils/services/notifier/types";
import { t } from "@/utils/translates/i18n";

const channelId = "reminders";
const isAndroid = Platform.OS === "android";

// Without a handler, a reminder that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const createChannel = async () => {
  if (!isAndroid) return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t("reminders.channel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
};

const schedule = async (
  { id, title, body }: Notice,
  trigger: Notifications.SchedulableNotificationTriggerInput,
) => {
  // Android would schedule without permission, and then show nothing.
  if (!(await Notifications.getPermissionsAsync()).granted) return null;
  await createChannel();
  // With a time that has come, iOS throws and Android shows nothing.
  const isDue = "date" in trigger && +trigger.date <= Date.now();
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: isDue ? { channelId } : { ...trigger, channelId },
  });
};

export const notifier: Notifier = {
  needsOpenPage: false,

  schedule: (date, notice) =>
    schedule(notice, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
    }),

  // The calendar trigger throws on Android; this one works on both.
  scheduleMonthly: (day, notice) =>
    schedule(notice, {
      type: Notifications.SchedulableTriggerInputTypes.MONTHLY,
      day,
      hour: MONTHLY_HOUR,
      minute: 0,
    }),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    ),

  permission: async () => {
    const { granted } = await Notifications.getPermissionsAsync();
    const [exact, channel] = isAndroid
      ? await Promise.all([
          Notifications.getExactAlarmPermissionsAsync(),
          Notifications.getNotificationChannelAsync(channelId),
        ])
      : [];
    const { NONE, DEFAULT } = Notifications.AndroidImportance;
    const importance = channel?.importance ?? DEFAULT;
    return {
      // The permission stays granted when the user turns the channel off.
      isGranted: granted && importance !== NONE,
      isAudible: importance >= DEFAULT,
      // Where the permission cannot be asked for, a warning would not help.
      isExact: !exact || exact.granted || !exact.canAskAgain,
    };
  },

  requestPermission: async () => {
    // Android shows no prompt until a channel exists.
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  requestExactTiming: async () => {
    await Notifications.requestExactAlarmPermissionsAsync();
  },

  onOpen: (listener) => {
    const report = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.identifier);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription =
      Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
