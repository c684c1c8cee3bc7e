// Completing an unread message teaches its layout, and the messages that wait are then read again.
import { chunk, isEqual, uniqBy } from "es-toolkit";
import { v7 as newId } from "uuid";
import { dateIn } from "../../../rules/dates.js";
import { roomNameKey } from "../../../rules/rooms.js";
import { changeProperty } from "../../properties/change.js";
import { rereadInputs, unreadMessages } from "../intake/index.js";
import { inputOf } from "../intake/receive.js";
import { addMapping } from "../mappings.js";
import { askReader } from "../sources/messages/read.js";
import { knownRoomCodes, taughtLayouts } from "./stored.js";

const MESSAGES_PER_TASK = 100;

const knownTo = async (db, propertyId) => ({
  layouts: await taughtLayouts(db, propertyId),
  roomCodes: await knownRoomCodes(db, propertyId),
});

const saveLayout = (app, { channel, kind, sender }, learnt) =>
  changeProperty(app, channel.propertyId, async ({ trx, now, touch }) => {
    const columns = {
      parts: learnt.parts,
      roomId: learnt.roomId,
      isConfirmed: Number(learnt.isConfirmed),
      ...(sender && { sender }),
    };
    await trx
      .insertInto("layouts")
      .values({
        id: learnt.replaces ?? newId(),
        propertyId: channel.propertyId,
        channelId: channel.id,
        kind,
        createdAt: now,
        ...columns,
      })
      .onConflict((conflict) => conflict.column("id").doUpdateSet(columns))
      .execute();
    touch("layouts");
  });

/** Gives the number of waiting messages that now read otherwise. */
async function readWaitingAgain(app, property, channel, sender) {
  const known = await knownTo(app.db, property.id);
  const waiting = await unreadMessages(app.db, channel);
  const readings = [];
  for (const some of chunk(waiting, MESSAGES_PER_TASK)) {
    const messages = some.map(({ text, report, receivedAt }) => ({
      report: { kind: "unreadable", text, found: report },
      sentOn: dateIn(property.timeZone, report.reportedAt ?? receivedAt),
    }));
    const options = { currency: property.currency };
    const read = await askReader({ name: "reread", messages, known, options });
    some.forEach((input, i) => {
      if (read[i]?.taught.channelId !== channel.id) return;
      const { report, problem } = inputOf(read[i].report, {});
      const { reportedAt } = input.report;
      if (reportedAt) report.reportedAt = reportedAt;
      if (problem === input.problem && isEqual(report, input.report)) return;
      const isKnown =
        input.trust === "unverified" && sender && input.sender === sender;
      const trust = isKnown ? "verified" : input.trust;
      readings.push({ ...input, report, problem, trust });
    });
  }
  await rereadInputs(app, channel, readings);
  return readings.length;
}

/**
 * `lesson` is the `text` of a message of `channel`, and the `report`, `roomId` and `kind` that the owner gave it.
 * Gives `layout`, which is "learnt", "confirmed" or null, and the count of messages `reread`.
 */
export async function teach(
  app,
  property,
  { channel, kind, sender, ...lesson },
) {
  const { layouts, roomCodes } = await knownTo(app.db, property.id);
  const own = layouts.filter(
    (it) => it.channelId === channel.id && it.kind === kind,
  );
  const learnt = await askReader({
    name: "learn",
    lesson: { ...lesson, channelId: channel.id },
    known: { layouts: own, roomCodes },
    options: { currency: property.currency },
  });
  if (!learnt) return { layout: null, reread: 0 };

  await saveLayout(app, { channel, kind, sender }, learnt);
  const rooms = uniqBy(learnt.rooms.toReversed(), (it) => roomNameKey(it.code));
  for (const { code: externalRoomCode, roomId } of rooms) {
    await addMapping(app, channel, { externalRoomCode, roomId });
  }
  return {
    layout: learnt.isConfirmed ? "confirmed" : "learnt",
    reread: await readWaitingAgain(app, property, channel, sender),
  };
}
