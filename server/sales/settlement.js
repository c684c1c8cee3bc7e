import { mapValues } from "es-toolkit";
import { rateIn } from "../../rules/commission.js";
import { settle } from "../../rules/settlement.js";
import { UNSOLD_STATUSES } from "../../rules/status.js";
import { spanAround } from "../../rules/statistics.js";
import { ratesByChannel } from "../channels/commission.js";
import { shownReservations } from "../reservations/stored.js";

/** The one definition of what a month settles, for its lines, their stays and the spreadsheet. */
function settledIn(month) {
  const { from, to } = spanAround("month", `${month}-01`);
  return (query) =>
    query
      .where("checkOut", ">=", from)
      .where("checkOut", "<", to)
      .where("reservations.status", "not in", UNSOLD_STATUSES)
      .orderBy("checkOut")
      .orderBy("checkIn");
}

/** Gives each stay its channel's rate in `month`; null for a direct one. */
async function withRates(db, propertyId, month, stays) {
  const percents = mapValues(await ratesByChannel(db, propertyId), (rates) =>
    rateIn(rates, month),
  );
  for (const stay of stays)
    stay.commissionPct = percents[stay.channelId] ?? null;
  return stays;
}

export async function settlementOf(db, propertyId, month) {
  const stays = await db
    .selectFrom("reservations")
    .leftJoin("channels", "channels.id", "reservations.channelId")
    .select(["channelId", "code as channelCode", "displayName as channelName"])
    .select(["amount", "amountIsNet"])
    .where("reservations.propertyId", "=", propertyId)
    .$call(settledIn(month))
    .execute();
  return { month, ...settle(await withRates(db, propertyId, month, stays)) };
}

/** `channel` is a channel's id or "direct"; without it, all of the month's stays. */
export async function settledStays(db, propertyId, { month, channel }) {
  const stays = await shownReservations(db, propertyId, (all) => {
    const query = all.$call(settledIn(month));
    if (channel === "direct") return query.where("channelId", "is", null);
    return channel ? query.where("channelId", "=", channel) : query;
  });
  return withRates(db, propertyId, month, stays);
}
