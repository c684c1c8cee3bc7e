import { z } from "zod";
import { id } from "../../rules/fields.js";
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

/** A create with the client's own id can be sent again: it then answers 200 with the record that it made. */
export const withClientId = (schema) =>
  schema.safeExtend({ id: id.optional() });

export const sendCreated = (reply, { isNew, record }) =>
  reply.code(isNew ? 201 : 200).send(record);

/** An edit of some of `schema`'s fields. With a `version`, it is refused unless that is still the record's. */
export const editOf = (schema) =>
  schema.partial().extend({ version: z.int().min(1).optional() });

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
