import { screen } from "@testing-library/react-native";

import { choose, openTab, press, typeInto } from "../support/actions";
import { setDeviceLocale } from "../support/device";
import { renderApp } from "../support/render-app";

async function openResources(options = {}) {
  const app = await renderApp(options);
  await openTab("Resources");
  return app;
}

test("acceptance check 12: the withdrawal guidance and the region's helplines show offline", async () => {
  await openResources({ beforeLaunch: ({ services }) => services.billing.setBehaviour("offline") });

  expect(screen.getByText(/Get medical help before you stop/)).toBeVisible();
  expect(
    screen.getByRole("button", { name: /^Call 988 Suicide & Crisis Lifeline, 988,/ }),
  ).toBeVisible();
  expect(screen.getByText(/not medical advice/)).toBeVisible();
});

test("the guidance says who is at risk and when to call emergency services", async () => {
  await openResources();
  await press(/Know the warning signs/);

  expect(screen.getByText("Drink daily or almost daily")).toBeVisible();
  expect(screen.getByText("A seizure or fit")).toBeVisible();
});

test("a tap dials", async () => {
  const { services } = await openResources();
  await press(/^Call SAMHSA/);

  expect(services.system.openUrl).toHaveBeenCalledWith("tel:18006624357");
});

test("with no dialer, the number can be copied", async () => {
  const { services } = await openResources();
  services.system.openUrl.mockRejectedValueOnce(new Error("No activity found"));
  await press(/^Call SAMHSA/);
  await press("Copy number");

  expect(services.system.copyText).toHaveBeenCalledWith("1-800-662-4357");
});

test("another region can be found by search", async () => {
  await openResources();
  await press("United States");
  await typeInto("Search regions", "AUSTRALIA ");
  await choose("Australia");

  expect(screen.getByRole("button", { name: /^Call Lifeline, 13 11 14/ })).toBeVisible();
});

test("an unlisted region gets general advice and no number", async () => {
  setDeviceLocale({ regionCode: "AQ" });
  await openResources();

  expect(screen.getByText(/call your local emergency number/)).toBeVisible();
  expect(screen.queryByRole("button", { name: /^Call / })).toBeNull();
});
