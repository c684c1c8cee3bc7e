import { z } from "zod";
import { LIMITS } from "../../rules/limits.js";
import { check } from "../../rules/problems.js";
import { invalidInput } from "./refusal.js";

/** `input` as `schema` reads it, or a 400 that names the field. */
export function checked(schema, input) {
  const { value, problems } = check(schema, input);
  if (problems) throw invalidInput(problems[0]);
  return value;
}

export const validatorCompiler =
  ({ schema }) =>
  (input) => {
    const { value, problems } = check(schema, input);
    return problems ? { error: invalidInput(problems[0]) } : { value };
  };

export const idParams = z.object({ id: z.string().toLowerCase() });

export const pageQuery = (defaultLimit) => ({
  cursor: z.string().max(LIMITS.code).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.page).default(defaultLimit),
});

/** `rows` were read with `limit + 1`; the extra one shows that a next page exists. */
export function pageOf(rows, limit, cursorOf) {
  const items = rows.slice(0, limit);
  return { items, next: rows.length > limit ? cursorOf(items.at(-1)) : null };
}

export const wholeList = (items) => ({ items, next: null });
