// What the owner filled in, over what the reader found, is an input like any other.
import { completionSchema } from "../../../rules/inbox.js";
import { findOwned } from "../../db/owned.js";
import { brokenRule } from "../../http/refusal.js";
import { checked } from "../../http/schemas.js";
import { resultsOf } from "../intake/outcome.js";
import { inputOf } from "../intake/receive.js";
import { roomCodesOf } from "../intake/reconcile/rooms.js";
import { fingerprint } from "../intake/report.js";
import { run } from "../intake/run.js";
import { channelAnswer } from "./answers.js";

function completedReport(found, given) {
  const isAmountTyped = "amount" in given && given.amount !== found.amount;
  const isRecounted = given.units && given.units !== roomCodesOf(found).length;
  return {
    ...found,
    ...given,
    kind: given.kind ?? found.kind ?? "booked",
    isChange: true,
    reportedAt: undefined,
    noRoomCount: undefined,
    ...(isRecounted && { otherRoomCodes: undefined }),
    // A typed amount is the gross price in the property's currency.
    ...(isAmountTyped && { currency: undefined, amountIsNet: undefined }),
  };
}

/** Gives the new input's result, which may be another question, and the `lesson` that a message holds. */
export async function complete(change, owner, question, answer) {
  const { trx, property } = change;
  const { action, channelId, roomId = question.roomId, ...given } = answer;
  const isOwnList = question.route === "list";
  const chosen = { channelId: channelId ?? question.channelId ?? undefined };
  const arrival = {
    route: isOwnList ? "list" : "message",
    trust: "owner",
    text: question.text ?? question.inputText,
  };
  const input = inputOf(completedReport(question.report ?? {}, given), arrival);
  checked(completionSchema, { ...input.report, roomId: roomId ?? undefined });
  if (roomId) await findOwned(trx, "rooms", property.id, roomId);
  const channel =
    !isOwnList &&
    (await findOwned(
      trx,
      "channels",
      property.id,
      checked(channelAnswer, chosen).channelId,
    ));

  const id = fingerprint(question.id, change.nextPosition());
  // An unreadable event may already have a stay, from when it could be read.
  const [reservationId] = question.linkId ? question.stayIds : [];
  const approved = {
    answer: "apply",
    chosen: reservationId && { action: "join", reservationId },
  };
  const arriving = [
    {
      ...input,
      ...approved,
      id,
      roomId,
      channelCode: channel.code,
      editOf: question.editOf,
    },
  ];
  const news = { arriving, linkIds: [question.linkId] };
  const { known, draft, changes } = await run(
    change,
    { channelId: channel.id },
    news,
    owner,
  );
  const result = resultsOf(known, draft, changes).get(id);
  if (result.outcome === "ignored" && input.report.kind === "booked") {
    throw brokenRule(
      "already_cancelled",
      "The channel has already cancelled this booking",
    );
  }
  if (question.route !== "message" || !arrival.text) return result;
  const { report } = input;
  const isChange = given.isChange ?? (!given.kind && question.report?.isChange);
  const lesson = {
    channel,
    kind: report.kind === "booked" && isChange ? "changed" : report.kind,
    report: { ...report, units: roomCodesOf(report).length },
    isKindAssumed: !given.kind && !question.report?.kind,
    roomId,
    text: arrival.text,
    sender: question.sender,
  };
  return { ...result, lesson };
}
