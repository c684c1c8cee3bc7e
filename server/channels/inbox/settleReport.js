// The owner's answers about a report that waits.
import { completionSchema } from "../../../rules/inbox.js";
import { findOwned } from "../../db/owned.js";
import { brokenRule } from "../../http/refusal.js";
import { checked } from "../../http/schemas.js";
import { Ledger, markSeen } from "../intake/reports/ledger.js";
import { entryOf, placeEntries } from "../intake/reports/placeEntries.js";
import { tidyReport } from "../intake/reports/tidy.js";
import {
  alreadySettled,
  channelAnswer,
  roomAnswer,
  stayAnswer,
} from "./answers.js";

const APPROVED = { trust: "owner", isApproved: true };

/** Tries the report again as the owner's own word. It may come back as another question. */
async function placeAgain(change, channel, entry) {
  const [result] = await placeEntries(change, { channel }, [
    { ...entry, ...APPROVED },
  ]);
  if (result.outcome !== "inbox") markSeen(change, entry.id);
  return result;
}

async function mapRoomCode(change, channel, question, answer) {
  const { trx, property } = change;
  const room =
    answer.action === "map"
      ? await findOwned(
          trx,
          "rooms",
          property.id,
          checked(roomAnswer, answer).roomId,
        )
      : null;
  const ledger = await Ledger.open(change, channel, [entryOf(question)]);
  await ledger.mapCode(question.details.roomCode, room);
}

/** What the owner filled in, over what the reader found, is a report like any other. */
export async function completeReport(change, question, answer) {
  const { trx, property } = change;
  const { action, channelId, roomId, ...given } = answer;
  const found = question.report ?? {};
  const route = question.arrival?.route ?? "message";
  const isAmountTyped = "amount" in given && given.amount !== found.amount;
  const report = tidyReport({
    ...found,
    ...given,
    kind: given.kind ?? found.kind ?? "booked",
    isChange: true,
    reportedAt: undefined,
    otherRoomCodes: undefined,
    // A typed amount is the gross price in the property's currency.
    ...(isAmountTyped && { currency: undefined, amountIsNet: undefined }),
  });
  const room = roomId ?? question.roomId ?? undefined;
  checked(completionSchema, { ...report, roomId: room });
  if (room) await findOwned(trx, "rooms", property.id, room);

  const chosen = { channelId: channelId ?? question.channelId ?? undefined };
  const channel =
    route === "list"
      ? null
      : await findOwned(
          trx,
          "channels",
          property.id,
          checked(channelAnswer, chosen).channelId,
        );
  const result = await placeAgain(change, channel, {
    id: question.mappingId
      ? `${question.id}-${change.nextPosition()}`
      : question.id,
    report,
    route: route === "list" ? "list" : "message",
    heardAt: change.now,
    roomId: room,
    text: question.text,
  });
  if (result.outcome === "ignored" && report.kind === "booked") {
    throw brokenRule(
      "already_cancelled",
      "The channel has already cancelled this booking",
    );
  }
  return result;
}

export async function settleReport(change, channel, question, answer) {
  const entry = entryOf(question);
  switch (answer.action) {
    case "map":
    case "not_a_room":
      return mapRoomCode(change, channel, question, answer);
    case "join": {
      const joinId = checked(stayAnswer, answer).reservationId;
      if (!question.stayIds.includes(joinId)) throw alreadySettled();
      return placeAgain(change, channel, { ...entry, joinId });
    }
    case "new_stay":
      return placeAgain(change, channel, { ...entry, isNewStay: true });
    case "restore":
      return placeAgain(change, channel, { ...entry, restores: true });
    default:
      return placeAgain(change, channel, entry);
  }
}
