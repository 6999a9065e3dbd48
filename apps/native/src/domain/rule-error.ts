/** A write that a product rule refuses. Its message is shown to the user. */
export class RuleError extends Error {}

/** Takes the result of a `validate…` function. */
export function assertValid(problem: string | undefined): void {
  if (problem !== undefined) throw new RuleError(problem);
}
