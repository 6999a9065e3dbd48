import { once } from "node:events";

import { describe, expect, onTestFinished, test, vi } from "vitest";

import { fetchPlan, postPlan } from "./http";
import { leavePending, sendCompletion, startMockModel } from "./mock-model";
import { buildRequest } from "./sample-request";
import { spawnServer } from "./server-process";

vi.setConfig({ testTimeout: 60_000 });
const WAIT_OPTIONS = { timeout: 20_000 };

function spawnEntry(entryPath: string, environment?: Record<string, string>) {
  const server = spawnServer(["--import", "tsx", entryPath], environment);
  onTestFinished(() => void server.child.kill());
  return server;
}

describe("the production entry", () => {
  test("refuses to start without MODEL_BASE_URL", async () => {
    const server = spawnEntry("src/index.ts");
    const [exitCode] = await once(server.child, "close");
    expect(exitCode).toBe(1);
    expect(server.getOutput()).toContain("MODEL_BASE_URL");
  });

  test("logs its generator and nothing about requests", async () => {
    const server = spawnEntry("src/index.ts", { PLAN_GENERATOR: "catalog" });
    const url = await server.waitForUrl();
    await postPlan(url);
    await postPlan(url, buildRequest({ reasons: "I want to die" }));
    await postPlan(url, buildRequest({ triggers: "unknown" }));
    server.child.kill();
    await once(server.child, "close");

    expect(server.getOutput()).toBe(
      `Plan server listening on port ${new URL(url).port} with the catalog generator\nShutting down\n`,
    );
  });

  test("finishes a request in progress before it exits on SIGTERM", async () => {
    const model = await startMockModel(leavePending);
    const server = spawnEntry("src/index.ts", model.environment);
    const pendingResponse = postPlan(await server.waitForUrl());
    const call = await vi.waitUntil(() => model.calls[0], WAIT_OPTIONS);
    const exit = once(server.child, "close");

    server.child.kill("SIGTERM");
    await vi.waitUntil(() => server.getOutput().includes("Shutting down"), WAIT_OPTIONS);
    sendCompletion(call.response);

    expect((await pendingResponse).status).toBe(200);
    expect(await exit).toEqual([0, null]);
  });
});

describe("the dev entry", () => {
  test("uses the catalog without configuration", async () => {
    const url = await spawnEntry("dev/index.ts").waitForUrl();
    expect((await fetchPlan(url)).modelVersion).toMatch(/^catalog/);
  });

  test("uses the model when MODEL_BASE_URL is set", async () => {
    const { environment } = await startMockModel();
    const url = await spawnEntry("dev/index.ts", {
      ...environment,
      PLAN_GENERATOR: "",
    }).waitForUrl();
    expect((await fetchPlan(url)).modelVersion).toBe("model:mock");
  });

  test("allows a preflight from any localhost port", async () => {
    const url = await spawnEntry("dev/index.ts").waitForUrl();
    const response = await fetch(`${url}/plan`, {
      method: "OPTIONS",
      headers: { origin: "http://localhost:4173", "access-control-request-method": "POST" },
    });
    expect(response.headers.get("access-control-allow-origin")).toBe("http://localhost:4173");
  });
});
