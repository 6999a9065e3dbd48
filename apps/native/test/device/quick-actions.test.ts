import { Platform } from "react-native";

jest.mock("expo-quick-actions", () => ({
  initial: { id: "sos", title: "SOS" },
  setItems: jest.fn(async () => {}),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const { OS } = Platform;

/** Loads the service as a new process would. */
function loadService() {
  jest.resetModules();
  return { ...require("@/services/quick-actions"), library: require("expo-quick-actions") };
}

test("the app icon offers SOS and Log craving", async () => {
  const { deviceQuickActions, library } = loadService();
  await deviceQuickActions.register();

  const icon = OS === "ios" ? expect.stringMatching(/^symbol:/) : "ic_launcher";
  expect(library.setItems).toHaveBeenCalledWith([
    { id: "sos", title: "SOS", icon },
    { id: "logCraving", title: "Log craving", icon },
  ]);
});

test("the action that launched the app is reported to the first subscriber only", () => {
  const { deviceQuickActions } = loadService();
  const onAction = jest.fn();
  deviceQuickActions.subscribe(onAction)();
  deviceQuickActions.subscribe(onAction);

  expect(onAction.mock.calls).toEqual([[{ type: "sos" }]]);
});

test("an action chosen while the app runs is reported", () => {
  const { deviceQuickActions, library } = loadService();
  const onAction = jest.fn();
  deviceQuickActions.subscribe(onAction);
  library.addListener.mock.calls[0][0]({ id: "logCraving", title: "Log craving" });

  expect(onAction).toHaveBeenLastCalledWith({ type: "logCraving" });
});
