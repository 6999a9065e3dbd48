import { z } from "zod/v3";

const launchTargetSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("home") }),
  z.object({ type: z.literal("habit"), habitId: z.string() }),
  z.object({ type: z.literal("sos"), habitId: z.string().optional() }),
  // Returns to a running session, and never starts one.
  z.object({ type: z.literal("sosEnd") }),
  z.object({ type: z.literal("logCraving") }),
  z.object({ type: z.literal("plans") }),
]);

/** What a notification, a quick action or a link opens. */
export type LaunchTarget = z.infer<typeof launchTargetSchema>;

/** `value` comes from the system, and another version of the app may have written it. */
export function parseLaunchTarget(value: unknown): LaunchTarget {
  return launchTargetSchema.safeParse(value).data ?? { type: "home" };
}
