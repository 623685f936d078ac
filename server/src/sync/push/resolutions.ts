import { conflict, refuseResolution } from "@textbook-tracker/domain";
import { loadConsignments } from "../../consignments/load";
import { resolutions } from "../../db/schema";
import { APPLIED, rejected, type ItemHandler } from "./handler";
import { lockForAction, touchShipment } from "./shipment";

export const applyResolution: ItemHandler<"resolution"> = async (
  context,
  { id, createdAt, payload },
) => {
  const { shipment, answer } = await lockForAction(context, "resolve", payload);
  if (!shipment) return answer;
  const { replacementId, titleId } = payload;
  const [consignment, replacement] = await loadConsignments(
    context.tx,
    replacementId ? [shipment.id, replacementId] : [shipment.id],
  );

  const refusal = consignment && refuseResolution(consignment, payload);
  if (refusal) return rejected(refusal);
  const isReplaced =
    replacement?.replacesId === shipment.id &&
    replacement.status !== "cancelled" &&
    replacement.lines.some((line) => line.titleId === titleId);
  if (replacementId && !isReplaced) {
    return rejected(
      conflict(
        "No replacement for that title is on its way. Dispatch one, or write the copies off.",
      ),
    );
  }

  await context.tx
    .insert(resolutions)
    .values({ ...payload, id, byUser: context.user.id, clientAt: new Date(createdAt) });
  await touchShipment(context, shipment.id);
  return APPLIED;
};
