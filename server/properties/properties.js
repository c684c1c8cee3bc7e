import { randomUUID } from "node:crypto";
import { timestamp } from "../../rules/dates.js";
import { PROPERTY_DEFAULTS } from "../../rules/property.js";
import { brokenRule } from "../http/refusal.js";
import { changeProperty } from "./change.js";
import { changeCurrency } from "./currency.js";

export const PROPERTY_FIELDS = [
  "id",
  "name",
  "checkInTime",
  "checkOutTime",
  "currency",
  "timeZone",
  "createdAt",
];

export const findProperty = (db, id) =>
  db
    .selectFrom("properties")
    .select(PROPERTY_FIELDS)
    .where("id", "=", id)
    .executeTakeFirstOrThrow();

export function createProperty(db, { userId, email }, details) {
  const createdAt = timestamp();
  const id = randomUUID();
  const property = { id, ...PROPERTY_DEFAULTS, ...details, createdAt };
  return db.transaction().execute(async (trx) => {
    await trx.insertInto("properties").values(property).execute();
    const member = await trx
      .insertInto("members")
      .values({
        id: randomUUID(),
        propertyId: id,
        userId,
        email,
        role: "owner",
        status: "active",
        createdAt,
      })
      .onConflict((conflict) => conflict.column("userId").doNothing())
      .returning("id")
      .executeTakeFirst();
    if (!member) {
      throw brokenRule("has_property", "This account already has a property");
    }
    return property;
  });
}

export function updateProperty(app, id, { keepFigures, ...details }) {
  return changeProperty(app, id, async (change) => {
    const { trx, property, touch } = change;
    if (
      details.currency !== undefined &&
      details.currency !== property.currency
    ) {
      await changeCurrency(change, details.currency, { keepFigures });
    }
    await trx
      .updateTable("properties")
      .set({ name: property.name, ...details })
      .where("id", "=", id)
      .execute();
    touch("property");
    return findProperty(trx, id);
  });
}
