import {
  consignmentNumber,
  discrepanciesOf,
  hasOpenDiscrepancy,
  isOpen,
  isReceived,
  mayAct,
  receivedLines,
  resolutionsFor,
  type Action,
  type Discrepancy,
  type ResolutionKind,
  type User,
} from "@textbook-tracker/domain";
import { useState, type ReactElement } from "react";
import { ConsignmentFacts } from "../../components/ConsignmentFacts";
import { OfflineBanner } from "../../components/OfflineBanner";
import {
  Button,
  Card,
  DetailRow,
  ErrorState,
  Screen,
  SectionTitle,
  SkeletonCards,
  Text,
} from "../../components/UI";
import { strings } from "../../constants/strings";
import { useWorkspace } from "../../hooks/useRecords";
import { useTitleName } from "../../hooks/useTitleName";
import type { StackProps } from "../../navigation/routes";
import { notify } from "../../state/notices";
import { syncNow } from "../../state/sync";
import type { ConsignmentView } from "../../sync/records";
import { explainError } from "../../utils/explain";
import { LineCard } from "./components/LineCard";
import { StepSheet, type Step } from "./components/StepSheet";
import { Timeline } from "./components/Timeline";
import { printNote } from "./printNote";
import { useShownConsignment } from "./useShownConsignment";

const words = strings.tracking.detail;

function whatComesNext(consignment: ConsignmentView, user: User): string {
  if (consignment.isCancelRequested) return words.cancelPending;
  if (mayAct("confirm", user, consignment)) return words.yourTurn;
  if (isOpen(consignment.status)) return words.waitingFor(consignment.to.name);
  if (!hasOpenDiscrepancy(consignment)) return words.finished;
  if (mayAct("resolve", user, consignment)) return words.youResolve;
  return consignment.to.kind === "school" ? words.blockResolves : words.stateResolves;
}

export function ConsignmentDetail({
  navigation,
  route,
}: StackProps<"ConsignmentDetail">): ReactElement {
  const { shipmentId } = route.params;
  const workspace = useWorkspace();
  const { consignment, isLoading } = useShownConsignment(shipmentId);
  const nameOf = useTitleName();
  const [step, setStep] = useState<Step | null>(null);

  if (!consignment) {
    return (
      <Screen title={words.title}>
        {isLoading ? (
          <SkeletonCards />
        ) : (
          <ErrorState
            title={words.missing}
            message={words.missingHint}
            onRetry={() => void syncNow()}
          />
        )}
      </Screen>
    );
  }

  const { user } = workspace;
  const { status, vehicle, replacesId, bundleCount } = consignment;
  const isSender = consignment.from.id === user.unit.id;
  const may = (action: Action): boolean =>
    !consignment.isCancelRequested && mayAct(action, user, consignment);
  const received = receivedLines(consignment);
  const discrepancies = new Map(discrepanciesOf(consignment).map((each) => [each.titleId, each]));

  const waysToResolve = (discrepancy?: Discrepancy): ResolutionKind[] =>
    discrepancy && !discrepancy.resolution && may("resolve")
      ? resolutionsFor(discrepancy).filter((kind) => kind !== "replacement" || isSender)
      : [];

  function resolve(titleId: string, kind: ResolutionKind): void {
    if (kind === "replacement")
      navigation.navigate("NewDispatch", { replaces: { shipmentId, titleIds: [titleId] } });
    else setStep({ action: "resolve", titleId, kind });
  }

  return (
    <Screen
      title={consignmentNumber(shipmentId)}
      subtitle={`${words.title} · ${consignment.yearId}`}
      onRefresh={() => void syncNow()}
      footer={
        may("count") && (
          <>
            <Button
              icon="scan-outline"
              label={words.startReceiving}
              onPress={() => navigation.navigate("Count", { shipmentId })}
            />
            <Button
              variant="dashed"
              label={words.confirmReceipt}
              onPress={() => navigation.navigate("ConfirmReceipt", { shipmentId })}
            />
          </>
        )
      }
    >
      <OfflineBanner />
      <Card>
        <ConsignmentFacts consignment={consignment} />
        {vehicle ? <DetailRow icon="bus-outline" text={words.vehicle(vehicle)} /> : null}
        {bundleCount > 0 && (
          <DetailRow icon="cube-outline" text={strings.tracking.bundles(bundleCount)} />
        )}
        {replacesId && (
          <DetailRow icon="repeat-outline" text={words.replaces(consignmentNumber(replacesId))} />
        )}
        <Text variant="label">{whatComesNext(consignment, user)}</Text>
      </Card>
      {isReceived(status) && workspace.records.consignment(shipmentId) && (
        <Button
          variant="dashed"
          icon="document-text-outline"
          label={words.viewReceipt}
          onPress={() => navigation.navigate("ReceiptSummary", { shipmentId })}
        />
      )}
      {isSender && isOpen(status) && (
        <Button
          variant="dashed"
          icon="print-outline"
          label={words.printNote}
          onPress={() =>
            void printNote(workspace, consignment).catch((error: unknown) =>
              notify(explainError(error), "error"),
            )
          }
        />
      )}
      {may("pickup") && (
        <Button
          variant="dashed"
          icon="bus-outline"
          label={words.pickup}
          onPress={() => setStep({ action: "pickup" })}
        />
      )}

      <SectionTitle title={words.books} />
      {consignment.lines.map((line) => (
        <LineCard
          key={line.titleId}
          name={nameOf(line.titleId)}
          line={line}
          accepted={received.get(line.titleId)?.accepted}
          discrepancy={discrepancies.get(line.titleId)}
        >
          {waysToResolve(discrepancies.get(line.titleId)).map((kind) => (
            <Button
              key={kind}
              variant="dashed"
              label={words.resolve[kind]}
              aria-label={strings.common.labelled(words.resolve[kind], nameOf(line.titleId))}
              onPress={() => resolve(line.titleId, kind)}
            />
          ))}
        </LineCard>
      ))}

      <SectionTitle title={words.timeline} />
      <Timeline consignment={consignment} />
      {may("cancel") && (
        <Button
          variant="text"
          tone="error"
          label={words.cancel}
          onPress={() => setStep({ action: "cancel" })}
        />
      )}
      {may("reopen") && (
        <Button variant="text" label={words.reopen} onPress={() => setStep({ action: "reopen" })} />
      )}
      {step && <StepSheet consignment={consignment} step={step} onClose={() => setStep(null)} />}
    </Screen>
  );
}
