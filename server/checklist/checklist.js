// A new property's first steps. Each is "todo", "done" or "skipped".
import { DAY_MS, timestamp } from "../../rules/dates.js";
import { changeProperty } from "../properties/change.js";

export const STEPS = ["rooms", "channel", "mailbox", "alert"];

// A row there shows that the step is done. Only the app knows of a test alert.
const TABLE_OF = { rooms: "rooms", channel: "channels", mailbox: "mailboxes" };

const OFFERED_FOR_MS = 30 * DAY_MS;

const hasRow = async (db, table, propertyId) =>
  Boolean(
    await db
      .selectFrom(table)
      .select("propertyId")
      .where("propertyId", "=", propertyId)
      .limit(1)
      .executeTakeFirst(),
  );

async function stepsOf(db, propertyId) {
  const marked = await db
    .selectFrom("checklistSteps")
    .select(["step", "state"])
    .where("propertyId", "=", propertyId)
    .execute();
  async function stateOf(step) {
    const table = TABLE_OF[step];
    if (table && (await hasRow(db, table, propertyId))) return "done";
    return marked.find((it) => it.step === step)?.state ?? "todo";
  }
  return Promise.all(
    STEPS.map(async (step) => ({ step, state: await stateOf(step) })),
  );
}

/** Closing is permanent. Apps see it on the property, and stop fetching the list. */
export const closeChecklist = (app, propertyId) =>
  changeProperty(app, propertyId, async ({ trx, now, touch }) => {
    await trx
      .updateTable("properties")
      .set({ checklistClosedAt: now })
      .where("id", "=", propertyId)
      .execute();
    touch("property");
  });

/** It has no items once closed, and closes when it is found finished or a month old. */
export async function readChecklist(app, property) {
  const hasStays = await hasRow(app.db, "reservations", property.id);
  if (property.checklistClosedAt) return { items: [], hasStays };
  const items = await stepsOf(app.db, property.id);
  const isRecent = property.createdAt > timestamp(-OFFERED_FOR_MS);
  if (isRecent && items.some(({ state }) => state === "todo")) {
    return { items, hasStays };
  }
  await closeChecklist(app, property.id);
  return { items: [], hasStays };
}

export const markStep = (app, propertyId, { step, state }) =>
  changeProperty(app, propertyId, async ({ trx, touch }) => {
    await trx
      .insertInto("checklistSteps")
      .values({ propertyId, step, state })
      .onConflict((conflict) =>
        conflict.columns(["propertyId", "step"]).doUpdateSet({ state }),
      )
      .execute();
    touch("checklist");
  });
