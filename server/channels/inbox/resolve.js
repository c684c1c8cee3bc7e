// An answer edits no stay. It is one more thing that is known, and intake decides again.
import { hasArrived } from "../../../rules/status.js";
import { requireOwner } from "../../accounts/access.js";
import { findOwned } from "../../db/owned.js";
import { brokenRule } from "../../http/refusal.js";
import { checked } from "../../http/schemas.js";
import { memberActor } from "../../reservations/history.js";
import { findReservation } from "../../reservations/write.js";
import { resultsOf } from "../intake/outcome.js";
import { reviewAsked } from "../intake/reports.js";
import { changeByIntake, run } from "../intake/run.js";
import { fillLayoutSenders } from "../layouts/stored.js";
import { teach } from "../layouts/teach.js";
import { addMapping } from "../mappings.js";
import { markDone } from "../outbound/done.js";
import {
  alreadyAnswered,
  guestIsHere,
  requireAction,
  roomAnswer,
  stayAnswer,
} from "./answers.js";
import { complete } from "./completion.js";
import { answerOverbooked } from "./overbooked.js";
import { hasId, questionItems, readQuestion } from "./questions.js";
import { answerRestored } from "./restored.js";
import { answerUnpaid } from "./unpaid.js";

async function findQuestions({ trx, property, today }, id, { action }) {
  const items = await questionItems(trx, property.id, today);
  const item = items.find((it) => hasId(it, id));
  if (!item) throw alreadyAnswered();
  requireAction((await item.describe()).actions, action);
  const ids = item.kind === "missing" ? item.questionIds : [id];
  return Promise.all(ids.map((it) => readQuestion(trx, it)));
}

/** `reservationId` picks one of several missing stays. "Cancel all" passes over a guest who is in the house. */
async function chosenAmongMissing(
  change,
  questions,
  { action, reservationId },
) {
  const named = questions.filter(
    ({ stayIds: [id] }) => (reservationId ?? id) === id,
  );
  if (named.length === 0) throw alreadyAnswered();
  const chosen = [];
  for (const question of named) {
    const stay = await findReservation(change, question.stayIds[0]);
    if (action === "keep" || !hasArrived(stay)) chosen.push(question);
  }
  if (chosen.length === 0) throw guestIsHere();
  return chosen;
}

async function answerQuestions(change, owner, id, answer) {
  const all = await findQuestions(change, id, answer);
  const [question] = all;
  const { kind, channelId, channelCode, inputId, stayIds } = question;
  if (kind === "unmapped_room") return { unmapped: question };
  if (answer.action === "join") {
    const { reservationId } = checked(stayAnswer, answer);
    if (!stayIds.includes(reservationId)) throw alreadyAnswered();
    // Joining a stay that was cancelled after the question was asked would cancel this booking with it.
    const { status } = await findReservation(change, reservationId);
    if (status === "cancelled" && stayIds.length > 1) {
      throw brokenRule(
        "already_cancelled",
        "That stay has been cancelled since",
      );
    }
  }
  if (answer.action === "apply" && question.sender) {
    await fillLayoutSenders(change.trx, channelId, question.sender);
  }
  const questions =
    kind === "missing" ? await chosenAmongMissing(change, all, answer) : all;
  const news = {
    answers: new Map(questions.map((it) => [it.id, answer])),
    inputIds: questions.flatMap((it) => it.inputId ?? []),
    linkIds: questions.flatMap((it) => it.linkId ?? []),
  };
  const { known, draft, changes } = await run(
    change,
    { channelId, channelCode },
    news,
    owner,
  );
  const { channel } = draft;
  if (answer.action === "complete") {
    return { channel, ...(await complete(change, owner, question, answer)) };
  }
  if (answer.action === "dismiss" || kind === "missing") return { channel };
  if (inputId)
    return { channel, ...resultsOf(known, draft, changes).get(inputId) };
  const changed = changes.filter(({ outcome }) => outcome !== "unchanged");
  return { channel, reservationIds: changed.map(({ stay }) => stay.id) };
}

async function answerCloseByHand(app, { property }, channelId, answer) {
  await findOwned(app.db, "channels", property.id, channelId);
  requireAction(["done"], answer.action);
  await markDone(app, property, channelId, answer.rangeIds);
}

/** The mapping places all the bookings that wait for its code. */
async function mapRoomCode(app, { propertyId, channelId, roomCode }, answer) {
  const channel = await findOwned(app.db, "channels", propertyId, channelId);
  const roomId =
    answer.action === "map" ? checked(roomAnswer, answer).roomId : null;
  await addMapping(app, channel, { externalRoomCode: roomCode, roomId });
}

const ANSWERS_BY_KIND = new Map([
  ["overbooked", answerOverbooked],
  ["unpaid", answerUnpaid],
  ["restored", answerRestored],
]);

/** Returns `{ outcome, reservationIds }`; `outcome` is "inbox" if the answer led to another question. See `teach` for the rest. */
export async function resolveItem(app, caller, id, answer) {
  const { propertyId } = caller;
  const [prefix, about = ""] = id.split(":");
  let result;
  if (prefix === "close_by_hand") {
    await answerCloseByHand(app, caller, about, answer);
  } else {
    requireOwner(caller);
    const work = ANSWERS_BY_KIND.get(prefix) ?? answerQuestions;
    result = await changeByIntake(app, propertyId, (change) => {
      change.touch("inbox");
      return work(change, memberActor(caller), id, answer);
    });
    if (result?.unmapped) await mapRoomCode(app, result.unmapped, answer);
    // One answer can be all that another input was waiting for.
    if (result?.channel) await reviewAsked(app, result.channel);
  }
  const { outcome = "settled", reservationIds = [], lesson } = result ?? {};
  const taught = lesson && (await teach(app, caller.property, lesson));
  return { outcome, reservationIds, ...taught };
}
