import { refuseAction } from "@textbook-tracker/domain";
import type { ReactElement } from "react";
import { EmptyState, Screen } from "../../../components/UI";
import { strings } from "../../../constants/strings";
import { useConsignment, useUser } from "../../../hooks/useRecords";
import type { ConsignmentView } from "../../../sync/records";

const words = strings.receiving;

interface Props {
  title: string;
  shipmentId: string;
  onLeave: () => void;
  children: (consignment: ConsignmentView) => ReactElement;
}

/** Shows its screen while the user may receive the consignment, and otherwise says why not. */
export function WhileOpen({ title, shipmentId, onLeave, children }: Props): ReactElement {
  const user = useUser();
  const consignment = useConsignment(shipmentId);
  const refusal = consignment && refuseAction("count", user, consignment);
  if (consignment && !refusal) return children(consignment);
  return (
    <Screen title={title}>
      {refusal ? (
        <EmptyState
          icon="lock-closed-outline"
          title={words.closed}
          message={refusal.message}
          action={{ label: words.open, onPress: onLeave }}
        />
      ) : (
        <EmptyState icon="cube-outline" title={words.missing} message={words.missingHint} />
      )}
    </Screen>
  );
}
