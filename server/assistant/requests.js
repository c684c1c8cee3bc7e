import { randomUUID } from "node:crypto";
import { findOwned, isIdTaken } from "../db/owned.js";
import { pageOf } from "../http/schemas.js";

const requestFromRow = ({ position, suggestedDiscount, ...request }) => ({
  ...request,
  ...(suggestedDiscount && {
    suggestedDiscount: JSON.parse(suggestedDiscount),
  }),
});

/** A question that is sent again with its `id` is kept once, with its first answer. */
export async function saveRequest(
  change,
  { id = randomUUID(), prompt },
  reply,
) {
  const { trx, property } = change;
  if (await isIdTaken(change, "assistantRequests", id)) {
    return requestFromRow(
      await findOwned(trx, "assistantRequests", property.id, id),
    );
  }
  const { answer, suggestedDiscount, sentPrompt = null } = reply;
  const row = {
    id,
    propertyId: property.id,
    position: change.nextPosition(),
    prompt,
    sentPrompt,
    answer,
    suggestedDiscount: JSON.stringify(suggestedDiscount) ?? null,
    createdAt: change.now,
  };
  await trx.insertInto("assistantRequests").values(row).execute();
  return requestFromRow(row);
}

/** Newest first. */
export async function listRequests(db, propertyId, { cursor, limit }) {
  const rows = await db
    .selectFrom("assistantRequests")
    .selectAll()
    .where("propertyId", "=", propertyId)
    .$if(Boolean(cursor), (query) =>
      query.where("position", "<", Number(cursor)),
    )
    .orderBy("position", "desc")
    .limit(limit + 1)
    .execute();
  const { items, next } = pageOf(rows, limit, (last) => String(last.position));
  return { items: items.map(requestFromRow), next };
}
