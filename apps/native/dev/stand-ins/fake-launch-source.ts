import type { LaunchTarget } from "@/domain/launch-target";

/** A target emitted while nothing is subscribed waits for the next launch, as on a phone. */
export function createFakeLaunchSource() {
  let listener: ((target: LaunchTarget) => void) | null = null;
  let launchTarget: LaunchTarget | null = null;

  return {
    emit: (target: LaunchTarget) => {
      if (listener) listener(target);
      else launchTarget = target;
    },
    subscribe: (nextListener: (target: LaunchTarget) => void) => {
      listener = nextListener;
      if (launchTarget) listener(launchTarget);
      launchTarget = null;
      return () => {
        listener = null;
      };
    },
  };
}
