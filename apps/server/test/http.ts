import { once } from "node:events";
import { createServer, type RequestListener } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";
import { planResponseSchema } from "@wane/api/plan";
import { onTestFinished } from "vitest";

import { createApp } from "../src/app";
import { parseConfig } from "../src/config";
import { buildRequest } from "./sample-request";

/** Listens on a free loopback port until the test ends, and returns the URL. */
export async function startHttpServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, "127.0.0.1");
  await once(server, "listening");
  onTestFinished(() => {
    server.close();
    server.closeAllConnections();
  });
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export function startApp(environment: Record<string, string> = {}) {
  const app = createApp(parseConfig({ PLAN_GENERATOR: "catalog", ...environment }));
  const handleRequest = getRequestListener(app.fetch);
  return startHttpServer((request, response) => void handleRequest(request, response));
}

export function postPlan(
  url: string,
  body: unknown = buildRequest(),
  options: { headers?: Record<string, string>; signal?: AbortSignal } = {},
) {
  return fetch(`${url}/plan`, {
    method: "POST",
    body: JSON.stringify(body),
    headers: { "content-type": "application/json", ...options.headers },
    signal: options.signal,
  });
}

export async function fetchPlan(url: string, request = buildRequest()) {
  const response = await postPlan(url, request);
  return planResponseSchema.parse(await response.json());
}
