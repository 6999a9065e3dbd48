import { spawn } from "node:child_process";
import { once } from "node:events";

/** Runs Node with `nodeArguments` and only the given variables, on a free loopback port. */
export function spawnServer(nodeArguments: string[], environment: Record<string, string> = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { HOST: "127.0.0.1", PORT: "0", ...environment },
  });
  let output = "";
  child.stdout.on("data", (chunk) => (output += chunk));
  child.stderr.on("data", (chunk) => (output += chunk));

  async function waitForUrl(): Promise<string> {
    await Promise.race([once(child.stdout, "data"), once(child, "close")]);
    const port = /listening on port (\d+)/.exec(output)?.[1];
    if (!port) throw new Error(`Server did not start: ${output}`);
    return `http://127.0.0.1:${port}`;
  }

  return { child, waitForUrl, getOutput: () => output };
}
