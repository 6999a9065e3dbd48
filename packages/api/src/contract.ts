import { oc } from "@orpc/contract";

import { planResponseSchema } from "./plan";
import { planRequestSchema } from "./plan-answers";

export const contract = {
  plan: oc
    .route({ method: "POST", path: "/plan" })
    .input(planRequestSchema)
    .output(planResponseSchema),
};
