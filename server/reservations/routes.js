import { z } from "zod";
import { addDays, todayIn } from "../../rules/dates.js";
import { date, flag, id, nightRange, text } from "../../rules/fields.js";
import { LIMITS } from "../../rules/limits.js";
import {
  changeSchema,
  moveSchema,
  newReservationSchema,
  reservationEditSchema,
  staySchema,
} from "../../rules/reservations.js";
import { STATUSES } from "../../rules/status.js";
import { FOR_STAFF } from "../accounts/access.js";
import { JSON_TYPE } from "../http/json.js";
import { idParams, pageQuery, wholeList } from "../http/schemas.js";
import { roomsByNight } from "./calendar.js";
import { createReservation, editReservation } from "./desk.js";
import { historyOf } from "./history.js";
import { doubtsFrom } from "./holds.js";
import { listReservations } from "./list.js";
import { moveChoices, moveReservation } from "./moves.js";
import { quoteStay } from "./quote.js";
import { shownReservation } from "./stored.js";
import { lastStatusMove, undoStatusMove } from "./undo.js";

const listQuery = z.object({
  from: date.optional(),
  to: date.optional(),
  channel: text(LIMITS.code).optional(),
  roomId: id.optional(),
  status: z.enum(STATUSES).optional(),
  q: text(LIMITS.search).optional(),
  attention: flag.optional(),
  unpaid: flag.optional(),
  order: z.enum(["asc", "desc"]).default("asc"),
  ...pageQuery(LIMITS.page),
});

const guestCount = z.coerce.number().int().min(0).optional();
const quoteQuery = staySchema.safeExtend({
  excludeId: id.optional(),
  units: z.coerce.number().int().min(1).max(LIMITS.units).optional(),
  adults: guestCount,
  children: guestCount,
});

const calendarQuery = z
  .object({ from: date, to: date })
  .superRefine(({ from, to }, context) => {
    const nights = { from, to: addDays(to, 1) };
    nightRange("from", "to", LIMITS.calendarNights)(nights, context);
  });

const choicesQuery = z.object({ from: date.optional() });

const CHANGES = [
  ["patch", "", reservationEditSchema, editReservation],
  ["post", "/move", moveSchema, moveReservation],
  ["post", "/undo", changeSchema, undoStatusMove],
];

export default async function reservationRoutes(app) {
  const config = FOR_STAFF;

  app.get(
    "/reservations",
    { config, schema: { querystring: listQuery } },
    ({ caller, query }, reply) => {
      reply.type(JSON_TYPE);
      return listReservations(app, caller.property, query);
    },
  );

  app.get(
    "/reservations/:id",
    { config, schema: { params: idParams } },
    async ({ caller, params }) => {
      const stay = await shownReservation(app.db, caller.propertyId, params.id);
      stay.events = await historyOf(app.db, params.id);
      stay.undo = lastStatusMove(stay.events);
      for (const factsOf of app.stayFacts) {
        Object.assign(stay, await factsOf(caller, stay));
      }
      return stay;
    },
  );

  // Saved-Version is the version that the write itself made. After a replay the record may be
  // newer, and a queued edit that built on the newer one would overwrite a change it never saw.
  app.post(
    "/reservations",
    { config, schema: { body: newReservationSchema } },
    async ({ caller, body }, reply) => {
      const { isNew, reservation } = await createReservation(app, caller, body);
      const saved = reservation.id === body.id ? 1 : reservation.version;
      reply.code(isNew ? 201 : 200).header("Saved-Version", saved);
      return reservation;
    },
  );

  for (const [method, path, schema, save] of CHANGES) {
    app[method](
      `/reservations/:id${path}`,
      { config, schema: { params: idParams, body: schema } },
      async ({ caller, params, body }, reply) => {
        const saved = await save(app, caller, params.id, body);
        reply.header("Saved-Version", saved.savedVersion);
        return saved.reservation;
      },
    );
  }

  app.get(
    "/reservations/:id/move-choices",
    { config, schema: { params: idParams, querystring: choicesQuery } },
    async ({ caller: { property }, params, query }) => {
      const stay = await shownReservation(app.db, property.id, params.id);
      return wholeList(await moveChoices(app.db, property, stay, query));
    },
  );

  app.get(
    "/quote",
    { config, schema: { querystring: quoteQuery } },
    ({ caller, query }) => quoteStay(app, caller.property, query),
  );

  app.get("/doubts", { config }, async ({ caller: { property } }) =>
    wholeList(
      await doubtsFrom(app.db, property.id, todayIn(property.timeZone)),
    ),
  );

  app.get(
    "/calendar",
    { config, schema: { querystring: calendarQuery } },
    ({ caller, query }, reply) => {
      reply.type(JSON_TYPE);
      return roomsByNight(app, caller.propertyId, query);
    },
  );
}
