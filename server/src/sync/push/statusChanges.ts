import { STATUS_AFTER } from "@textbook-tracker/domain";
import { eq } from "drizzle-orm";
import { shipmentLines } from "../../db/schema";
import { APPLIED, type ItemHandler } from "./handler";
import { changeStatus, lockForAction } from "./shipment";

export const applyStatusChange: ItemHandler<"pickup" | "cancel" | "reopen"> = async (
  context,
  item,
) => {
  const { shipment, answer } = await lockForAction(context, item.kind, item.payload);
  if (!shipment) return answer;
  if (item.kind === "reopen") {
    await context.tx
      .update(shipmentLines)
      .set({ acceptedQty: null, damagedQty: 0, remark: null })
      .where(eq(shipmentLines.shipmentId, shipment.id));
  }
  const remark = item.kind === "reopen" ? item.payload.remark : null;
  await changeStatus(context, [shipment.id], shipment.status, STATUS_AFTER[item.kind], remark);
  return APPLIED;
};
