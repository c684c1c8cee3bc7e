// Which named units a person may choose for a stay or a closure.
import { laterOf } from "../../rules/dates.js";
import { keepsItsUnit } from "../../rules/unitNames.js";
import { brokenRule } from "../http/refusal.js";
import { findRoom } from "../rooms/stored.js";
import { occupancyOf } from "./occupancy.js";

/** Who has the room's names, but for `editing`: each `{ unitNames, from, isFixed }`. */
export const holdersIn = ({ stays, closures }, editing, today) =>
  [
    ...stays.map((leg) => [leg, leg.unitNames, keepsItsUnit(leg, today)]),
    ...closures.map((it) => [it, it.unit ? [it.unit] : [], true]),
  ].flatMap(([{ id, from, isShared }, unitNames, isFixed]) =>
    isShared || id === editing?.id ? [] : { unitNames, from, isFixed },
  );

/** Nothing for a room without names. A name in neither list is held by a stay that can be given another unit. */
export function unitChoicesIn(occupancy, { unitNames }, editing, today) {
  if (unitNames.length === 0) return {};
  const isFixedByName = new Map();
  for (const holder of holdersIn(occupancy, editing, today)) {
    for (const name of holder.unitNames) {
      isFixedByName.set(name, holder.isFixed || isFixedByName.get(name));
    }
  }
  return {
    freeUnits: unitNames.filter((name) => !isFixedByName.has(name)),
    takenUnits: unitNames.filter((name) => isFixedByName.get(name)),
  };
}

/** Refuses the `unitNames` of `wanted`, a leg or closure for `editing`, unless the room has them to give. */
export async function requireChosenUnits(change, editing, wanted) {
  const { trx, property, today } = change;
  if (wanted.unitNames.length === 0) return;
  const room = await findRoom(trx, property.id, wanted.roomId);
  const unknown = wanted.unitNames.find((it) => !room.unitNames.includes(it));
  if (unknown) {
    throw brokenRule("unknown_unit", `${room.name} has no unit ${unknown}`, {
      field: "unit",
      unit: unknown,
    });
  }
  if (wanted.unitNames.length > wanted.units) {
    throw brokenRule(
      "unit_names_count",
      `Name at most ${wanted.units} units, or raise units`,
      { field: "unitNames", units: wanted.units },
    );
  }
  const holders = holdersIn(
    await occupancyOf(trx, room, wanted),
    editing,
    today,
  )
    .filter(({ isFixed }) => isFixed)
    .sort((a, b) => a.from.localeCompare(b.from));
  for (const { unitNames, from } of holders) {
    const unit = unitNames.find((name) => wanted.unitNames.includes(name));
    if (!unit) continue;
    const date = laterOf(from, wanted.from);
    throw brokenRule("unit_taken", `${unit} is taken on ${date}`, {
      field: "unit",
      unit,
      date,
    });
  }
}
