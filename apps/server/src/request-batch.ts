import { setImmediate } from "node:timers/promises";

import type { MiddlewareHandler } from "hono";

let pendingBatch: Promise<void> | undefined;

/**
 * Holds requests until the event loop has read every ready socket. Under load each later step then
 * runs for all of them in a row, and stays in the CPU's caches. An idle server does not wait.
 */
export const batchRequests: MiddlewareHandler = async (_, next) => {
  pendingBatch ??= setImmediate().then(() => {
    pendingBatch = undefined;
  });
  await pendingBatch;
  await next();
};
