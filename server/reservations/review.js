// What follows for other stays when a room's holds change: who is overbooked, and who has which named unit.
// It is worked out just before the commit, so that a sync's cancellations and moves are all in by then.
import { groupBy, isEqual, mapValues, pick, pickBy } from "es-toolkit";
import { heldUntil, legsOf } from "../../rules/availability.js";
import { addDays, earlierOf, laterOf } from "../../rules/dates.js";
import { LIMITS } from "../../rules/limits.js";
import { allLegsOf, fieldsOfLegs } from "../../rules/moves.js";
import { arrangeUnits, keepsItsUnit } from "../../rules/unitNames.js";
import { raiseStayNotice } from "../notices/raise.js";
import { readRoom } from "../rooms/stored.js";
import { recordEvent, SYSTEM_ACTOR } from "./history.js";
import { stayOfLeg } from "./holds.js";
import { occupancyOf, overbookedIn } from "./occupancy.js";
import { updateRow } from "./stored.js";

const FLAGS = ["overbooked", "unitClash", "unitPinned"];

const isWithin = (inner, outer) =>
  outer.from <= inner.from && inner.to <= outer.to;

/** A Map from a room's id to the nights that span all of its `holds`. */
function spansByRoom(holds) {
  const spans = new Map();
  for (const { roomId, from, to } of holds) {
    const span = spans.get(roomId) ?? { from, to };
    spans.set(roomId, {
      from: earlierOf(span.from, from),
      to: laterOf(span.to, to),
    });
  }
  return spans;
}

/** A Map from each of the room's own legs to its `{ unitNames, clashes }`. Past stays keep the names of their time. */
function arrangeIn(room, occupancy, over, today) {
  const isOwn = ({ isShared }) => !isShared;
  const isNamedHere = ({ unitNames, to }) =>
    to > today || unitNames.every((name) => room.unitNames.includes(name));
  const legs = occupancy.stays.filter(isOwn).filter(isNamedHere);
  const wanted = legs.map((leg) => ({
    leg,
    from: leg.from,
    to: leg.to,
    units: leg.units,
    claim: leg.claim,
    unitNames: leg.unitNames,
    isFixed: Boolean(keepsItsUnit(leg, today)),
    isOver: over.has(leg.id),
    isInView: isWithin(leg, occupancy),
    likedNames: leg.stay ? legsOf(leg.stay).flatMap((it) => it.unitNames) : [],
  }));
  const closed = occupancy.closures
    .filter((it) => it.unit && isOwn(it))
    .map((it) => ({ ...it, unitNames: [it.unit], claim: 0, isFixed: true }));
  const arranged = arrangeUnits(room.unitNames, [...closed, ...wanted]);
  return new Map(wanted.map((it) => [it.leg, arranged.get(it)]));
}

/**
 * Which of a room's legs are overbooked on `nights`, and their unit
 * names. It is complete only for legs wholly within them.
 */
async function lookAt({ trx, today }, roomId, nights) {
  const room = await readRoom(trx, roomId);
  const occupancy = await occupancyOf(trx, room, nights);
  const over = overbookedIn(occupancy);
  const hasNames = [room, ...occupancy.stays].some(
    (it) => !it.isShared && it.unitNames.length > 0,
  );
  const names = hasNames ? arrangeIn(room, occupancy, over, today) : new Map();
  return { ...nights, legs: occupancy.stays, over, names };
}

const lacksNames = (leg, { names }) =>
  names.get(leg)?.unitNames.length < leg.units;

const isRenamed = (leg, { names }) =>
  names.has(leg) && !isEqual(names.get(leg).unitNames, leg.unitNames);

/** Whether a flag or a name may have to change on the leg's stay. */
const isSuspect = (leg, look) =>
  leg.overbooked ||
  leg.unitClash ||
  look.over.has(leg.id) ||
  look.names.get(leg)?.clashes ||
  lacksNames(leg, look) ||
  isRenamed(leg, look);

/** The own legs in all `looks` that pass `test(leg, look)`. */
const legsWhere = (looks, test) =>
  [...looks.values()].flatMap((look) =>
    look.legs.filter((leg) => !leg.isShared && test(leg, look)),
  );

