import type { ReactElement } from "react";
import { strings } from "../constants/strings";
import { useYearId } from "../hooks/useRecords";
import { EmptyState, Screen } from "./UI";

interface Props {
  title: string;
  children: ReactElement;
}

/** Holds back a screen that asks the server about a year until the phone knows which year. */
export function YearGate({ title, children }: Props): ReactElement {
  if (useYearId()) return children;
  return (
    <Screen title={title}>
      <EmptyState
        icon="calendar-outline"
        title={strings.figures.noYear}
        message={strings.figures.noYearHint}
      />
    </Screen>
  );
}
