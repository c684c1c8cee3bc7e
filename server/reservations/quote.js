import { pick } from "es-toolkit";
import { holdOf } from "../../rules/availability.js";
import { todayIn } from "../../rules/dates.js";
import { legsAfterEdit } from "../../rules/moves.js";
import { stayWarnings } from "../../rules/party.js";
import { DIRECT_DEFAULTS } from "../../rules/reservations.js";
import { readRoom } from "../rooms/stored.js";
import { obstaclesTo, occupancyOf } from "./occupancy.js";
import { pricesOf } from "./prices.js";
import { reservationFromRow } from "./stored.js";
import { unitChoicesIn } from "./unitChoices.js";

/** An edit keeps a stay's moves if it keeps its room. A direct stay has a `soldRoomId` only once it has been moved. */
const keepsMoves = (editing, { roomId }) =>
  roomId === editing.roomId && editing.soldRoomId;

async function findEdited(db, property, id) {
  const row = await db
    .selectFrom("reservations")
    .selectAll()
    .where("id", "=", id)
    .where("propertyId", "=", property.id)
    .executeTakeFirst();
  return row && reservationFromRow(row);
}

export async function quoteStay(app, property, { excludeId, ...stay }) {
  const { db } = app;
  const editing = excludeId && (await findEdited(db, property, excludeId));
  const party = pick(editing || DIRECT_DEFAULTS, ["adults", "children"]);
  // First, as it refuses a room that is not the property's.
  const { price, anew } = await pricesOf(
    db,
    property,
    { ...party, ...stay },
    editing,
  );
  const legs =
    editing && keepsMoves(editing, stay)
      ? legsAfterEdit(editing, stay)
      : [{ ...holdOf(stay), roomId: stay.roomId }];
  const checked = [];
  for (const leg of legs) {
    const room = await readRoom(db, leg.roomId);
    const occupancy = await occupancyOf(db, room, leg);
    checked.push({
      room,
      occupancy,
      obstacles: obstaclesTo(occupancy, leg, editing),
    });
  }
  const [{ room, occupancy }] = checked;
  const { obstacles } =
    checked.find((it) => it.obstacles.fullOn) ??
    checked.find((it) => it.obstacles.doubtOn) ??
    checked[0];

  const warnings = stayWarnings(room, stay);
  const roomIds = checked.flatMap((it) => it.occupancy.roomIds);
  for (const warningsFor of app.stayWarnings) {
    warnings.push(...(await warningsFor(property, { ...stay, roomIds })));
  }
  return {
    available: !obstacles.fullOn && !obstacles.doubtOn,
    ...obstacles,
    ...unitChoicesIn(occupancy, room, editing, todayIn(property.timeZone)),
    ...price,
    amountAnew: editing ? anew.amount : undefined,
    warnings,
  };
}
