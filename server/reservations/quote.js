import { holdOf } from "../../rules/availability.js";
import { todayIn } from "../../rules/dates.js";
import { priceStay } from "../../rules/pricing.js";
import { stayWarnings } from "../../rules/reservations.js";
import { listDiscounts } from "../discounts/stored.js";
import { findRoom } from "../rooms/stored.js";
import { obstaclesTo, occupancyOf } from "./occupancy.js";
import { unitChoicesIn } from "./unitChoices.js";

export async function priceDirectStay(db, property, room, stay) {
  const discounts = await listDiscounts(db, property.id);
  const price = priceStay({
    room,
    checkIn: stay.checkIn,
    checkOut: stay.checkOut,
    units: stay.units,
    discounts,
    today: todayIn(property.timeZone),
  });
  const discount = discounts.find(({ id }) => id === price.discountId);
  return { ...price, discountName: discount?.name ?? null };
}

export async function quoteStay(app, property, { excludeId, ...stay }) {
  const { db } = app;
  const room = await findRoom(db, property.id, stay.roomId);
  const editing = excludeId && { id: excludeId };
  const wanted = holdOf(stay);
  const occupancy = await occupancyOf(db, room, wanted);
  const obstacles = obstaclesTo(occupancy, wanted, editing);
  const warnings = stayWarnings(room, stay);
  for (const warningsFor of app.stayWarnings) {
    warnings.push(
      ...(await warningsFor(property, { ...stay, roomIds: occupancy.roomIds })),
    );
  }
  return {
    available: !obstacles.fullOn && !obstacles.doubtOn,
    ...obstacles,
    ...unitChoicesIn(occupancy, room, editing, todayIn(property.timeZone)),
    ...(await priceDirectStay(db, property, room, stay)),
    warnings,
  };
}
