// A booking whose date to pay by has passed with nothing paid is an Inbox item, which so goes by itself.
import { balanceOf, isOverdue } from "../../../rules/balance.js";
import { checked } from "../../http/schemas.js";
import {
  findReservation,
  updateReservation,
} from "../../reservations/write.js";
import {
  alreadyAnswered,
  paidAnswer,
  payByAnswer,
  requireAction,
} from "./answers.js";

const EDITS = {
  paid(stay, answer) {
    const { amount = balanceOf(stay) } = checked(paidAnswer, answer);
    const { paymentMethod } = answer;
    return { paidAmount: stay.paidAmount + amount, paymentMethod };
  },
  extend: (_stay, answer) => checked(payByAnswer, answer),
  cancel: () => ({ status: "cancelled" }),
};

export async function unpaidItems(db, propertyId, today) {
  const stays = await db
    .selectFrom("reservations")
    .select(["id", "status", "payBy", "paymentMethod"])
    .select(["amount", "paidAmount", "refundedAmount"])
    .where("propertyId", "=", propertyId)
    .where("status", "=", "confirmed")
    .where("payBy", "<", today)
    .orderBy("checkIn")
    .execute();
  return stays
    .filter((stay) => isOverdue(stay, today))
    .map((stay) => ({
      id: `unpaid:${stay.id}`,
      kind: "unpaid",
      channelId: null,
      actions: Object.keys(EDITS),
      stayIds: [stay.id],
      details: { payBy: stay.payBy, balance: balanceOf(stay) },
    }));
}

export async function answerUnpaid(change, owner, id, answer) {
  const items = await unpaidItems(change.trx, change.property.id, change.today);
  const item = items.find((it) => it.id === id);
  if (!item) throw alreadyAnswered();
  requireAction(item.actions, answer.action);
  const stay = await findReservation(change, item.stayIds[0]);
  const edits = EDITS[answer.action](stay, answer);
  await updateReservation(change, owner, stay, edits);
  return { reservationIds: item.stayIds };
}
