import { Platform } from "react-native";

const isAndroid = Platform.OS === "android";

/** The system's side of expo-notifications. */
export const system = {
  reset() {
    this.permission = "undetermined";
    this.userAllows = true;
    this.allowsExact = false;
    this.channels = new Map();
    /** What the library lists. On Android this can outlive `alarms`. */
    this.listed = new Map();
    this.alarms = new Map();
    this.shown = [];
    this.listeners = new Set();
    this.lastResponse = null;
  },
  /** Fires the dated alarms that are due, and returns all titles shown so far. */
  deliver(now = Date.now()) {
    for (const [id, { content, trigger }] of this.alarms) {
      if (trigger.type !== "date" || trigger.date > now) continue;
      this.alarms.delete(id);
      this.listed.delete(id);
      this.show({ content, trigger });
    }
    return this.shown;
  },
  show({ content, trigger }) {
    const isMuted =
      this.channels.get(trigger.channelId)?.importance ===
      AndroidImportance.NONE;
    if (this.permission === "granted" && !isMuted) {
      this.shown.push(content.title);
    }
  },
  tap(identifier) {
    this.lastResponse = { notification: { request: { identifier } } };
    this.listeners.forEach((listener) => listener(this.lastResponse));
  },
};
system.reset();

export const SchedulableTriggerInputTypes = {
  CALENDAR: "calendar",
  DATE: "date",
  MONTHLY: "monthly",
};
export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6 };

export const setNotificationHandler = () => undefined;

// Once a channel exists, only the user can raise its importance.
export const setNotificationChannelAsync = async (id, { importance }) => {
  if (!system.channels.has(id)) system.channels.set(id, { id, importance });
};

export const getNotificationChannelAsync = async (id) =>
  system.channels.get(id) ?? null;

export const getPermissionsAsync = async () => ({
  status: system.permission,
  granted: system.permission === "granted",
  canAskAgain: system.permission !== "denied",
});

export const requestPermissionsAsync = async () => {
  const canPrompt = !isAndroid || system.channels.size > 0;
  if (canPrompt && system.permission === "undetermined") {
    system.permission = system.userAllows ? "granted" : "denied";
  }
  return getPermissionsAsync();
};

export const getExactAlarmPermissionsAsync = async () => {
  if (!isAndroid) throw new Error("Exact alarms are not available on iOS");
  return { granted: system.allowsExact, canAskAgain: true };
};

export const requestExactAlarmPermissionsAsync = async () => {
  system.allowsExact = system.userAllows;
  return getExactAlarmPermissionsAsync();
};

export const scheduleNotificationAsync = async (request) => {
  const { identifier, trigger } = request;
  if (isAndroid && trigger.type === "calendar") {
    throw new Error("Trigger of type: calendar is not supported on Android.");
  }
  if (!trigger.type) {
    system.show(request);
    return identifier;
  }
  if (!isAndroid && trigger.date <= Date.now()) {
    throw new Error("time interval must be greater than 0");
  }
  const others = system.alarms.size - Number(system.alarms.has(identifier));
  if (isAndroid && others >= 500) {
    throw new Error("Maximum limit of concurrent alarms 500 reached");
  }
  // iOS drops what it has no room for, and says nothing.
  if (!isAndroid && others >= 64) return identifier;
  system.listed.set(identifier, request);
  system.alarms.set(identifier, request);
  return identifier;
};

export const cancelScheduledNotificationAsync = async (identifier) => {
  system.listed.delete(identifier);
  system.alarms.delete(identifier);
};

export const getAllScheduledNotificationsAsync = async () => [
  ...system.listed.values(),
];

export const getLastNotificationResponse = () => system.lastResponse;

export const clearLastNotificationResponse = () => {
  system.lastResponse = null;
};

export const addNotificationResponseReceivedListener = (listener) => {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
};
