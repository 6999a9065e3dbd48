import type { IncomingHttpHeaders, ServerResponse } from "node:http";
import { text } from "node:stream/consumers";

import { startHttpServer } from "./http";

export const MODEL_REPLY = {
  selfHarmRisk: false,
  strategy: ["Plan your evenings before they begin.", "Take one craving at a time."],
  triggerTactics: ["If stress hits, then walk for 10 minutes."],
  firstWeekSteps: ["Clear out the ashtrays.", "Tell a friend.", "Tune the piano."],
  fallback: ["If you slip, start again today.", "Call a quitline."],
};

export function sendCompletion(
  response: ServerResponse,
  reply: unknown = MODEL_REPLY,
  finishReason = "stop",
) {
  const content = typeof reply === "string" ? reply : JSON.stringify(reply);
  response.setHeader("content-type", "application/json");
  response.end(
    JSON.stringify({ choices: [{ finish_reason: finishReason, message: { content } }] }),
  );
}

export function leavePending() {}

type ModelCall = {
  path?: string;
  headers: IncomingHttpHeaders;
  body: { model: string; messages: { content: string }[]; response_format: unknown };
  response: ServerResponse;
};

/** Starts an OpenAI-compatible endpoint that records its calls and answers with `respond`. */
export async function startMockModel(respond: (response: ServerResponse) => void = sendCompletion) {
  const calls: ModelCall[] = [];
  const url = await startHttpServer((request, response) => {
    void text(request).then((body) => {
      calls.push({ path: request.url, headers: request.headers, body: JSON.parse(body), response });
      respond(response);
    });
  });
  const environment = { PLAN_GENERATOR: "model", MODEL_BASE_URL: `${url}/v1`, MODEL_NAME: "mock" };
  return { calls, environment };
}
