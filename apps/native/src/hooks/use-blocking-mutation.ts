import { useMutation } from "@tanstack/react-query";

/** A mutation whose pending state renders before `run` occupies the JavaScript thread. */
export function useBlockingMutation<Result, Input = void>(
  run: (input: Input) => Result | Promise<Result>,
) {
  return useMutation({
    mutationFn: async (input: Input) => {
      await new Promise<void>((resolve) => setTimeout(resolve));
      return run(input);
    },
  });
}
