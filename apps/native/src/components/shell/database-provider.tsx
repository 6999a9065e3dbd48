import { useQuery } from "@tanstack/react-query";
import type { PropsWithChildren } from "react";

import { prepareDatabase } from "@/db/database";
import { DatabaseContext } from "@/hooks/use-database";
import { useServices } from "@/hooks/use-services";

import { FailureScreen } from "./failure-screen";

/** Opens and migrates the database. One that fails is left as it is, for Retry or an update. */
export function DatabaseProvider({ children }: PropsWithChildren) {
  const { openDatabase } = useServices();
  const {
    data: database,
    errorUpdateCount,
    refetch,
  } = useQuery({
    queryKey: ["database"],
    queryFn: async () => prepareDatabase(await openDatabase()),
    // A static query is exempt from the invalidation that follows each write.
    staleTime: "static",
    structuralSharing: false,
  });

  if (database) return <DatabaseContext value={database}>{children}</DatabaseContext>;
  if (errorUpdateCount === 0) return null;
  return (
    <FailureScreen
      title="Your data didn’t open."
      message="Nothing has been deleted. Check that your phone has free space, then try again."
      onRetry={() => void refetch()}
    />
  );
}
