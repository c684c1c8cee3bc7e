// One channel's stays, rooms and memory of reports, for the length of one transaction.
import { randomUUID } from "node:crypto";
import { roomNameKey } from "../../../../rules/rooms.js";
import { precompiled } from "../../../db/precompiled.js";
import { unindexed } from "../../../db/unindexed.js";
import { channelActor } from "../../../reservations/history.js";
import { nightSpan, withNightsIn } from "../../../reservations/holds.js";
import { reservationFromRow } from "../../../reservations/stored.js";
import {
  differences,
  insertReservation,
  updateReservation,
} from "../../../reservations/write.js";
import { listRooms } from "../../../rooms/rooms.js";
import { catalogueEntry } from "../../catalogue/index.js";
import { fingerprint } from "../fingerprint.js";
import { outcomeOfWrite } from "../outcome.js";
import { readStays, remembering } from "../stays.js";

const OWN_LIST = { kind: "system", id: "import", name: null };

const readSold = precompiled((db, values) =>
  db
    .selectFrom("reservations")
    .selectAll()
    .where("channelId", "=", values.channelId)
    .where("soldRoomId", "=", values.roomId)
    .$call(withNightsIn(values)),
);

const payerOf = (code) => catalogueEntry(code)?.via ?? code;

/** A brand and the channel that it sells through share booking numbers. */
async function idsSharingNumbers({ trx, property }, channel) {
  if (channel.code === "other") return [channel.id];
  const channels = await trx
    .selectFrom("channels")
    .select(["id", "code"])
    .where("propertyId", "=", property.id)
    .execute();
  return channels
    .filter(({ code }) => payerOf(code) === payerOf(channel.code))
    .map(({ id }) => id);
}

