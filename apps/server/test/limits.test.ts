import { describe, expect, test } from "vitest";

import { postPlan, startApp } from "./http";
import { buildRequest } from "./sample-request";

describe.each([
  ["Content-Length", (body: string) => body],
  ["chunked encoding", (body: string) => new Blob([body]).stream()],
])("body limit with %s", (_, encodeBody) => {
  test.each([
    [200, 16_384],
    [413, 16_385],
  ])("returns %i for %i bytes", async (expectedStatus, byteCount) => {
    const body = encodeBody(JSON.stringify(buildRequest()).padEnd(byteCount));
    const response = await fetch(`${await startApp()}/plan`, {
      method: "POST",
      body,
      duplex: "half",
    });
    expect(response.status).toBe(expectedStatus);
  });
});

describe("rate limit", () => {
  const ONE_PER_MINUTE = { RATE_LIMIT_PER_MINUTE: "1" };
  const BEHIND_PROXY = { ...ONE_PER_MINUTE, TRUSTED_PROXY_COUNT: "1" };

  async function postForwarded(url: string, forwardedFor: string) {
    const headers = { "x-forwarded-for": forwardedFor };
    return (await postPlan(url, buildRequest(), { headers })).status;
  }

  test("returns 429 with Retry-After over the limit", async () => {
    const url = await startApp(ONE_PER_MINUTE);
    await postPlan(url);
    const response = await postPlan(url);
    expect(response.status).toBe(429);
    expect(response.headers.get("retry-after")).toBe("60");
  });

  test("does not apply to the health route", async () => {
    const url = await startApp(ONE_PER_MINUTE);
    await postPlan(url);
    expect((await fetch(`${url}/health`)).status).toBe(200);
  });

  test("ignores X-Forwarded-For by default", async () => {
    const url = await startApp(ONE_PER_MINUTE);
    await postForwarded(url, "192.0.2.1");
    expect(await postForwarded(url, "192.0.2.2")).toBe(429);
  });

  test.each([
    ["192.0.2.1", "192.0.2.2"],
    ["::ffff:192.0.2.1", "::ffff:192.0.2.2"],
    ["2001:db8:0:1::1", "2001:db8:0:2::1"],
  ])("counts %s and %s separately behind a trusted proxy", async (first, second) => {
    const url = await startApp(BEHIND_PROXY);
    await postForwarded(url, first);
    expect(await postForwarded(url, second)).toBe(200);
  });

  test("ignores addresses that the client prepended", async () => {
    const url = await startApp(BEHIND_PROXY);
    await postForwarded(url, "198.51.100.1, 192.0.2.1");
    expect(await postForwarded(url, "198.51.100.2, 192.0.2.1")).toBe(429);
  });

  test("counts an IPv6 /64 as one client", async () => {
    const url = await startApp(BEHIND_PROXY);
    await postForwarded(url, "2001:db8::1");
    expect(await postForwarded(url, "2001:db8::2")).toBe(429);
  });
});
