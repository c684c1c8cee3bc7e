import { randomUUID } from "node:crypto";
import { pageOf } from "../http/schemas.js";

const requestFromRow = ({ position, suggestedDiscount, ...request }) => ({
  ...request,
  ...(suggestedDiscount && {
    suggestedDiscount: JSON.parse(suggestedDiscount),
  }),
});

export async function saveRequest(change, prompt, reply) {
  const { answer, suggestedDiscount } = reply;
  const row = {
    id: randomUUID(),
    propertyId: change.property.id,
    position: change.nextPosition(),
    prompt,
    answer,
    suggestedDiscount: JSON.stringify(suggestedDiscount) ?? null,
    createdAt: change.now,
  };
  await change.trx.insertInto("assistantRequests").values(row).execute();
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
