import { z } from "zod";

const positiveInteger = z.coerce.number().int().positive();

const originSchema = z
  .url({ protocol: /^https?$/, error: "Expected origins such as https://example.com" })
  .transform((url) => new URL(url).origin);

const httpSchema = z.object({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(20),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: z
    .string()
    .transform((list) => list.split(","))
    .pipe(z.array(originSchema))
    .optional(),
  PLAN_GENERATOR: z.enum(["model", "catalog"]).default("model"),
});

const modelSchema = z.object({
  MODEL_BASE_URL: z.url({
    protocol: /^https?$/,
    error: "Expected a URL such as http://127.0.0.1:8080/v1, or PLAN_GENERATOR=catalog",
  }),
  MODEL_NAME: z.string({ error: "Expected the name of a model served at MODEL_BASE_URL" }),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TIMEOUT_MS: positiveInteger.max(600_000).default(25_000),
  MODEL_MAX_CONCURRENCY: positiveInteger.default(4),
});

export type ModelConfig = {
  baseUrl: string;
  name: string;
  apiKey?: string;
  timeoutMs: number;
  maxConcurrency: number;
};

export type Config = {
  host?: string;
  port: number;
  rateLimitPerMinute: number;
  trustedProxyCount: number;
  /** Undefined turns CORS off. */
  isAllowedOrigin?: (origin: string) => boolean;
  /** Undefined selects the catalog generator. */
  model?: ModelConfig;
};

type Environment = Record<string, string | undefined>;

/** Throws with one line per invalid variable. An empty variable counts as unset. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `${path.join(".")}: ${message}`);
  throw new Error(["Invalid configuration", ...lines].join("\n  "));
}

function parseModelConfig(environment: Environment): ModelConfig {
  const variables = parseEnvironment(modelSchema, environment);
  return {
    baseUrl: variables.MODEL_BASE_URL,
    name: variables.MODEL_NAME,
    apiKey: variables.MODEL_API_KEY,
    timeoutMs: variables.MODEL_TIMEOUT_MS,
    maxConcurrency: variables.MODEL_MAX_CONCURRENCY,
  };
}

export function parseConfig(environment: Environment): Config {
  const variables = parseEnvironment(httpSchema, environment);
  const origins = variables.CORS_ORIGINS;
  return {
    host: variables.HOST,
    port: variables.PORT,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    isAllowedOrigin: origins && ((origin) => origins.includes(origin)),
    model: variables.PLAN_GENERATOR === "model" ? parseModelConfig(environment) : undefined,
  };
}
