import { holdOf } from "../../rules/availability.js";
import { todayIn } from "../../rules/dates.js";
import { priceStay } from "../../rules/pricing.js";
import { stayWarnings } from "../../rules/reservations.js";
import { findOwned } from "../db/owned.js";
import { listDiscounts } from "../discounts/stored.js";
import { obstaclesTo, occupancyOf } from "./occupancy.js";

export async function priceDirectStay(db, property, room, stay) {
  const discounts = await listDiscounts(db, property.id);
  const price = priceStay({
    room,
    checkIn: stay.checkIn,
    checkOut: stay.checkOut,
    discounts,
    today: todayIn(property.timeZone),
  });
  const discount = discounts.find(({ id }) => id === price.discountId);
  return { ...price, discountName: discount?.name ?? null };
}

export async function quoteStay(app, property, { excludeId, ...stay }) {
  const { db } = app;
  const room = await findOwned(db, "rooms", property.id, stay.roomId);
  const editing =
    excludeId &&
    (await db
      .selectFrom("reservations")
      .select(["id", "roomId", "checkIn", "checkOut", "status"])
      .where("id", "=", excludeId)
      .where("propertyId", "=", property.id)
      .executeTakeFirst());
  const wanted = holdOf(stay);
  const occupancy = await occupancyOf(db, room, wanted);
  const obstacles = obstaclesTo(occupancy, wanted, editing);
  const warnings = stayWarnings(room, stay);
  for (const warningsFor of app.stayWarnings) {
    warnings.push(...(await warningsFor(property, stay)));
  }
  return {
    available: !obstacles.fullOn && !obstacles.doubtOn,
    ...obstacles,
    ...(await priceDirectStay(db, property, room, stay)),
    warnings,
  };
}
