import { createProcedureClient, ORPCError } from "@orpc/server";
import type { PlanRequest } from "@wane/api/plan-answers";
import { Hono, type Context } from "hono";
import { cors } from "hono/cors";
import type { ContentfulStatusCode } from "hono/utils/http-status";

import { generateCatalogPlan } from "./catalog/generator";
import type { Config } from "./config";
import { createRateLimit, limitBody } from "./limits";
import { createModelGenerator } from "./model/generator";
import { batchRequests } from "./request-batch";
import { createRouter } from "./router";

/** Replies in oRPC's error format, which the app's client decodes. */
function sendError(error: Error, context: Context): Response {
  const orpcError = error instanceof ORPCError ? error : new ORPCError("INTERNAL_SERVER_ERROR");
  // An unexpected error's message could quote an answer, so only its type is logged.
  if (orpcError.status === 500) console.error(`Request failed: ${error.name}`);
  return context.json(orpcError.toJSON(), orpcError.status as ContentfulStatusCode);
}

function rejectMalformedJson(): never {
  throw new ORPCError("BAD_REQUEST", { message: "Body is not valid JSON" });
}

export function createApp(config: Config): Hono {
  const generatePlan = config.model ? createModelGenerator(config.model) : generateCatalogPlan;
  const callPlanProcedure = createProcedureClient(createRouter(generatePlan).plan);
  const { isAllowedOrigin } = config;
  const app = new Hono();

  if (isAllowedOrigin) {
    app.use(cors({ origin: (origin) => (isAllowedOrigin(origin) ? origin : null) }));
  }

  app.get("/health", (context) => context.json({ status: "ok" }));

  // The procedure validates the body. Calling it directly is faster than oRPC's HTTP handler.
  app.post("/plan", batchRequests, createRateLimit(config), limitBody, async (context) => {
    const body = await context.req.json<PlanRequest>().catch(rejectMalformedJson);
    // Reading `signal` allocates it, and only a model call can be cancelled.
    const signal = config.model && context.req.raw.signal;
    return context.json(await callPlanProcedure(body, { signal }));
  });

  return app.onError(sendError);
}
