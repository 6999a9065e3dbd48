export function PlansBanner() {
  return null;
}
