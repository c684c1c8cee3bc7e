// Amounts are stored in the currency's smallest unit, so another currency would make each mean something else.
import { mapValues, omit, pickBy } from "es-toolkit";
import { CURRENCIES, sameFigureIn } from "../../rules/money.js";
import { brokenRule, invalidInput } from "../http/refusal.js";

const PRICES = ["basePrice", "fridayPrice", "saturdayPrice", "extraGuestPrice"];
const AMOUNTS = ["amount", "paidAmount", "refundedAmount"];

/** By table, what becomes of a row when `rescale` is applied to each amount in it. `old` is the currency that they are in. */
function rescalersOf(rescale, old) {
  const figure = (amount) => amount && rescale(amount);
  const within = (record, fields, apply = figure) =>
    mapValues(record, (it, field) => (fields.includes(field) ? apply(it) : it));
  const inJson = (json, apply) =>
    json && JSON.stringify(apply(JSON.parse(json)));
  const discount = (it) =>
    it.valueType === "fixed" ? within(it, ["value"]) : it;
  const report = (it) =>
    (it.currency ?? old) === old ? omit(within(it, AMOUNTS), ["currency"]) : it;
  const withReport = (row) => ({ ...row, report: inJson(row.report, report) });
  return {
    rooms: (row) => ({
      ...within(row, PRICES),
      seasons: inJson(row.seasons, (all) =>
        all.map((it) => within(it, PRICES)),
      ),
    }),
    discounts: discount,
    assistantRequests: (row) => ({
      ...row,
      suggestedDiscount: inJson(row.suggestedDiscount, discount),
    }),
    reservations: (row) => ({
      ...within(row, AMOUNTS),
      agreedNights: inJson(row.agreedNights, (all) =>
        all.map((it) => it.map(figure)),
      ),
    }),
    reservationEvents: (row) => ({
      ...row,
      change: inJson(row.change, (changed) =>
        within(changed, AMOUNTS, (it) => within(it, ["from", "to"])),
      ),
    }),
    // Intake goes over these again, and would put their old figures back.
    inputs: withReport,
    questions: withReport,
  };
}

function rowsOf({ trx, property }, table) {
  const owned = (name) =>
    trx.selectFrom(name).where("propertyId", "=", property.id);
  if (table !== "reservationEvents") return owned(table).selectAll();
  return trx
    .selectFrom(table)
    .selectAll()
    .where("reservationId", "in", owned("reservations").select("id"));
}

async function rescaleAmounts(change, currency) {
  const old = change.property.currency;
  const rescale = (amount) => sameFigureIn(currency, old, amount);
  for (const [table, rescaled] of Object.entries(rescalersOf(rescale, old))) {
    for (const row of await rowsOf(change, table).execute()) {
      const edits = pickBy(rescaled(row), (it, column) => it !== row[column]);
      if (Object.keys(edits).length === 0) continue;
      // A form that is still open holds the old figures, and must not save them.
      if ("version" in row) edits.version = row.version + 1;
      if ("revision" in row) edits.revision = change.property.revision;
      await change.trx
        .updateTable(table)
        .set(edits)
        .where("id", "=", row.id)
        .execute();
    }
  }
}

const firstOf = (query) => query.limit(1).executeTakeFirst();

/** One of the property's prices, to show what the change would mean; null if it has none. */
async function anyPrice(change) {
  const room = await firstOf(
    rowsOf(change, "rooms")
      .orderBy((it) => it("archivedAt", "is not", null))
      .orderBy("position"),
  );
  const discount = await firstOf(
    rowsOf(change, "discounts").where("valueType", "=", "fixed"),
  );
  return room?.basePrice ?? discount?.value ?? null;
}

/** Readies the stored amounts for `currency`. Each keeps its figure, and only once the owner has agreed. */
export async function changeCurrency(change, currency, { keepFigures }) {
  const field = "currency";
  if (!CURRENCIES.includes(currency)) {
    throw invalidInput({ field, problem: "not_a_currency" });
  }
  // Reservations fix a real currency, since guests agreed to those amounts. A made-up code can still be corrected.
  const isReal = CURRENCIES.includes(change.property.currency);
  if (isReal && (await firstOf(rowsOf(change, "reservations")))) {
    throw brokenRule(
      "currency_in_use",
      "The currency cannot change once there are reservations",
      { field },
    );
  }
  const price = await anyPrice(change);
  if (price !== null && !keepFigures) {
    throw brokenRule(
      "currency_has_prices",
      "Prices are not converted. Send keepFigures: true to keep each figure in the new currency",
      { field, price },
    );
  }
  await rescaleAmounts(change, currency);
  for (const topic of ["rooms", "discounts", "reservations", "inbox"]) {
    change.touch(topic);
  }
}
