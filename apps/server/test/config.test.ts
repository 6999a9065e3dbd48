import { expect, test } from "vitest";

import { parseConfig } from "../src/config";

const MODEL = { MODEL_BASE_URL: "http://127.0.0.1:8080/v1", MODEL_NAME: "local" };

test("applies the defaults", () => {
  expect(parseConfig(MODEL)).toEqual({
    port: 3000,
    rateLimitPerMinute: 20,
    trustedProxyCount: 0,
    model: { baseUrl: MODEL.MODEL_BASE_URL, name: "local", timeoutMs: 25_000, maxConcurrency: 4 },
  });
});

test("treats an empty variable as unset", () => {
  expect(parseConfig({ ...MODEL, PORT: "", MODEL_API_KEY: " " })).toEqual(parseConfig(MODEL));
});

test("uses no model with PLAN_GENERATOR=catalog", () => {
  expect(parseConfig({ ...MODEL, PLAN_GENERATOR: "catalog" }).model).toBeUndefined();
});

test.each([
  ["MODEL_BASE_URL", undefined],
  ["MODEL_BASE_URL", "localhost:8080"],
  ["MODEL_NAME", undefined],
  ["MODEL_TIMEOUT_MS", "25s"],
  ["MODEL_MAX_CONCURRENCY", "0"],
  ["PLAN_GENERATOR", "random"],
  ["PORT", "70000"],
  ["RATE_LIMIT_PER_MINUTE", "-1"],
  ["TRUSTED_PROXY_COUNT", "true"],
  ["CORS_ORIGINS", "*"],
])("names %s when its value is %s", (name, value) => {
  expect(() => parseConfig({ ...MODEL, [name]: value })).toThrow(name);
});
