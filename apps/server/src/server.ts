import { once } from "node:events";
import { createServer, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";

import { createApp } from "./app";
import type { Config } from "./config";

const SHUTDOWN_MARGIN_MS = 3000;

/** Lets requests in progress finish, for at most `timeoutMs`. */
function closeServer(server: Server, timeoutMs: number): void {
  console.info("Shutting down");
  server.close();
  setTimeout(() => server.closeAllConnections(), timeoutMs).unref();
}

export async function startServer(config: Config): Promise<void> {
  const handleRequest = getRequestListener(createApp(config).fetch);
  const server = createServer((request, response) => void handleRequest(request, response));
  await once(server.listen(config.port, config.host), "listening");

  const shutdownTimeoutMs = (config.model?.timeoutMs ?? 0) + SHUTDOWN_MARGIN_MS;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => closeServer(server, shutdownTimeoutMs));
  }

  const { port } = server.address() as AddressInfo;
  const generator = config.model ? `model generator (${config.model.name})` : "catalog generator";
  console.info(`Plan server listening on port ${port} with the ${generator}`);
}
