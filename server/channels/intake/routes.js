import { z } from "zod";
import { addDays } from "../../../rules/dates.js";
import { date, id } from "../../../rules/fields.js";
import { idParams } from "../../http/schemas.js";
import { changeProperty } from "../../properties/change.js";
import { memberActor } from "../../reservations/history.js";
import { shownReservation } from "../../reservations/stored.js";
import { findReservation } from "../../reservations/write.js";
import {
  canMarkOwnBlock,
  canSplit,
  joinStays,
  markOwnBlock,
  neighboursOf,
  splitStay,
} from "./links/reshaping.js";

const RESHAPINGS = [
  ["split", splitStay, { body: z.object({ date }) }],
  ["join", joinStays, { body: z.object({ otherId: id }) }],
  ["own-block", markOwnBlock, {}],
];

export default async function reshapingRoutes(app) {
  app.get(
    "/reservations/:id/feed-actions",
    { schema: { params: idParams } },
    async ({ caller: { property }, params }) => {
      const stay = await findReservation({ trx: app.db, property }, params.id);
      const neighbours = await neighboursOf(app.db, stay);
      return {
        canSplit: canSplit(stay, addDays(stay.checkIn, 1)),
        canMarkOwnBlock: canMarkOwnBlock(stay),
        neighbours: await Promise.all(
          neighbours.map((it) => shownReservation(app.db, property.id, it.id)),
        ),
      };
    },
  );

  // Each answers with the stay that remains.
  for (const [path, reshape, schema] of RESHAPINGS) {
    app.post(
      `/reservations/:id/${path}`,
      { schema: { params: idParams, ...schema } },
      async ({ caller, params, body }) => {
        const { propertyId } = caller;
        const keptId = await changeProperty(app, propertyId, async (change) => {
          const stay = await findReservation(change, params.id);
          return reshape(change, memberActor(caller), stay, body);
        });
        return shownReservation(app.db, propertyId, keptId);
      },
    );
  }
}
