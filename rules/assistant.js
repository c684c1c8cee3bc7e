import { z } from "zod";
import { text } from "./fields.js";

export const ASSISTANT_LIMITS = {
  prompt: 2000,
  answerBytes: 64 * 1024,
  waitMs: 30_000,
};

/** The server knows these by their words too, for a client that sends only `prompt`. */
export const PRESET_PROMPTS = {
  en: {
    week: "Summarize this week",
    discount: "Suggest a discount for low-occupancy dates",
  },
  ko: {
    week: "이번 주 요약해 줘",
    discount: "예약이 적은 날짜에 맞는 할인 추천해 줘",
  },
};

export const PRESETS = Object.keys(PRESET_PROMPTS.en);

/** The language of what the server writes: answers, spreadsheets and their mail. */
export const language = z.enum(Object.keys(PRESET_PROMPTS));

export const questionSchema = z.object({
  prompt: text(ASSISTANT_LIMITS.prompt).min(1),
  preset: z.enum(PRESETS).nullish(),
  language: language.optional(),
});

/** A suggested discount without the nights that have passed; null if all have. */
export function fromToday(discount, today) {
  if (discount.kind !== "period" || discount.startDate >= today)
    return discount;
  return discount.endDate >= today ? { ...discount, startDate: today } : null;
}
