/* global jest, beforeEach */
require("react-native-gesture-handler/jestSetup");
require("@shopify/flash-list/jestSetup");

jest.mock("@react-native-async-storage/async-storage", () =>
  require("./standIns/asyncStorage"),
);
jest.mock("expo-notifications", () => require("./standIns/notifications"));
jest.mock("expo-calendar/legacy", () => require("./standIns/calendar"));
jest.mock("expo-file-system", () => require("./standIns/fileSystem"));
jest.mock("expo-sharing", () => require("./standIns/sharing"));
jest.mock("expo-document-picker", () => require("./standIns/documentPicker"));
jest.mock("expo-localization", () => ({
  ...jest.requireActual("expo-localization"),
  getCalendars: () => [
    { timeZone: require("./standIns/phone").phone.timeZone },
  ],
}));

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
// Gesture Handler asks for the UI runtime, which the Jest build of worklets lacks.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));
// Its Android entry demands the native module at import.
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// The real sheet prints some 25 warnings each time it opens under Jest.
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));

// Every test starts on a fresh phone.
beforeEach(() => {
  require("./standIns/phone").phone.reset();
  require("./standIns/asyncStorage").disk.reset();
  require("./standIns/notifications").system.reset();
  require("./standIns/calendar").agenda.reset();
  require("./standIns/fileSystem").drive.reset();
  require("./standIns/sharing").shareDialog.reset();
  require("./standIns/documentPicker").picker.reset();
});
