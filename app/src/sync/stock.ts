import { balanceOf, stillToSend, type Quantities } from "@textbook-tracker/domain";
import { quantitiesKey } from "./snapshot";
import type { Workspace } from "./workspace";

/** What to prefill for each destination: still owed, less what is on the way, unsent dispatches included. */
export function prefillsFor(workspace: Workspace, yearId: string): Map<string, Quantities> {
  const { allocations, depotNeeds } = workspace.pulled;
  const isAdmin = workspace.user.role === "state_admin";
  // A depot's needs come from the server with everything that it knows of already taken off.
  const inbound = workspace.records.consignments.filter(
    (each) => each.yearId === yearId && (!isAdmin || each.source === "dispatch"),
  );
  const inboundByUnit = new Map<string, typeof inbound>();
  for (const consignment of inbound) {
    inboundByUnit.set(consignment.to.id, [
      ...(inboundByUnit.get(consignment.to.id) ?? []),
      consignment,
    ]);
  }
  const wanted = [...(isAdmin ? depotNeeds : allocations).values()].filter(
    (row) => row.yearId === yearId,
  );
  return new Map(
    wanted.map(({ unitId, quantities }) => [
      unitId,
      stillToSend(quantities, inboundByUnit.get(unitId) ?? []),
    ]),
  );
}

/** The user's own depot's balance per title. */
export function depotBalance(workspace: Workspace, yearId: string): Quantities {
  const depotId = workspace.user.unit.id;
  const balance = balanceOf(
    depotId,
    workspace.records.consignments.filter((each) => each.yearId === yearId),
  );
  const sentElsewhere =
    workspace.pulled.sentToMovedSchools.get(quantitiesKey(depotId, yearId))?.quantities ?? {};
  for (const [titleId, copies] of Object.entries(sentElsewhere))
    balance[titleId] = (balance[titleId] ?? 0) - copies;
  return balance;
}
