const KEPT_DIGITS = 15;

/**
 * A long id that ends in 0 may be whole, or may have lost its last digits in a
 * spreadsheet. It has lost them if the channel has that stay under a longer one.
 */
export async function idsCutShort(db, channel, { reports, doubtfulIds }) {
  const cut = [];
  for (const id of doubtfulIds) {
    const checkIn = reports.find((it) => it.externalId === id)?.checkIn;
    if (!checkIn) continue;
    const alike = await db
      .selectFrom("reservations")
      .select("externalId")
      .where("channelId", "=", channel.id)
      .where("externalId", "like", `${id.slice(0, KEPT_DIGITS)}%`)
      .where("checkIn", "=", checkIn)
      .execute();
    const isKnown = alike.some(({ externalId }) => externalId === id);
    if (alike.length > 0 && !isKnown) cut.push(id);
  }
  return cut;
}
