import type { ReactElement } from "react";
import { Screen } from "../../components/UI";
import { strings } from "../../constants/strings";

export function Scan(): ReactElement {
  return <Screen title={strings.common.tabs.Scan} />;
}
