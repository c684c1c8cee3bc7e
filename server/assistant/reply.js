// The form in which the model is asked to answer, and the reading of what it does answer.
import { z } from "zod";
import {
  DISCOUNT_KINDS,
  DISCOUNT_LIMITS,
  VALUE_TYPES,
} from "../../rules/discounts.js";
import { LIMITS } from "../../rules/limits.js";
import { toMinorUnits } from "../../rules/money.js";
import { unreadableAnswer } from "./model.js";

const askedDate = z.string().regex(/^[0-9]{4}-[0-9]{2}-[0-9]{2}$/);

// Kept simple, so that every endpoint can enforce it. The discount form's rules are checked afterwards.
const askedReply = z.object({
  answer: z.string(),
  suggestedDiscount: z
    .object({
      name: z.string(),
      kind: z.enum(DISCOUNT_KINDS),
      startDate: askedDate.nullable(),
      endDate: askedDate.nullable(),
      valueType: z.enum(VALUE_TYPES),
      value: z.number(),
      minNights: z.int().min(1).max(LIMITS.stayNights).nullable(),
      weekdays: z.array(z.int().min(0).max(6)).nullable(),
      daysBeforeMin: z.int().min(0).max(DISCOUNT_LIMITS.daysBefore).nullable(),
    })
    .nullable(),
});

/** The one spelling of `response_format` with a schema that llama.cpp and Ollama both read. */
export const REPLY_FORMAT = {
  type: "json_schema",
  json_schema: {
    name: "reply",
    strict: true,
    schema: z.toJSONSchema(askedReply),
  },
};

/** A block may lack its start, which the chat template wrote, or its end, where the model was cut off. */
const withoutThinking = (text) =>
  text
    .replace(/<(think(?:ing)?)>[^]*?<\/\1>/gi, "")
    .replace(/^[^]*<\/think(?:ing)?>/i, "")
    .replace(/<think(?:ing)?>[^]*$/i, "")
    .trim();

function parsed(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const isProse = (text) =>
  /\p{L}/u.test(text) &&
  !/[{}]|```|<[|/a-z][^<>\s]*>/i.test(text) &&
  parsed(text) === undefined;

const replySchema = z.object({
  answer: z.string().trim().refine(isProse),
  suggestedDiscount: z.looseObject({}).nullish(),
});

function objectIn(text) {
  const [, fenced] = /```(?:json)?([^]*?)```/i.exec(text) ?? [];
  const braced = text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1);
  return parsed(braced) ?? parsed(fenced);
}

/**
 * A model's text as `{ answer, suggestedDiscount? }`. An endpoint may ignore the form that was asked for:
 * then JSON comes in fences or after thinking, and prose will do unless a discount was asked for.
 */
export function readReply(content, { preset, currency }) {
  const text = withoutThinking(content);
  const reply = replySchema.safeParse(
    isProse(text) && preset !== "discount" ? { answer: text } : objectIn(text),
  );
  if (!reply.success) throw unreadableAnswer();

  const { answer, suggestedDiscount: discount } = reply.data;
  if (!Object.values(discount ?? {}).some(Boolean)) return { answer };
  if (discount.valueType === "fixed") {
    discount.value = toMinorUnits(discount.value, currency) ?? discount.value;
  }
  return reply.data;
}
