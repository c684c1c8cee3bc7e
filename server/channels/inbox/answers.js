import { z } from "zod";
import { date, id, money, text } from "../../../rules/fields.js";
import { completionFields } from "../../../rules/inbox.js";
import { LIMITS } from "../../../rules/limits.js";
import { PAYMENT_METHODS } from "../../../rules/reservations.js";
import { brokenRule, Refusal } from "../../http/refusal.js";

export const answerSchema = completionFields.extend({
  action: text(LIMITS.name).min(1),
  reservationId: id.optional(),
  everyEvening: z.boolean().optional(),
  despiteDoubt: z.boolean().optional(),
  paymentMethod: z.enum(PAYMENT_METHODS).optional(),
  payBy: date.nullish(),
  rangeIds: z.array(text(LIMITS.code)).max(LIMITS.page).optional(),
});

export const roomAnswer = z.object({ roomId: id });
export const stayAnswer = z.object({ reservationId: id });
export const paidAnswer = z.object({ amount: money.min(1).optional() });
export const payByAnswer = z.object({ payBy: date.nullable() });
export const channelAnswer = z.object({ channelId: id });

export const alreadyAnswered = () =>
  new Refusal(404, "item_settled", "This item is already answered");

export function requireAction(actions, action) {
  if (!actions.includes(action)) {
    throw brokenRule(
      "action_not_offered",
      `This item takes one of: ${actions.join(", ")}`,
      { field: "action" },
    );
  }
}

export const guestIsHere = () =>
  brokenRule(
    "guest_has_arrived",
    "This guest has checked in, so the stay cannot be cancelled. Keep it, or check the guest out",
  );
