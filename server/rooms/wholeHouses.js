// A whole house is a room that includes others.
import { uniq } from "es-toolkit";
import { roomsWithin } from "../../rules/rooms.js";
import { listToColumn } from "../db/lists.js";
import { brokenRule, notFound } from "../http/refusal.js";
import { keepPastNights } from "./history.js";
import { wholeHousesOf } from "./stored.js";

/** `rooms` are the property's as they are stored, and `room` is about to be. */
export function requireIncludable(rooms, room) {
  if (room.includes.length === 0) return;
  if (!room.includes.every((id) => rooms.some((it) => it.id === id))) {
    throw notFound();
  }
  if (room.includes.some((id) => roomsWithin(rooms, id).has(room.id))) {
    throw brokenRule(
      "includes_itself",
      "A room cannot include itself, directly or through another room",
      { field: "includes" },
    );
  }
  if (room.units > 1 || room.unitNames.length > 0) {
    throw brokenRule(
      "whole_house_units",
      "A room that includes others has one unit, with no name",
      { field: room.units > 1 ? "units" : "unitNames" },
    );
  }
}

/** If the removed room was itself a whole house, its rooms stay part of the larger one. */
export async function takeOutOfWholeHouses(change, room) {
  const { trx, property } = change;
  const wholes = (await wholeHousesOf(trx, property.id)).filter(
    ({ includes }) => includes.includes(room.id),
  );
  for (const { id, includes } of wholes) {
    await keepPastNights(change, { id, units: 1, includes });
    const left = includes.flatMap((it) =>
      it === room.id ? room.includes : it,
    );
    await trx
      .updateTable("rooms")
      .set((row) => ({
        includes: listToColumn(uniq(left)),
        version: row("version", "+", 1),
      }))
      .where("id", "=", id)
      .execute();
  }
}
