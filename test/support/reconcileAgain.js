import assert from "node:assert/strict";
import { changeByIntake, run } from "../../server/channels/intake/run.js";

const INTAKE_TABLES = [
  ...["reservations", "reservationEvents", "inputs", "bookings", "links"],
  ...["linkStays", "linkNights", "questions", "doubts", "channels"],
];

/** Reconciles every input and link of every channel, and fails if that changes a stay, or anything the second time. */
export async function assertReconciled(desk) {
  const { app, property } = desk;
  const rowsOf = (table) => app.db.selectFrom(table).selectAll().execute();
  const everything = () => Promise.all(INTAKE_TABLES.map(rowsOf));
  async function reconcileAll() {
    const [inputs, links] = [await rowsOf("inputs"), await rowsOf("links")];
    for (const { id: channelId } of await rowsOf("channels")) {
      const idsIn = (rows) =>
        rows.flatMap((it) => (it.channelId === channelId ? it.id : []));
      const news = { inputIds: idsIn(inputs), linkIds: idsIn(links) };
      await changeByIntake(app, property.id, (change) =>
        run(change, { channelId }, news),
      );
    }
  }
  const stays = await desk.stays();
  await reconcileAll();
  assert.deepEqual(await desk.stays(), stays);
  const rows = await everything();
  await reconcileAll();
  assert.deepEqual(await everything(), rows);
}
