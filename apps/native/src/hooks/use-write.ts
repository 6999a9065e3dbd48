import { useQueryClient } from "@tanstack/react-query";
import { useRef, useState } from "react";

import type { Database } from "@/db/database";
import type { WriteContext } from "@/db/queries/habits";
import { RuleError } from "@/domain/rule-error";
import { refreshClock } from "@/stores/clock-store";
import { readAccess } from "@/stores/entitlement-store";
import { incrementRevision } from "@/stores/revision-store";

import { useDatabase } from "./use-database";
import { useShowToast } from "./use-show-toast";

const WRITE_FAILED_MESSAGE =
  "That didn’t save. Check that your phone has free space, then try again.";

type Write = (database: Database, context: WriteContext) => void;

/**
 * Every database write goes through here, so that queries, notifications and the widget follow.
 * The returned function reports whether the write succeeded.
 */
export function useWriteWithHandler(onError: (message: string) => void): (write: Write) => boolean {
  const database = useDatabase();
  const queryClient = useQueryClient();

  return (write) => {
    const now = Date.now();
    try {
      write(database, { now, access: readAccess(now) });
    } catch (error) {
      onError(error instanceof RuleError ? error.message : WRITE_FAILED_MESSAGE);
      return false;
    }
    refreshClock();
    incrementRevision();
    void queryClient.invalidateQueries();
    return true;
  };
}

/** For an action outside a form. A failure shows as a toast. */
export function useWrite(): (write: Write) => boolean {
  const showToast = useShowToast();
  return useWriteWithHandler(showToast);
}

/** For a form, which shows `errorMessage`. Calls after the first success are ignored. */
export function useSubmit() {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const hasSucceeded = useRef(false);
  const runWrite = useWriteWithHandler(setErrorMessage);

  function submit(write: Write): boolean {
    if (hasSucceeded.current) return false;
    setErrorMessage(null);
    hasSucceeded.current = runWrite(write);
    return hasSucceeded.current;
  }

  return { submit, errorMessage, hasSubmitted: () => hasSucceeded.current };
}
