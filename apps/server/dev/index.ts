import { parseConfig } from "../src/config";
import { startServer } from "../src/server";

const LOCALHOST_ORIGIN = /^https?:\/\/(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?$/;

const config = parseConfig({
  ...process.env,
  PLAN_GENERATOR: process.env.PLAN_GENERATOR || (process.env.MODEL_BASE_URL ? "model" : "catalog"),
});

await startServer({ ...config, isAllowedOrigin: (origin) => LOCALHOST_ORIGIN.test(origin) });
