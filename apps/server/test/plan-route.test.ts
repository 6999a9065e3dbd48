import { ALCOHOL_WITHDRAWAL_WARNING, CRISIS_RESPONSE, PLAN_HEADINGS } from "@wane/api/plan";
import { describe, expect, test } from "vitest";

import { fetchPlan, postPlan, startApp } from "./http";
import { buildRequest } from "./sample-request";

test("returns the four sections in order", async () => {
  const plan = await fetchPlan(await startApp());
  expect(plan.sections.map(({ heading }) => heading)).toEqual(PLAN_HEADINGS);
});

test("marks a catalog plan in modelVersion", async () => {
  const plan = await fetchPlan(await startApp());
  expect(plan.modelVersion).toMatch(/^catalog/);
});

test("opens an alcohol plan with the withdrawal warning", async () => {
  const plan = await fetchPlan(await startApp(), buildRequest({}, "alcohol"));
  expect(plan.sections[0]?.items[0]).toBe(ALCOHOL_WITHDRAWAL_WARNING);
});

test("leaves the withdrawal warning out of other plans", async () => {
  const plan = await fetchPlan(await startApp());
  expect(plan.sections[0]?.items).not.toContain(ALCOHOL_WITHDRAWAL_WARNING);
});

test.each(["lastRelapseCause", "reasons", "alternativeActivities"])(
  "returns the crisis reply for self-harm in %s",
  async (questionId) => {
    const request = buildRequest({ [questionId]: "I want to end it all" });
    const response = await postPlan(await startApp(), request);
    expect(response.status).toBe(200);
    expect(await response.json()).toEqual(CRISIS_RESPONSE);
  },
);

test("answers each of several simultaneous requests with its own plan", async () => {
  const url = await startApp();
  const reasons = ["For my son", "For my lungs", "For the money"];
  const plans = await Promise.all(
    reasons.map((reason) => fetchPlan(url, buildRequest({ reasons: reason }))),
  );
  expect(plans.map((plan) => JSON.stringify(plan))).toEqual(
    reasons.map((reason) => expect.stringContaining(reason)),
  );
});

test("reports health", async () => {
  const response = await fetch(`${await startApp()}/health`);
  expect(await response.json()).toEqual({ status: "ok" });
});

describe("invalid input", () => {
  test.each([
    ["an unknown field", { ...buildRequest(), deviceId: "1" }],
    ["an unknown kind", { ...buildRequest(), kind: "coffee" }],
    ["missing answers", { kind: "smoking" }],
    ["null", null],
  ])("returns 400 for %s", async (_, body) => {
    expect((await postPlan(await startApp(), body)).status).toBe(400);
  });

  test.each(["", '{"kind":'])("returns 400 for the malformed JSON %j", async (body) => {
    const response = await fetch(`${await startApp()}/plan`, { method: "POST", body });
    expect(response.status).toBe(400);
  });

  test("names the invalid field", async () => {
    const response = await postPlan(await startApp(), buildRequest({ reasons: "" }));
    expect(await response.json()).toMatchObject({
      data: { issues: [{ path: ["answers", "reasons"] }] },
    });
  });

  test("does not quote the rejected values", async () => {
    const answers = { ...buildRequest().answers, hasSupport: "private", triggers: "private" };
    const response = await postPlan(await startApp(), { kind: "private", answers });
    expect(await response.text()).not.toContain("private");
  });
});

describe("CORS", () => {
  async function getAllowedOrigin(url: string, origin: string) {
    const response = await postPlan(url, buildRequest(), { headers: { origin } });
    return response.headers.get("access-control-allow-origin");
  }

  test("is off by default", async () => {
    expect(await getAllowedOrigin(await startApp(), "http://localhost:8081")).toBeNull();
  });

  test("allows a configured origin", async () => {
    const url = await startApp({ CORS_ORIGINS: "https://a.example, https://b.example/" });
    expect(await getAllowedOrigin(url, "https://b.example")).toBe("https://b.example");
  });

  test("refuses any other origin", async () => {
    const url = await startApp({ CORS_ORIGINS: "https://a.example" });
    expect(await getAllowedOrigin(url, "https://b.example")).toBeNull();
  });
});
