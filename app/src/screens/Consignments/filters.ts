import {
  consignmentNumber,
  hasOpenDiscrepancy,
  isOpen,
  mayAct,
  normalizeCode,
  STATUSES,
  type Consignment,
  type User,
} from "@textbook-tracker/domain";
import { strings } from "../../constants/strings";

const words = strings.tracking;

interface Filter {
  value: string;
  label: string;
  keeps: (consignment: Consignment) => boolean;
}

export function filtersFor(user: User, yearId: string): Filter[] {
  const inYear = (each: Consignment): boolean => each.yearId === yearId;
  return [
    { value: "all", label: words.list.all, keeps: inYear },
    // A lorry at the gate matters whichever year is being looked at.
    {
      value: "to_receive",
      label: words.list.toReceive,
      keeps: (each) => isOpen(each.status) && each.to.id === user.unit.id,
    },
    {
      value: "discrepancy",
      label: words.list.unresolved,
      keeps: (each) => inYear(each) && hasOpenDiscrepancy(each),
    },
    ...STATUSES.map((status): Filter => ({
      value: status,
      label: words.status[status],
      keeps: (each) => inYear(each) && each.status === status,
    })),
  ];
}

export function matching<Each extends Consignment>(consignments: Each[], search: string): Each[] {
  const wanted = normalizeCode(search);
  if (!wanted) return consignments;
  return consignments.filter(({ id, from, to }) =>
    normalizeCode([consignmentNumber(id), from.name, to.name, to.code].join("|")).includes(wanted),
  );
}

/** What waits for this user comes first, then the newest. */
export function byUrgency<Each extends Consignment>(consignments: Each[], user: User): Each[] {
  const waiting = new Set(
    consignments.filter(
      (each) =>
        mayAct("confirm", user, each) ||
        (hasOpenDiscrepancy(each) && mayAct("resolve", user, each)),
    ),
  );
  return [...consignments].sort(
    (a, b) =>
      Number(waiting.has(b)) - Number(waiting.has(a)) ||
      Date.parse(b.dispatchedAt) - Date.parse(a.dispatchedAt),
  );
}
