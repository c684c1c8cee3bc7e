// Which named unit of a room each stay has. A leg of several units has a slot for each.
import { orderBy, sortBy } from "es-toolkit";
import { shareANight } from "./availability.js";
import { hasArrived } from "./status.js";

// Each try goes over all of the room's coming stays.
const MOST_UNITS_TRIED = 5;

/** A person chose its unit, or the guest may be in it. */
export const keepsItsUnit = (leg, today) =>
  leg.unitPinned || hasArrived(leg) || leg.from < today;

function boardOf(names, slots) {
  const board = new Map(names.map((name) => [name, []]));
  for (const slot of slots) board.get(slot.name)?.push(slot);
  return board;
}

const inTheWay = (board, name, slot) =>
  board.get(name).filter((other) => shareANight(other, slot));

const isFree = (board, name, slot) =>
  !board.get(name).some((other) => shareANight(other, slot));

/**
 * A slot for each unit of `legs`. If two have one name, a fixed one keeps it, or
 * else the earlier booked. Two fixed ones both keep it, and clash.
 */
function slotsOf(names, legs) {
  const board = boardOf(names, []);
  const slots = [];
  const inOrder = orderBy(legs, ["isFixed", "claim"], ["desc", "asc"]);
  for (const leg of inOrder) {
    const { from, to, isFixed, isInView } = leg;
    for (let unit = 0; unit < leg.units; unit++) {
      const slot = {
        leg,
        from,
        to,
        name: null,
        clashes: false,
        mayMove: isInView,
      };
      const name = leg.unitNames[unit];
      slots.push(slot);
      if (!board.has(name)) continue;
      if (!isFree(board, name, slot)) {
        if (!isFixed) continue;
        for (const it of [slot, ...inTheWay(board, name, slot)])
          it.clashes = true;
      }
      slot.name = name;
      slot.mayMove &&= !isFixed;
      board.get(name).push(slot);
    }
  }
  return slots;
}

/**
 * A Map from each of `movable` to a name, around the `settled` slots; null if one finds none.
 * Going by arrival always succeeds if the count fits and nothing is settled.
 */
function reassigned(names, settled, movable) {
  const board = boardOf(names, settled);
  const waiting = boardOf(names, movable);
  const inOrder = sortBy(movable, ["from", (slot) => !slot.name]);
  const found = new Map();
  for (const slot of inOrder) {
    const disturbed = (name) =>
      inTheWay(waiting, name, slot).filter((it) => !found.has(it)).length;
    const [name] =
      slot.name && isFree(board, slot.name, slot)
        ? [slot.name]
        : names
            .filter((it) => isFree(board, it, slot))
            .sort((a, b) => disturbed(a) - disturbed(b));
    if (!name) return null;
    board.get(name).push(slot);
    found.set(slot, name);
  }
  return found;
}

/** Frees one unit for all of `slot`'s nights by moving as few others as it can. False if there is no way. */
function makeRoomFor(slot, names, board) {
  const named = [...board.values()].flat();
  const settled = named.filter(({ mayMove }) => !mayMove);
  const movable = named.filter(({ mayMove }) => mayMove);
  const tries = names
    .map((name) => ({ name, others: inTheWay(board, name, slot) }))
    .filter(({ others }) => others.every(({ mayMove }) => mayMove))
    .sort((a, b) => a.others.length - b.others.length)
    .slice(0, MOST_UNITS_TRIED);
  let found = null;
  for (const { name } of tries) {
    found ??= reassigned(names, [...settled, { ...slot, name }], movable)?.set(
      slot,
      name,
    );
  }
  if (tries.length > 0)
    found ??= reassigned(names, settled, [...movable, slot]);
  for (const [moved, name] of found ?? []) moved.name = name;
  return Boolean(found);
}

/**
 * Names the units of `legs`, which have `isFixed` (see `keepsItsUnit`), `isOver` if overbooked, `isInView` if
 * all that shares a night with them is among `legs`, and the `likedNames` of the stay's other legs.
 * Gives a Map from each leg to `{ unitNames, clashes }`. A leg that finds too few names is unassigned.
 */
export function arrangeUnits(names, legs) {
  const slots = slotsOf(names, legs);
  let board = boardOf(names, slots);
  const unnamed = slots
    .filter(({ name, mayMove }) => !name && mayMove)
    .sort(
      (a, b) => a.leg.isOver - b.leg.isOver || a.from.localeCompare(b.from),
    );
  for (const slot of unnamed) {
    const liked = slot.leg.likedNames.filter((name) => board.has(name));
    slot.name = [...liked, ...names].find((it) => isFree(board, it, slot));
    if (slot.name) board.get(slot.name).push(slot);
    else if (!slot.leg.isOver && makeRoomFor(slot, names, board)) {
      board = boardOf(names, slots);
    }
  }

  const arranged = new Map(
    legs.map((leg) => [leg, { unitNames: [], clashes: false }]),
  );
  for (const { leg, name, clashes } of slots) {
    if (name) arranged.get(leg).unitNames.push(name);
    arranged.get(leg).clashes ||= clashes;
  }
  return arranged;
}
