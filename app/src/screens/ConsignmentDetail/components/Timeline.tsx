import { isReceived } from "@textbook-tracker/domain";
import type { ReactElement } from "react";
import { statusLooks } from "../../../components/StatusTag";
import { Card, Row } from "../../../components/UI";
import type { IconName } from "../../../components/UI/Icon";
import type { Tone } from "../../../constants/colors";
import { strings } from "../../../constants/strings";
import { useTitleName } from "../../../hooks/useTitleName";
import type { ConsignmentView } from "../../../sync/records";
import { formatDateTime } from "../../../utils/format";

const { detail: words, status: statusWords, unsent } = strings.tracking;

interface Moment {
  id: string;
  at: string;
  byUser: string;
  title: string;
  icon: IconName;
  tone: Tone;
  remark?: string | null;
}

export function Timeline({ consignment }: { consignment: ConsignmentView }): ReactElement {
  const { statusEvents, counting, receipts, resolutions, revision, people, unsentStepIds } =
    consignment;
  const nameOf = useTitleName();
  const moments = [
    ...statusEvents.map((event): Moment => ({
      ...event,
      ...statusLooks[event.to],
      title: isReceived(event.from) ? words.reopened : statusWords[event.to],
    })),
    ...counting.map((spell, index): Moment => ({
      id: String(index),
      at: spell.lastAt,
      byUser: spell.byUser,
      title: words.counting(spell.events, spell.late),
      icon: "scan-outline",
      tone: "muted",
    })),
    ...receipts
      .filter((receipt) => receipt.revision < revision)
      .map((receipt): Moment => ({
        ...receipt,
        title: words.earlierReceipt,
        icon: "document-text-outline",
        tone: "muted",
        remark: receipt.lines
          .map((line) => words.earlierLine(nameOf(line.titleId), line.accepted))
          .join("\n"),
      })),
    ...resolutions.map((resolution): Moment => ({
      ...resolution,
      title: `${words.resolved[resolution.kind]}: ${nameOf(resolution.titleId)}`,
      icon: "checkmark-done-outline",
      tone: "success",
    })),
  ].sort(
    // An unsent step has only the phone's clock, which may be wrong, so it goes last.
    (a, b) =>
      Number(unsentStepIds.has(a.id)) - Number(unsentStepIds.has(b.id)) ||
      Date.parse(a.at) - Date.parse(b.at),
  );

  return (
    <Card flush>
      {moments.map(({ id, at, byUser, remark, title, icon, tone }) => (
        <Row
          key={`${id} ${title}`}
          title={title}
          icon={icon}
          tone={tone}
          subtitle={[people[byUser], formatDateTime(at), remark, unsentStepIds.has(id) && unsent]
            .filter(Boolean)
            .join("\n")}
        />
      ))}
    </Card>
  );
}
