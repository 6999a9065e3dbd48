import { isIPv6 } from "node:net";

import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import { expandIPv6 } from "hono/utils/ipaddr";

/** Each proxy appends its peer, so entries left of the trusted ones are the client's own claims. */
function getForwardedAddress(context: Context, trustedProxyCount: number): string | undefined {
  if (trustedProxyCount === 0) return undefined;
  return context.req.header("x-forwarded-for")?.split(",").at(-trustedProxyCount)?.trim();
}

/** Returns the rate-limit key: an IPv4 address, or the /64 prefix that one IPv6 client holds. */
export function getClientKey(context: Context, trustedProxyCount: number): string {
  const address =
    getForwardedAddress(context, trustedProxyCount) ?? getConnInfo(context).remote.address ?? "";
  const isIPv4Mapped = address.includes(".");
  return !isIPv4Mapped && isIPv6(address) ? expandIPv6(address).split(":", 4).join(":") : address;
}
