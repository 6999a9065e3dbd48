import { createORPCClient, ORPCError } from "@orpc/client";
import type { ContractRouterClient } from "@orpc/contract";
import { OpenAPILink } from "@orpc/openapi-client/fetch";
import { contract } from "@wane/api/contract";
import type { PlanRequest } from "@wane/api/plan-answers";

import type { PlanCallFailure } from "@/domain/plan";
import { SECOND_MS } from "@/domain/time";

const TIMEOUT_MS = 30 * SECOND_MS;
const FAILURE_BY_STATUS: Record<number, PlanCallFailure> = {
  429: "busy",
  503: "busy",
  504: "timeout",
};

/** `reply` is unvalidated: pass it to `parsePlanReply`. */
export type PlanCallResult = { reply: unknown } | { failure: PlanCallFailure };

export type PlanClient = {
  /** False in a build without a server address. */
  isAvailable: boolean;
  /** Never rejects. */
  requestPlan: (request: PlanRequest) => Promise<PlanCallResult>;
};

/** Separates a failed `fetch` from an unparsable body: both otherwise throw a plain Error. */
class ConnectionError extends Error {}

function classifyError(error: unknown): PlanCallFailure {
  if (error instanceof ConnectionError) return "offline";
  if (error instanceof ORPCError) return FAILURE_BY_STATUS[error.status] ?? "refused";
  return "malformed";
}

export function createPlanClient(serverUrl: string | undefined): PlanClient {
  if (!serverUrl) {
    return { isAvailable: false, requestPlan: async () => ({ failure: "unavailable" }) };
  }

  const client: ContractRouterClient<typeof contract> = createORPCClient(
    new OpenAPILink(contract, {
      url: serverUrl,
      // Omitting credentials keeps a proxy's cookie from becoming an identifier.
      fetch: (request, init) =>
        fetch(request, { ...init, credentials: "omit" }).catch((cause: unknown) => {
          throw new ConnectionError(`POST ${request.url} received no response`, { cause });
        }),
    }),
  );

  async function requestPlan(request: PlanRequest): Promise<PlanCallResult> {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    try {
      return { reply: await client.plan(request, { signal }) };
    } catch (error) {
      // Expo's fetch gives an abort no distinct error name.
      return { failure: signal.aborted ? "timeout" : classifyError(error) };
    }
  }

  return { isAvailable: true, requestPlan };
}
