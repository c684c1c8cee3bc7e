import { mapValues } from "es-toolkit";
import { rateIn } from "../../rules/commission.js";
import { settle } from "../../rules/settlement.js";
import { UNSOLD_STATUSES } from "../../rules/status.js";
import { spanAround } from "../../rules/statistics.js";
import { ratesByChannel } from "../channels/commission.js";
import { channelsById, shownReservations } from "../reservations/stored.js";

/** The one definition of what a month settles, for its lines, their stays and the spreadsheet. */
function settledIn(month) {
  const { from, to } = spanAround("month", `${month}-01`);
  return (query) =>
    query
      .where("checkOut", ">=", from)
      .where("checkOut", "<", to)
      .where("status", "not in", UNSOLD_STATUSES)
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
  const rows = await db
    .selectFrom("reservations")
    .select(["channelId", "amount", "amountIsNet"])
    .where("propertyId", "=", propertyId)
    .$call(settledIn(month))
    .execute();
  const channels = await channelsById(db, propertyId);
  const stays = rows.map(({ channelId, amount, amountIsNet }) => ({
    channelId,
    channelCode: channels.get(channelId)?.code ?? null,
    channelName: channels.get(channelId)?.displayName ?? null,
    amount,
    amountIsNet,
  }));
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
