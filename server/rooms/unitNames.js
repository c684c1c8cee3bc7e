// Naming a room's units, and what a change of names means for its stays and closures.
import { isEqual } from "es-toolkit";
import { laterOf } from "../../rules/dates.js";
import { allLegsOf, fieldsOfLegs } from "../../rules/moves.js";
import { brokenRule } from "../http/refusal.js";
import { comingOccupancyOf } from "../reservations/occupancy.js";
import { reservationFromRow, updateRow } from "../reservations/stored.js";
import { holdersIn } from "../reservations/unitChoices.js";

/** `before` with `details`. If names come without a count, their number is the count. */
export function withUnitCount(before, details) {
  const units = details.units ?? (details.unitNames?.length || before.units);
  const room = { ...before, ...details, units };
  if (room.unitNames.length > 0 && room.unitNames.length !== units) {
    throw brokenRule(
      "unit_names_count",
      `Give a name to each of the ${units} units, or to none`,
      { field: "unitNames", units },
    );
  }
  return room;
}

/** A Map from each name that has gone to the new one in its place, or to null. */
function goneNames({ unitNames: before }, { unitNames: after }) {
  const isNew = (name) => name && !before.includes(name);
  return new Map(
    before.flatMap((name, at) =>
      after.includes(name) ? [] : [[name, isNew(after[at]) ? after[at] : null]],
    ),
  );
}

async function requireUnused({ trx, today }, room, gone) {
  const occupancy = await comingOccupancyOf(trx, room, today);
  for (const { unitNames, from, isFixed } of holdersIn(
    occupancy,
    null,
    today,
  )) {
    const unit = isFixed && unitNames.find((name) => gone.get(name) === null);
    if (!unit) continue;
    const date = laterOf(from, today);
    throw brokenRule(
      "unit_in_use",
      `${unit} is taken on ${date}. Move that guest, or reopen the unit, first`,
      { field: "unitNames", unit, date },
    );
  }
}

/** Names are not the stay's own data, so this is no new version of it. A name that is dropped stays on past nights. */
async function renameInStays(change, room, gone) {
  const { trx, today } = change;
  const rows = await trx
    .selectFrom("reservations")
    .selectAll()
    .where("propertyId", "=", room.propertyId)
    .where(({ or, eb }) =>
      or([eb("roomId", "=", room.id), eb("moves", "is not", null)]),
    )
    .execute();
  const renamed = (leg) => {
    const nameAfter = (name) =>
      gone.get(name) ?? (gone.has(name) && leg.to > today ? [] : name);
    const unitNames = leg.unitNames.flatMap(nameAfter);
    const unitPinned = leg.unitPinned && unitNames.length > 0;
    return leg.roomId === room.id ? { ...leg, unitNames, unitPinned } : leg;
  };
  for (const stay of rows.map(reservationFromRow)) {
    const legs = allLegsOf(stay);
    if (isEqual(legs, legs.map(renamed))) continue;
    await updateRow(change, stay.id, fieldsOfLegs(legs.map(renamed), stay));
    change.touch("reservations", stay.id);
  }
}

/** Stays and closures follow a name that is replaced. Giving up all names is always allowed. */
export async function renameUnits(change, before, room) {
  const gone = goneNames(before, room);
  if (gone.size === 0) return;
  if (room.unitNames.length > 0) await requireUnused(change, room, gone);
  await renameInStays(change, room, gone);
  for (const [name, unit] of gone) {
    await change.trx
      .updateTable("closures")
      .set({ unit })
      .where("roomId", "=", room.id)
      .where("unit", "=", name)
      .execute();
  }
  change.touch("closures");
}
