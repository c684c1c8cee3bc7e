import { z } from "zod";
import { toMinorUnits } from "../../rules/money.js";
import { unreadableAnswer } from "./model.js";

const replySchema = z.object({
  answer: z.string().trim().min(1),
  suggestedDiscount: z.looseObject({}).nullish(),
});

function objectIn(text) {
  try {
    return JSON.parse(text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1));
  } catch {
    return null;
  }
}

/**
 * A model's text as `{ answer, suggestedDiscount }`. Models wrap their JSON in fences or put their
 * thinking before it, and small ones answer in prose, which will do unless a discount was asked for.
 */
export function readReply(content, { preset, currency }) {
  const text = content.split("</think>").at(-1);
  const isProse = !/[{}]/.test(text) && preset !== "discount";
  const reply = replySchema.safeParse(
    isProse ? { answer: text } : objectIn(text),
  );
  if (!reply.success) throw unreadableAnswer();

  const { suggestedDiscount: discount } = reply.data;
  if (discount?.valueType === "fixed") {
    discount.value = toMinorUnits(discount.value, currency) ?? discount.value;
  }
  return reply.data;
}
