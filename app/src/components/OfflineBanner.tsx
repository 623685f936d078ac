import type { ReactElement } from "react";
import { strings } from "../constants/strings";
import { useSync } from "../state/sync";
import { Banner } from "./UI";

export function OfflineBanner(): ReactElement | null {
  const isOnline = useSync((state) => state.isOnline);
  return isOnline ? null : (
    <Banner tone="warning" icon="cloud-offline-outline" message={strings.sync.offline} />
  );
}
