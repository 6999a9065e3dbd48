import { parseConfig } from "./config";
import { startServer } from "./server";

try {
  await startServer(parseConfig(process.env));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
