/* global jest */
require("react-native-gesture-handler/jestSetup");
require("@shopify/flash-list/jestSetup");
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// gesture-handler 3 asks worklets for the UI runtime, which the jest (web) build of worklets lacks.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));
// Its Android entry calls TurboModuleRegistry.getEnforcing at import.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// The real sheet renders in jest too, but prints some 25 warnings per open.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
// jest-expo 58.0.16 has no ExpoNotificationChannelManager, so the import throws under the Android preset.
jest.mock("expo-notifications", () => ({
  SchedulableTriggerInputTypes: { DATE: "date", MONTHLY: "monthly" },
}));
