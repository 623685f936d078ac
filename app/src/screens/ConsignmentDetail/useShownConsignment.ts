import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";
import { lookUpConsignment } from "../../api/consignments";
import { useConsignment, useWorkspace } from "../../hooks/useRecords";
import { useViewer } from "../../hooks/useViewer";
import { useSync } from "../../state/sync";
import type { ConsignmentView } from "../../sync/records";

interface Shown {
  consignment: ConsignmentView | undefined;
  isLoading: boolean;
}

/** An admin's phone holds only the warehouse's consignments, and asks the server for any other. */
export function useShownConsignment(id: string): Shown {
  const { records } = useWorkspace();
  const { user, syncedAt } = useViewer();
  const held = useConsignment(id);
  const enabled = !held && user.role === "state_admin";
  const { data, isLoading, refetch } = useQuery({
    queryKey: ["consignment", user.id, id],
    queryFn: () => lookUpConsignment(id),
    enabled,
  });
  useEffect(() => {
    if (enabled) void refetch();
  }, [enabled, refetch, syncedAt]);
  // The admin's own steps lie on top of the server's answer.
  useSync((state) => (enabled ? state.version : 0));
  return { consignment: held ?? (data && records.withOwnSteps(data)), isLoading };
}
