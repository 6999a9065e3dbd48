// Native modules that the app imports directly. The rest are handed in as services.
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@lodev09/react-native-true-sheet", () =>
  require("@lodev09/react-native-true-sheet/mock"),
);
jest.mock("@lodev09/react-native-true-sheet/reanimated", () =>
  require("@lodev09/react-native-true-sheet/reanimated/mock"),
);
jest.mock("react-native-nitro-modules", () => ({}));
jest.mock("expo-crypto", () => ({ randomUUID: require("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({ useFonts: () => [true, null] }));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-linking", () => ({ createURL: (path) => `wane:/${path}` }));
jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));
jest.mock("expo-localization", () => {
  const { deviceLocale } = require("./device");
  return { useLocales: () => [deviceLocale], useCalendars: () => [deviceLocale] };
});
