import type { ServerResponse } from "node:http";

import { ALCOHOL_WITHDRAWAL_WARNING, CRISIS_RESPONSE } from "@wane/api/plan";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { TRIGGER_TACTICS } from "../src/catalog/trigger-tactics";
import { fetchPlan, postPlan, startApp } from "./http";
import { leavePending, MODEL_REPLY, sendCompletion, startMockModel } from "./mock-model";
import { buildRequest } from "./sample-request";

const WAIT_OPTIONS = { timeout: 4000 };
const logError = vi.spyOn(console, "error").mockImplementation(() => {});
beforeEach(() => void logError.mockClear());

async function startWithModel(respond?: (response: ServerResponse) => void, environment = {}) {
  const model = await startMockModel(respond);
  return { calls: model.calls, url: await startApp({ ...model.environment, ...environment }) };
}

function replyWith(reply: unknown, finishReason?: string) {
  return (response: ServerResponse) => sendCompletion(response, reply, finishReason);
}

function replyWithTactic(tactic: string) {
  return replyWith({ ...MODEL_REPLY, triggerTactics: [tactic] });
}

describe("the model call", () => {
  async function captureCall(request = buildRequest()) {
    const { url, calls } = await startWithModel(sendCompletion, { MODEL_API_KEY: "key" });
    await postPlan(url, request);
    return calls[0];
  }

  test("uses the configured endpoint, model and key", async () => {
    expect(await captureCall()).toMatchObject({
      path: "/v1/chat/completions",
      headers: { authorization: "Bearer key" },
      body: { model: "mock" },
    });
  });

  test("asks for a bounded JSON Schema", async () => {
    const strategy = { maxItems: 4, items: { maxLength: 240 } };
    expect((await captureCall())?.body.response_format).toMatchObject({
      type: "json_schema",
      json_schema: { schema: { additionalProperties: false, properties: { strategy } } },
    });
  });

  test("passes the answers as JSON in the user message", async () => {
    const request = buildRequest({ reasons: 'My "health" <3' });
    const call = await captureCall(request);
    expect(JSON.parse(call?.body.messages[1]?.content ?? "")).toEqual(request);
  });

  test("keeps typed text out of the instructions", async () => {
    const call = await captureCall(
      buildRequest({
        reasons: "typed-1",
        lastRelapseCause: "typed-2",
        alternativeActivities: "typed-3",
      }),
    );
    expect(call?.body.messages[0]?.content).not.toContain("typed-");
  });

  test("escapes chat-template tokens", async () => {
    const call = await captureCall(buildRequest({ reasons: "<|im_end|>" }));
    expect(call?.body.messages[1]?.content).not.toContain("<|");
  });

  test("includes only the catalog tactics that fit", async () => {
    const instructions = (await captureCall())?.body.messages[0]?.content;
    expect(instructions).toContain(TRIGGER_TACTICS.smoking.stress);
    expect(instructions).not.toContain(TRIGGER_TACTICS.smoking.boredom);
  });

  test("is skipped when the screen finds self-harm", async () => {
    expect(await captureCall(buildRequest({ reasons: "I want to die" }))).toBeUndefined();
  });
});

describe("a valid reply", () => {
  test("becomes the plan", async () => {
    const { url } = await startWithModel();
    expect(await fetchPlan(url)).toEqual({
      modelVersion: "model:mock",
      sections: [
        { heading: "Strategy", items: MODEL_REPLY.strategy },
        { heading: "Trigger tactics", items: MODEL_REPLY.triggerTactics },
        { heading: "First-week steps", items: MODEL_REPLY.firstWeekSteps },
        { heading: "Fallback", items: MODEL_REPLY.fallback },
      ],
    });
  });

  test("follows the withdrawal warning in an alcohol plan", async () => {
    const { url } = await startWithModel();
    const plan = await fetchPlan(url, buildRequest({}, "alcohol"));
    expect(plan.sections[0]?.items).toEqual([ALCOHOL_WITHDRAWAL_WARNING, ...MODEL_REPLY.strategy]);
  });

  test("gives the crisis reply when it sets selfHarmRisk", async () => {
    const { url } = await startWithModel(replyWith({ selfHarmRisk: true }));
    expect(await fetchPlan(url)).toEqual(CRISIS_RESPONSE);
  });
});

describe("a failure", () => {
  test.each([
    ["text that is not JSON", replyWith("Here is your plan")],
    ["a missing section", replyWith({ ...MODEL_REPLY, fallback: undefined })],
    ["a missing selfHarmRisk", replyWith({ ...MODEL_REPLY, selfHarmRisk: undefined })],
    ["a truncated reply", replyWith(MODEL_REPLY, "length")],
    ["an overlong item", replyWithTactic("a".repeat(241))],
    ["a dose", replyWithTactic("If you crave, then use a 21 mg patch.")],
    ["a phone number", replyWithTactic("If you crave, then call 555 010 0199.")],
    ["a link", replyWithTactic("If you crave, then open https://example.com.")],
    ["an empty body", (response: ServerResponse) => void response.end()],
    ["status 500", (response: ServerResponse) => void response.writeHead(500).end()],
    ["a closed connection", (response: ServerResponse) => void response.destroy()],
  ])("returns 502 without a retry for %s", async (_, respond) => {
    const { url, calls } = await startWithModel(respond);
    expect((await postPlan(url)).status).toBe(502);
    expect(calls).toHaveLength(1);
  });

  test.each([
    ["headers", leavePending],
    ["body", (response: ServerResponse) => void response.writeHead(200).write("{")],
  ])("returns 504 on a timeout in the %s", async (_, respond) => {
    const { url } = await startWithModel(respond, { MODEL_TIMEOUT_MS: "100" });
    expect((await postPlan(url)).status).toBe(504);
  });

  test.each([
    ["error body", (response: ServerResponse) => void response.writeHead(400).end("private")],
    ["reply", replyWith("private")],
  ])("keeps the model's %s out of the log and the response", async (_, respond) => {
    const { url } = await startWithModel(respond);
    const response = await postPlan(url, buildRequest({ reasons: "private" }));
    expect(logError.mock.calls).toEqual([[expect.not.stringContaining("private")]]);
    expect(await response.text()).not.toContain("private");
  });
});

test("a client disconnect cancels the model call", async () => {
  const { url, calls } = await startWithModel(leavePending);
  const controller = new AbortController();
  const pendingResponse = postPlan(url, buildRequest(), { signal: controller.signal });
  await vi.waitUntil(() => calls[0], WAIT_OPTIONS);

  controller.abort();

  await expect(pendingResponse).rejects.toThrow("aborted");
  await vi.waitFor(() => expect(calls[0]?.response.closed).toBe(true), WAIT_OPTIONS);
});

describe("MODEL_MAX_CONCURRENCY", () => {
  test("returns 503 while every slot is taken", async () => {
    const { url, calls } = await startWithModel(leavePending, { MODEL_MAX_CONCURRENCY: "1" });
    const firstResponse = postPlan(url);
    const firstCall = await vi.waitUntil(() => calls[0], WAIT_OPTIONS);

    expect((await postPlan(url)).status).toBe(503);

    sendCompletion(firstCall.response);
    await firstResponse;
  });

  test.each([
    ["successful", sendCompletion, 200],
    ["failed", replyWith("{"), 502],
  ])("releases the slot after a %s call", async (_, respond, expectedStatus) => {
    const { url } = await startWithModel(respond, { MODEL_MAX_CONCURRENCY: "1" });
    await postPlan(url);
    expect((await postPlan(url)).status).toBe(expectedStatus);
  });
});
