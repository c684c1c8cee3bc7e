import { requireOwner } from "../../accounts/access.js";
import { findOwned } from "../../db/owned.js";
import { changeProperty } from "../../properties/change.js";
import { memberActor } from "../../reservations/history.js";
import { applyWaiting } from "../intake/index.js";
import { readQuestions, withdrawOne } from "../intake/questions.js";
import { markSeen } from "../intake/reports/ledger.js";
import { markClosedByHand } from "../outbound/closeByHand.js";
import { alreadySettled, requireAction } from "./answers.js";
import { actionsFor } from "./questionItems.js";
import { settleMissing, settleOverbooked } from "./settleFlags.js";
import {
  dismissLinkQuestion,
  settleLinkQuestion,
} from "./settleLinkQuestion.js";
import { completeReport, settleReport } from "./settleReport.js";

async function settleQuestion(change, actor, id, answer) {
  const { trx, property } = change;
  const [question] = await readQuestions(trx, (all) =>
    all.where("id", "=", id).where("propertyId", "=", property.id),
  );
  if (!question) throw alreadySettled();
  requireAction(actionsFor(question), answer.action);
  const channel = await trx
    .selectFrom("channels")
    .selectAll()
    .where("id", "=", question.channelId)
    .executeTakeFirst();

  if (question.mappingId) {
    await withdrawOne(change, id);
    if (answer.action !== "complete") {
      await settleLinkQuestion(change, actor, channel, question, answer);
      return {};
    }
    await dismissLinkQuestion(change, question);
  }
  if (answer.action === "complete") {
    return { result: await completeReport(change, question, answer) };
  }
  if (answer.action === "dismiss") {
    // A feed would send it again at once. An owner who pastes it again wants another look.
    if (question.arrival.route === "feed") markSeen(change, id);
    await withdrawOne(change, id);
    return {};
  }
  const result = await settleReport(change, channel, question, answer);
  return { result, remapped: question.kind === "unmapped_room" && channel };
}

/** Returns `{ outcome, reservationIds }`; `outcome` is "inbox" if the answer led to another question. */
export async function resolveItem(app, caller, id, answer) {
  const [prefix, channelId] = id.split(":");
  if (prefix !== "close_by_hand") requireOwner(caller);
  const actor = memberActor(caller);

  const settled = await changeProperty(
    app,
    caller.propertyId,
    async (change) => {
      change.touch("inbox");
      if (prefix === "close_by_hand") {
        await findOwned(
          change.trx,
          "channels",
          caller.propertyId,
          channelId ?? "",
        );
        requireAction(["done"], answer.action);
        await markClosedByHand(change, channelId, answer.rangeIds);
        return {};
      }
      const settle =
        { overbooked: settleOverbooked, missing: settleMissing }[
          channelId && prefix
        ] ?? settleQuestion;
      return settle(change, actor, id, answer);
    },
  );
  if (settled?.remapped) await applyWaiting(app, settled.remapped);
  const { outcome = "settled", reservationIds = [] } = settled?.result ?? {};
  return { outcome, reservationIds };
}
