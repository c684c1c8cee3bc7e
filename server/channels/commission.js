// Each channel's commission by month. Only the owner's routes read it.
import { groupBy, mapValues } from "es-toolkit";
import { rateIn, withRate } from "../../rules/commission.js";
import { precompiled } from "../db/precompiled.js";
import { invalidInput } from "../http/refusal.js";

const readRates = precompiled((db, { propertyId }) =>
  db
    .selectFrom("channels")
    .innerJoin("commissionRates", "channelId", "channels.id")
    .select(["channelId", "from", "commissionPct"])
    .where("propertyId", "=", propertyId)
    .orderBy("from"),
);

/** The rates of the property's channels, removed ones too, by channel id. */
export async function ratesByChannel(db, propertyId) {
  const rows = await readRates(db, { propertyId });
  return mapValues(
    groupBy(rows, (it) => it.channelId),
    (rates) => rates.map(({ channelId, ...rate }) => rate),
  );
}

export async function storeRates(trx, channelId, rates) {
  await trx
    .deleteFrom("commissionRates")
    .where("channelId", "=", channelId)
    .execute();
  await trx
    .insertInto("commissionRates")
    .values(rates.map((rate) => ({ channelId, ...rate })))
    .execute();
}

/** This month's rate, sent again with no month, changes nothing: a rate set for a later month stays. */
export async function changeRate(change, channelId, given) {
  const { trx, property, today } = change;
  const { commissionPct, commissionFrom } = given;
  if (commissionPct === undefined) {
    if (!commissionFrom) return;
    throw invalidInput({ field: "commissionPct", problem: "required" });
  }
  const rates = (await ratesByChannel(trx, property.id))[channelId];
  const from = commissionFrom ?? today.slice(0, 7);
  if (!commissionFrom && rateIn(rates, from) === commissionPct) return;
  await storeRates(trx, channelId, withRate(rates, { from, commissionPct }));
}
