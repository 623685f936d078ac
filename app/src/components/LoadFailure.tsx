import { problemSchema } from "@textbook-tracker/domain";
import { isAxiosError } from "axios";
import type { ReactElement } from "react";
import { strings } from "../constants/strings";
import { EmptyState, ErrorState } from "./UI";

export const isUnreachable = (error: unknown): boolean => isAxiosError(error) && !error.response;

export function causeOf(error: unknown): string {
  if (isUnreachable(error)) return strings.figures.noAnswer;
  const body: unknown = isAxiosError(error) ? error.response?.data : undefined;
  return problemSchema.safeParse(body).data?.message ?? strings.figures.oddAnswer;
}

interface Props {
  error: unknown;
  offlineHint: string;
  onRetry: () => void;
}

/** Having no signal is an everyday state, so it does not look like an error. */
export function LoadFailure({ error, offlineHint, onRetry }: Props): ReactElement {
  if (!isUnreachable(error)) return <ErrorState message={causeOf(error)} onRetry={onRetry} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title={strings.figures.offline}
      message={offlineHint}
      action={{ label: strings.common.retry, icon: "refresh", onPress: onRetry }}
    />
  );
}
