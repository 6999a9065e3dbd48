export type PlanClient = {};

export function createPlanClient(_serverUrl: string | undefined): PlanClient {
  return {};
}