async function insertSeen({ trx }, rows) {
  await trx
    .insertInto("seenReports")
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export const markSeen = (change, id, reportedAt = null) =>
  change.beforeCommit(insertSeen, { id, reportedAt });

export class Ledger {
  #stays = new Map();
  #seen = new Map();
  #roomsByCode = new Map();
  /** The writes made for the entry in hand: `{ id, outcome, changed }`. */
  writes = [];

  /** Loads, in a few queries, what `entries` will ask about. `channel` is null for the owner's own list. */
  static async open(change, channel, entries, { claimed } = {}) {
    const ledger = Object.assign(new Ledger(), {
      change,
      channel,
      actor: channel ? channelActor(channel) : OWN_LIST,
      /** Stays that rows of the file in hand have taken, since matching is one to one. */
      claimed: claimed ?? new Set(),
      rooms: await listRooms(change.trx, change.property.id),
    });
    const externalIds = entries
      .flatMap(({ report }) => [report.externalId, report.replacesExternalId])
      .filter(Boolean);
    await ledger.#loadSeen(entries, externalIds);
    await ledger.#loadStays(externalIds);
    if (channel) await ledger.#loadMappings();
    return ledger;
  }

  async #loadSeen(entries, externalIds) {
    const rows = await this.change.trx
      .selectFrom("seenReports")
      .selectAll()
      .where("id", "in", [
        ...entries.flatMap(({ id, pastedId = id }) => [id, pastedId]),
        ...externalIds.map((id) => cancellationId(this.channel?.id, id)),
      ])
      .execute();
    for (const row of rows) this.#seen.set(row.id, row);
  }

  async #loadStays(externalIds) {
    if (externalIds.length === 0) return;
    const { change, channel } = this;
    const channelIds = channel && (await idsSharingNumbers(change, channel));
    await this.#read((query) =>
      query
        .where("channelId", channel ? "in" : "is", channelIds)
        .where("externalId", "in", externalIds)
        .where(unindexed("propertyId"), "=", change.property.id),
    );
  }

  async #loadMappings() {
    const mappings = await this.change.trx
      .selectFrom("mappings")
      .select(["externalRoomCode", "roomId", "feedUrlHash"])
      .where("channelId", "=", this.channel.id)
      .execute();
    this.linkCount = mappings.filter((it) => it.feedUrlHash).length;
    for (const { externalRoomCode, roomId } of mappings) {
      const room = this.rooms.find(({ id }) => id === roomId);
      if (roomId && !room) continue;
      this.#roomsByCode.set(roomNameKey(externalRoomCode), room ?? null);
    }
  }

  async #read(narrow) {
    return this.#keep(await readStays(this.change.trx, narrow));
  }

  /** One object for each stay, so that every holder sees a write. */
  #keep(stays) {
    return stays.map((stay) => {
      if (!this.#stays.has(stay.id)) this.#stays.set(stay.id, stay);
      return this.#stays.get(stay.id);
    });
  }

  /** The room of a code; null for a product that is not a room; undefined if it is not mapped. */
  async roomFor(code) {
    const key = roomNameKey(code);
    if (this.#roomsByCode.has(key)) return this.#roomsByCode.get(key);
    const room = this.rooms.find(({ name }) => roomNameKey(name) === key);
    if (room && this.channel) await this.mapCode(code, room);
    return room;
  }

  /** The one room that `report` is known to be about, if any. */
  mappedRoom({ roomCode, otherRoomCodes }) {
    if (!roomCode || otherRoomCodes) return undefined;
    return this.#roomsByCode.get(roomNameKey(roomCode));
  }

  async mapCode(externalRoomCode, room) {
    const { trx, property, now, touch } = this.change;
    await trx
      .insertInto("mappings")
      .values({
        id: randomUUID(),
        propertyId: property.id,
        channelId: this.channel.id,
        externalRoomCode,
        roomId: room?.id ?? null,
        createdAt: now,
      })
      .execute();
    this.#roomsByCode.set(roomNameKey(externalRoomCode), room);
    touch("channels");
  }

  staysWithId(externalId) {
    if (!externalId) return [];
    return [...this.#stays.values()]
      .filter((stay) => stay.externalId === externalId)
      .sort((a, b) => a.claim - b.claim);
  }

  /** The channel's stays, cancelled ones too, that were sold as one of `rooms` on these nights. */
  async staysSoldIn(rooms, from, to) {
    const span = { ...nightSpan(from, to), channelId: this.channel.id };
    const stays = [];
    for (const { id: roomId } of rooms) {
      const rows = await readSold(this.change.trx, { ...span, roomId });
      stays.push(...this.#keep(rows.map(reservationFromRow)));
    }
    return stays;
  }

  staysOnDates(room, { checkIn, checkOut }) {
    return this.#read((query) =>
      query
        .where("roomId", "=", room.id)
        .where("checkOut", "=", checkOut)
        .where("checkIn", "=", checkIn),
    );
  }

  /** Other words that say the same are a repeat too, unless they were written since. */
  hasSeen({ id, pastedId, report }) {
    const saidAt = this.#seen.get(pastedId)?.reportedAt;
    return this.#seen.has(id) || report.reportedAt <= saidAt;
  }

  markSeen({ id, pastedId, report, heardAt }) {
    if (pastedId) this.#remember(pastedId, report.reportedAt ?? heardAt);
    if (id !== pastedId) this.#remember(id);
  }

  #remember(id, reportedAt = null) {
    this.#seen.set(id, { reportedAt });
    markSeen(this.change, id, reportedAt);
  }

  /** `{ reportedAt }` if this booking's cancellation came before it. */
  earlyCancellation(externalId) {
    return this.#seen.get(cancellationId(this.channel.id, externalId));
  }

  rememberCancellation(externalId, reportedAt) {
    this.#remember(cancellationId(this.channel.id, externalId), reportedAt);
  }

  /** A write that `isAside` is a side effect, and not part of the entry's outcome. */
  async create(fields, { isAside, ...options } = {}) {
    const stay = await insertReservation(this.change, this.actor, fields, {
      mayOverbook: true,
      ...options,
    });
    this.#stays.set(stay.id, stay);
    const outcome = outcomeOfWrite(null, stay);
    if (!isAside) this.writes.push({ id: stay.id, outcome });
    return stay;
  }

  /** Changes `stay` in place. `facts` go into its intake memory. */
  async save(stay, { facts, ...fields }, { isAside, ...options } = {}) {
    const edits = { ...fields, intake: remembering(stay.intake, facts) };
    const changed = differences(stay, fields).map(([field]) => field);
    const after = await updateReservation(
      this.change,
      this.actor,
      stay,
      edits,
      {
        mayOverbook: true,
        ...options,
      },
    );
    const outcome = outcomeOfWrite(stay, after);
    if (!isAside) this.writes.push({ id: stay.id, outcome, changed });
    return Object.assign(stay, after);
  }
}

/** The id under which a cancellation that came before its booking is remembered. */
export const cancellationId = (channelId, externalId) =>
  fingerprint("cancelled", channelId, externalId);