/** Widens `looks`, a Map by room, until they cover all `holds`. */
async function cover(change, looks, holds) {
  const seen = [...looks].map(([roomId, look]) => ({ ...look, roomId }));
  for (const [roomId, nights] of spansByRoom([...seen, ...holds])) {
    if (looks.has(roomId) && isWithin(nights, looks.get(roomId))) continue;
    looks.set(roomId, await lookAt(change, roomId, nights));
  }
}

/** The fields of `stay` once its legs have the `names` that are given by their first nights. */
function withNames(stay, names) {
  const legs = allLegsOf(stay).map((leg) => {
    const unitNames = names.get(leg.from) ?? leg.unitNames;
    const isKept = leg.unitNames.some((name) => unitNames.includes(name));
    return { ...leg, unitNames, unitPinned: leg.unitPinned && isKept };
  });
  return fieldsOfLegs(legs, stay);
}

const namesIn = (stay) => allLegsOf(stay).flatMap((leg) => leg.unitNames);

/** The version stays: this is nobody's edit, so it must not cause "Changed elsewhere". */
async function writeFindings(change, row, findings) {
  const stay = { ...row };
  for (const flag of FLAGS) stay[flag] = Boolean(row[flag]);
  const edits = pickBy(findings, (to, field) => !isEqual(to, stay[field]));
  if (Object.keys(edits).length === 0) return;
  await updateRow(change, stay.id, { ...edits, updatedAt: change.now });
  change.touch("reservations", stay.id);

  // Being given a unit is routine, so names go into the history only when one is lost.
  const kept = namesIn({ ...stay, ...edits });
  const hasLostAUnit = namesIn(stay).some((name) => !kept.includes(name));
  const told = hasLostAUnit ? edits : pick(edits, ["overbooked", "unitClash"]);
  if (Object.keys(told).length === 0) return;
  const changed = mapValues(told, (to, field) => ({ from: stay[field], to }));
  recordEvent(change, SYSTEM_ACTOR, stay.id, { changed });
  if ("overbooked" in edits) change.touch("inbox");
  if (edits.overbooked && heldUntil(stay) > change.today) {
    raiseStayNotice(change, "overbooked", stay);
  }
}

const staysOf = (legs) => new Map(legs.map((it) => [it.id, stayOfLeg(it)]));

const idsOf = (legs) => new Set(legs.map(({ id }) => id));

async function review(change, touched) {
  const { today } = change;
  const looks = new Map();
  await cover(change, looks, touched);
  const shared = [...looks.values()].flatMap(({ legs, from, to }) =>
    legs.flatMap(({ isShared, roomId }) =>
      isShared ? { roomId, from, to } : [],
    ),
  );
  await cover(change, looks, shared);

  // A suspect may clash on any of its nights, in any of its rooms.
  const suspects = staysOf(legsWhere(looks, isSuspect));
  if (suspects.size === 0) return;
  await cover(change, looks, [...suspects.values()].flatMap(legsOf));
  // To free one unit for all of its nights, any coming stay may have to move.
  const unassigned = legsWhere(
    looks,
    (leg, look) =>
      suspects.has(leg.id) &&
      leg.to > today &&
      !look.over.has(leg.id) &&
      lacksNames(leg, look),
  );
  const around = ({ roomId, to }) => ({
    roomId,
    from: today,
    to: addDays(to, LIMITS.stayNights),
  });
  await cover(change, looks, unassigned.map(around));

  const over = idsOf(legsWhere(looks, (leg, look) => look.over.has(leg.id)));
  const clashing = idsOf(
    legsWhere(looks, (leg, look) => look.names.get(leg)?.clashes),
  );
  const renamed = legsWhere(looks, isRenamed);
  const renamedOf = groupBy(renamed, ({ id }) => id);
  const nameOf = (leg) => [
    leg.from,
    looks.get(leg.roomId).names.get(leg).unitNames,
  ];
  for (const [id, stay] of new Map([...suspects, ...staysOf(renamed)])) {
    await writeFindings(change, stay, {
      ...(suspects.has(id) && {
        overbooked: over.has(id),
        unitClash: clashing.has(id),
      }),
      ...(renamedOf[id] && withNames(stay, new Map(renamedOf[id].map(nameOf)))),
    });
  }
}

/** Says that a room's holds changed on the nights of `hold`, which is `{ roomId, from, to }`. */
export const nightsChanged = (change, hold) =>
  change.beforeCommit(review, hold);
