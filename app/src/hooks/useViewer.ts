import type { User } from "@textbook-tracker/domain";
import { useFromWorkspace, useUser, useYearId } from "./useRecords";

/** Whose figures to show, for which year, and when to fetch them again. */
export interface Viewer {
  user: User;
  yearId: string;
  syncedAt: number | null;
}

export function useViewer(): Viewer {
  return {
    user: useUser(),
    yearId: useYearId(),
    syncedAt: useFromWorkspace((workspace) => workspace.syncedAt),
  };
}
