import { isOpen, receivedLines, type Consignment } from "./consignment";
import type { Quantities } from "./model";

export interface Totals {
  allocated: number;
  /** Accepted copies, the damaged ones included. */
  received: number;
  damaged: number;
}

export const pendingCopies = ({ allocated, received }: Omit<Totals, "damaged">): number =>
  Math.max(0, allocated - received);

export const goodCopies = ({ received, damaged }: Omit<Totals, "allocated">): number =>
  received - damaged;

/** Good copies over allocated, to one decimal, rounded half up. Not capped; 0 with no allocation. */
export function percentReceived({ allocated, received, damaged }: Totals): number {
  if (allocated === 0) return 0;
  // In whole numbers, as floating point rounds some halves down.
  return Math.floor((goodCopies({ received, damaged }) * 2000 + allocated) / (2 * allocated)) / 10;
}

type Movement = Pick<Consignment, "status" | "lines" | "receipts" | "revision"> & {
  from: { id: string };
  to: { id: string };
};

function addCopies(quantities: Quantities, titleId: string, copies: number): void {
  quantities[titleId] = (quantities[titleId] ?? 0) + copies;
}

/** Per title, what a unit has in hand: accepted, less damaged, less dispatched onward. */
export function balanceOf(unitId: string, consignments: Iterable<Movement>): Quantities {
  const balance: Quantities = {};
  for (const consignment of consignments) {
    if (consignment.status === "cancelled") continue;
    if (consignment.from.id === unitId) {
      for (const line of consignment.lines) addCopies(balance, line.titleId, -line.expected);
    } else if (consignment.to.id === unitId) {
      for (const line of receivedLines(consignment).values()) {
        addCopies(balance, line.titleId, line.accepted - line.damaged);
      }
    }
  }
  return balance;
}

/** Per title, what is still wanted once the given consignments' good and travelling copies are taken off. */
export function stillToSend(wanted: Quantities, inbound: Iterable<Movement>): Quantities {
  const left = { ...wanted };
  for (const consignment of inbound) {
    if (isOpen(consignment.status)) {
      for (const line of consignment.lines) addCopies(left, line.titleId, -line.expected);
    }
    for (const line of receivedLines(consignment).values()) {
      addCopies(left, line.titleId, line.damaged - line.accepted);
    }
  }
  return Object.fromEntries(Object.entries(left).filter(([, copies]) => copies > 0));
}
