import { createPlanClient } from "@/services/plan-client";

import { SMOKING_ANSWERS } from "../../dev/scenarios/seed-plan";
import { CANNED_PLAN } from "../fakes/fake-plan-client";

const SERVER_URL = "https://plan.example";
const REQUEST = { kind: "smoking", answers: SMOKING_ANSWERS };
const JSON_HEADERS = { "content-type": "application/json" };

const fetchMock = jest.fn();
global.fetch = fetchMock;

function mockResponse(body: string, status = 200, headers = JSON_HEADERS) {
  fetchMock.mockResolvedValueOnce(new Response(body, { status, headers }));
}

function requestPlan(serverUrl = SERVER_URL) {
  return createPlanClient(serverUrl).requestPlan(REQUEST);
}

test("a successful call returns the body", async () => {
  mockResponse(JSON.stringify(CANNED_PLAN));

  expect(await requestPlan()).toEqual({ reply: CANNED_PLAN });
});

test("the request holds the kind and the answers, and no identifier", async () => {
  mockResponse(JSON.stringify(CANNED_PLAN));
  await requestPlan();
  const [request, init] = fetchMock.mock.calls[0];

  expect(`${request.method} ${request.url}`).toBe("POST https://plan.example/plan");
  expect(await request.json()).toEqual(REQUEST);
  expect(Object.fromEntries(request.headers)).toEqual(JSON_HEADERS);
  expect(init.credentials).toBe("omit");
});

test("an address with a path and a trailing slash keeps its path", async () => {
  mockResponse(JSON.stringify(CANNED_PLAN));
  await requestPlan("https://plan.example/wane/");

  expect(fetchMock.mock.calls[0][0].url).toBe("https://plan.example/wane/plan");
});

test.each([
  [400, "refused"],
  [429, "busy"],
  [502, "refused"],
  [503, "busy"],
  [504, "timeout"],
])("status %i is reported as %s", async (status, failure) => {
  mockResponse("<html></html>", status, { "content-type": "text/html" });

  expect(await requestPlan()).toEqual({ failure });
});

test("a truncated body is reported as malformed", async () => {
  mockResponse('{"sections": [');

  expect(await requestPlan()).toEqual({ failure: "malformed" });
});

test("a failed connection is reported as offline", async () => {
  fetchMock.mockRejectedValueOnce(new Error("fetch failed"));

  expect(await requestPlan()).toEqual({ failure: "offline" });
});

test("an abort by the 30-second signal is a timeout, whatever the error's name", async () => {
  const controller = new AbortController();
  const timeoutSpy = jest.spyOn(AbortSignal, "timeout").mockReturnValueOnce(controller.signal);
  fetchMock.mockImplementationOnce(
    ({ signal }) =>
      new Promise((_, reject) => {
        signal.addEventListener("abort", () => reject(new Error("fetch failed")));
        controller.abort();
      }),
  );

  expect(await requestPlan()).toEqual({ failure: "timeout" });
  expect(timeoutSpy).toHaveBeenCalledWith(30_000);
});

test.each([undefined, ""])("the client is unavailable with the address %p", async (serverUrl) => {
  const client = createPlanClient(serverUrl);

  expect(client.isAvailable).toBe(false);
  expect(await client.requestPlan(REQUEST)).toEqual({ failure: "unavailable" });
  expect(fetchMock).not.toHaveBeenCalled();
});
