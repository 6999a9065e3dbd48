import { ORPCError } from "@orpc/server";
import type { MiddlewareHandler } from "hono";
import { rateLimiter } from "hono-rate-limiter";
import { bodyLimit } from "hono/body-limit";

import { getClientKey } from "./client-key";
import type { Config } from "./config";

const MAX_BODY_BYTES = 16 * 1024;

export function createRateLimit(config: Config): MiddlewareHandler {
  return rateLimiter({
    windowMs: 60_000,
    limit: config.rateLimitPerMinute,
    keyGenerator: (context) => getClientKey(context, config.trustedProxyCount),
    standardHeaders: false,
    handler: (context) => {
      context.header("Retry-After", "60");
      throw new ORPCError("TOO_MANY_REQUESTS");
    },
  });
}

const limitBodyStream = bodyLimit({
  maxSize: MAX_BODY_BYTES,
  onError: () => {
    throw new ORPCError("PAYLOAD_TOO_LARGE", { message: `Body exceeds ${MAX_BODY_BYTES} bytes` });
  },
});

/**
 * Node holds a body to its Content-Length, so a small one needs no further check. Skipping
 * `bodyLimit` for it avoids a web stream, which costs more than the rest of the request.
 */
export const limitBody: MiddlewareHandler = (context, next) =>
  Number(context.req.header("content-length")) <= MAX_BODY_BYTES
    ? next()
    : limitBodyStream(context, next);
