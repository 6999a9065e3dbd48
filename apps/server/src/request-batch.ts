import { setImmediate } from "node:timers/promises";

let pendingBatch: Promise<void> | undefined;

/**
 * Resumes all callers together, once the event loop has read every ready socket. Under load the
 * same code then runs back to back and stays in the CPU's caches. An idle server does not wait.
 */
export function waitForBatch(): Promise<void> {
  pendingBatch ??= setImmediate().then(() => {
    pendingBatch = undefined;
  });
  return pendingBatch;
}
