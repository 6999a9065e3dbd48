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

test("SOS and Log craving are registered at run time on iOS only", async () => {
  const { deviceQuickActions, library } = loadService();
  await deviceQuickActions.register();
  const titles = library.setItems.mock.calls.flat(2).map(({ title }) => title);

  expect(titles).toEqual(OS === "ios" ? ["SOS", "Log craving"] : []);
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
