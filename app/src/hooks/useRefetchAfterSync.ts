import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";

/** Asks again whenever the screen comes into view, and after each sync while it is there. */
export function useRefetchAfterSync(
  refetch: () => Promise<unknown>,
  syncedAt: number | null,
): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) void refetch();
  }, [isFocused, refetch, syncedAt]);
}
