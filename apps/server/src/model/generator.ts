import { ORPCError } from "@orpc/server";
import { formatModelVersion } from "@wane/api/plan";
import type { PlanRequest } from "@wane/api/plan-answers";
import OpenAI, { APIConnectionError, APIError } from "openai";

import type { ModelConfig } from "../config";
import type { PlanGenerator } from "../plan-generator";
import { buildMessages } from "./prompt";
import { InvalidReplyError, parseCompletion, REPLY_JSON_SCHEMA } from "./reply";

const MAX_REPLY_TOKENS = 2048;

/** Library error messages can quote the prompt or the reply, so none is passed on. */
function describeFailure(error: unknown): string {
  if (error instanceof InvalidReplyError) return error.message;
  if (error instanceof APIConnectionError) return "MODEL_BASE_URL is unreachable";
  if (error instanceof APIError) return `endpoint returned status ${error.status}`;
  return "reply is malformed";
}

function reportFailure(code: "BAD_GATEWAY" | "GATEWAY_TIMEOUT", reason: string) {
  const message = `Model call failed: ${reason}`;
  console.error(message);
  return new ORPCError(code, { message });
}

export function createModelGenerator(config: ModelConfig): PlanGenerator {
  const client = new OpenAI({
    baseURL: config.baseUrl,
    // The client requires a key; an endpoint without authentication ignores it.
    apiKey: config.apiKey ?? "none",
    maxRetries: 0,
    // Overrides OPENAI_LOG, whose debug level prints the answers.
    logLevel: "off",
  });
  let activeCallCount = 0;

  function requestCompletion(request: PlanRequest, signal: AbortSignal) {
    return client.chat.completions.create(
      {
        model: config.name,
        messages: buildMessages(request),
        max_tokens: MAX_REPLY_TOKENS,
        response_format: {
          type: "json_schema",
          json_schema: { name: "quit_plan", strict: true, schema: REPLY_JSON_SCHEMA },
        },
      },
      { signal },
    );
  }

  return async (request, clientSignal) => {
    if (activeCallCount >= config.maxConcurrency) {
      throw new ORPCError("SERVICE_UNAVAILABLE", { message: "MODEL_MAX_CONCURRENCY is reached" });
    }

    // The client's own timeout ends at the response headers; this one covers the body too.
    const timeoutSignal = AbortSignal.timeout(config.timeoutMs);
    const signal = AbortSignal.any(clientSignal ? [clientSignal, timeoutSignal] : [timeoutSignal]);
    activeCallCount += 1;
    try {
      const content = parseCompletion(await requestCompletion(request, signal));
      if (content === "crisis") return content;
      return { content, modelVersion: formatModelVersion(config.name) };
    } catch (error) {
      if (clientSignal?.aborted) throw new ORPCError("CLIENT_CLOSED_REQUEST");
      if (timeoutSignal.aborted) {
        throw reportFailure("GATEWAY_TIMEOUT", `no reply within ${config.timeoutMs} ms`);
      }
      throw reportFailure("BAD_GATEWAY", describeFailure(error));
    } finally {
      activeCallCount -= 1;
    }
  };
}
