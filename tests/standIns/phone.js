import { AppState, DeviceEventEmitter, Platform } from "react-native";

const isAndroid = Platform.OS === "android";

/** The phone itself: its zone, its Back button, and whether the app is in front. */
export const phone = {
  reset() {
    // Date stays in the zone of the launch when this changes, as in Hermes.
    this.timeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;
    this.listeners = new Set();
    this.releaseTimers = undefined;
    AppState.currentState = "active";
    AppState.addEventListener.mockImplementation((type, listener) => {
      if (type === "change") this.listeners.add(listener);
      return { remove: () => this.listeners.delete(listener) };
    });
  },
  announce(state) {
    AppState.currentState = state;
    [...this.listeners].forEach((listener) => listener(state));
  },
  /** On Android, a timer that is set from now on waits for `returnToApp`. */
  leaveApp() {
    if (isAndroid) this.releaseTimers = holdTimers();
    this.announce("background");
  },
  returnToApp() {
    this.releaseTimers?.();
    this.announce("active");
  },
  travelTo(timeZone) {
    this.leaveApp();
    this.timeZone = timeZone;
    this.returnToApp();
  },
  pressBack() {
    DeviceEventEmitter.emit("hardwareBackPress");
  },
};
phone.reset();

const holdTimers = () => {
  const { setTimeout } = globalThis;
  let held = [];
  globalThis.setTimeout = (job, ms) =>
    setTimeout(() => (held ? held.push(job) : job()), ms);
  return () => {
    globalThis.setTimeout = setTimeout;
    held?.forEach((job) => setTimeout(job));
    held = undefined;
  };
};

// React Native's own scheduler runs these, also in the background.
globalThis.requestIdleCallback = (job) => setImmediate(job);
