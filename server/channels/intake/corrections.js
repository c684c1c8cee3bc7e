// The owner's corrections to what a link of closed nights seemed to say.
import { addDays } from "../../../rules/dates.js";
import { brokenRule, notFound } from "../../http/refusal.js";
import { findOwned } from "../../db/owned.js";
import { shownReservationsById } from "../../reservations/stored.js";
import { listOwnBlocks } from "./blocks.js";
import { canJoin, canMarkOwnBlock, canSplit } from "./reconcile/corrections.js";
import { isLive } from "./reconcile/stays.js";
import { changeByIntake, decide, run } from "./run.js";

/** `correction` is `{ action, stayId or linkId, ... }`. Gives the `channel`, and the `correctedIds` of the stays that remain. */
export async function correct(change, owner, correction) {
  const { trx, property } = change;
  const { stayId, linkId } = correction;
  const about = await findOwned(
    trx,
    stayId ? "reservations" : "links",
    property.id,
    stayId ?? linkId,
  );
  if (correction.otherId)
    await findOwned(trx, "reservations", property.id, correction.otherId);
  const news = { linkIds: [linkId ?? about.linkId], correction };
  const { draft } = await run(
    change,
    { channelId: about.channelId },
    news,
    owner,
  );
  if (draft.correctedIds) return draft;
  if (!stayId) throw notFound();
  throw brokenRule(
    "not_from_closed_nights",
    "This can be done only with stays that were made from a calendar's closed nights, and only within their dates",
  );
}

export async function correctionsOffered(app, property, stayId) {
  const stored = await findOwned(app.db, "reservations", property.id, stayId);
  const { linkId, channelId, ownBlock } = stored;
  const blocks = ownBlock ? await listOwnBlocks(app.db, property) : [];
  const offered = {
    canSplit: false,
    canMarkOwnBlock: false,
    neighbours: [],
    ownBlockId: blocks.find((it) => it.reservationId === stayId)?.id ?? null,
  };
  const onLink =
    linkId &&
    (await app.db
      .selectFrom("linkStays")
      .select("key")
      .where("stayId", "=", stayId)
      .executeTakeFirst());
  if (!onLink || onLink.key) return offered;

  const look = (change) => decide(change, { channelId }, { linkIds: [linkId] });
  const { draft } = await changeByIntake(app, property.id, look, {
    dryRun: true,
  });
  const stay = draft.stays.find(({ id }) => id === stayId);
  if (!stay) return offered;
  const ids = draft.stays.filter((it) => canJoin(stay, it)).map(({ id }) => id);
  return {
    ...offered,
    canSplit: canSplit(stay, addDays(stay.checkIn, 1)),
    canMarkOwnBlock: canMarkOwnBlock(stay),
    neighbours:
      ids.length > 0
        ? await shownReservationsById(app.db, property.id, ids)
        : [],
  };
}

/**
 * Runs `undo(change)`, which gives a cancelled stay its nights back, and decides its booking and link again.
 * If the channel has since cancelled it too, nothing is kept.
 */
export const restoreUnlessCancelled = (app, propertyId, stayId, undo) =>
  changeByIntake(app, propertyId, async (change) => {
    const { trx } = change;
    const result = await undo(change);
    const { channelId, linkId, bookingId } = await findOwned(
      trx,
      "reservations",
      propertyId,
      stayId,
    );
    const inputs = await trx
      .selectFrom("inputs")
      .select("id")
      .where("bookingId", "=", bookingId)
      .where("channelId", "is not", null)
      .execute();
    const news = {
      stayIds: [stayId],
      linkIds: [linkId],
      inputIds: inputs.map(({ id }) => id),
    };
    const { draft } = await run(change, { channelId }, news);
    if (!isLive(draft.stays.find(({ id }) => id === stayId))) {
      throw brokenRule(
        "cancelled_on_channel",
        "The channel has cancelled this booking too",
      );
    }
    return result;
  });
