import { z } from "zod";
import { MESSAGE_LIMITS, pasteSchema } from "../../../../rules/mailbox.js";
import { FOR_ANYONE, FOR_STAFF } from "../../../accounts/access.js";
import { checked } from "../../../http/schemas.js";
import { failureThrottle } from "../../../http/throttle.js";
import { propertyOfAddress, showAddress, takeForwarded } from "./forwarding.js";
import { paste } from "./paste.js";

const MOST_WRONG_ADDRESSES = 20;
// Forwarding apps and shortcuts each have their own name for the text.
const TEXT_FIELDS = ["text", "message", "body", "content", "msg"];

const forwardedSchema = pasteSchema.extend({
  // A time in a forwarder's own spelling is no reason to refuse a booking.
  receivedAt: pasteSchema.shape.receivedAt.catch(undefined),
});

const textIn = (fields) =>
  TEXT_FIELDS.map((name) => fields?.[name]).find(Boolean);

const fieldsOfBody = (body) =>
  typeof body === "string" ? { text: body } : { ...body, text: textIn(body) };

const asItCame = (request, body, done) => done(null, body);

/** Some senders label plain text as a form. */
function parseForm(request, body, done) {
  const fields = Object.fromEntries(new URLSearchParams(body));
  done(null, textIn(fields) ? fields : body);
}

export default async function messageRoutes(app) {
  app.addContentTypeParser(
    "message/rfc822",
    { parseAs: "buffer", bodyLimit: MESSAGE_LIMITS.mailBytes },
    asItCame,
  );
  app.addContentTypeParser(
    "application/x-www-form-urlencoded",
    { parseAs: "string" },
    parseForm,
  );
  // Others give it no label, or a wrong one, and do not send it again.
  app.addContentTypeParser("*", { parseAs: "string" }, asItCame);

  app.post(
    "/intake/messages",
    {
      config: FOR_STAFF,
      schema: { querystring: pasteSchema.pick({ channelId: true }) },
    },
    ({ caller, query, body }) => {
      const input = Buffer.isBuffer(body)
        ? { mail: body }
        : checked(pasteSchema, fieldsOfBody(body));
      return paste(app, caller.property, { ...query, ...input });
    },
  );

  app.get("/forwarding", (request) => showAddress(request));

  app.post("/forwarding/renew", (request) =>
    showAddress(request, { isRenewal: true }),
  );

  const throttled = failureThrottle(app, { max: MOST_WRONG_ADDRESSES });
  app.post(
    "/forward/:token",
    {
      config: FOR_ANYONE,
      schema: { params: z.object({ token: z.string() }) },
    },
    async (request) => {
      // Only a wrong address is throttled: a phone that comes back online sends many texts at once.
      const property = await propertyOfAddress(
        app.db,
        request.params.token,
      ).catch((error) => throttled(request, () => Promise.reject(error)));
      const input = checked(forwardedSchema, fieldsOfBody(request.body));
      return takeForwarded(app, property, input);
    },
  );
}
