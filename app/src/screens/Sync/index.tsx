import { subjectOf } from "@textbook-tracker/domain";
import type { ReactElement } from "react";
import { OfflineBanner } from "../../components/OfflineBanner";
import {
  Banner,
  Button,
  Card,
  DetailRow,
  EmptyState,
  Screen,
  SectionTitle,
} from "../../components/UI";
import { strings } from "../../constants/strings";
import { useWorkspace } from "../../hooks/useRecords";
import { useSession } from "../../state/session";
import { retrySync, useSync } from "../../state/sync";
import { worksOfflineUntil } from "../../sync/session";
import type { WaitingWork } from "../../sync/workspace";
import { explainError } from "../../utils/explain";
import { formatAgo, formatDateTime } from "../../utils/format";
import { RejectedWork } from "./components/RejectedWork";
import { WorkCard } from "./components/WorkCard";

const words = strings.sync;

function WaitingReason({ needsAttention, hold }: WaitingWork): ReactElement | null {
  if (!needsAttention)
    return hold ? <DetailRow icon="hourglass-outline" text={hold.message} /> : null;
  return (
    <Banner
      tone="error"
      title={words.needsAttention}
      message={hold?.cause === "waiting" ? words.contactBlockOffice : words.stillSafe}
    />
  );
}

export function Sync(): ReactElement {
  const workspace = useWorkspace();
  // The whole store, so that every change in the workspace shows.
  const { isOnline, isSyncing, failure } = useSync();
  const session = useSession((state) => state.session);
  const { rejections, syncedAt } = workspace;
  const waiting = workspace.waitingWork();
  const rejectedSubjects = [...new Set(rejections.map(({ item }) => subjectOf(item)))];
  const { labels, total } = workspace.device.catalogue.progress;
  const label =
    failure || waiting.some((work) => work.needsAttention) ? strings.common.retry : words.syncNow;

  return (
    <Screen
      title={words.title}
      subtitle={syncedAt === null ? words.neverSynced : words.lastSynced(formatAgo(syncedAt))}
      footer={
        <Button
          icon="sync-outline"
          label={label}
          busy={isSyncing}
          disabled={!isOnline}
          onPress={() => void retrySync()}
        />
      }
    >
      <OfflineBanner />
      {isOnline && failure !== null && <Banner tone="warning" message={explainError(failure)} />}

      {rejections.length > 0 && <SectionTitle title={words.notApplied} />}
      {rejectedSubjects.map((subject) => (
        <RejectedWork
          key={subject}
          subject={subject}
          rejections={rejections.filter(({ item }) => subjectOf(item) === subject)}
        />
      ))}

      {waiting.length > 0 && <SectionTitle title={words.waiting} />}
      {waiting.map((work) => (
        <WorkCard
          key={work.subject}
          subject={work.subject}
          scanCount={work.scanCount}
          stepKinds={work.steps.map((item) => item.kind)}
        >
          <WaitingReason {...work} />
        </WorkCard>
      ))}
      {waiting.length + rejections.length === 0 && (
        <EmptyState
          icon="cloud-done-outline"
          tone="success"
          title={words.allSent}
          message={words.nothingWaiting}
        />
      )}

      <Card style={{ gap: 8 }}>
        {session && (
          <DetailRow
            icon="time-outline"
            text={words.offlineUntil(formatDateTime(worksOfflineUntil(session)))}
          />
        )}
        <DetailRow icon="barcode-outline" text={words.catalogue(labels, total)} />
      </Card>
    </Screen>
  );
}
