import { z } from "zod";
import { MESSAGE_LIMITS, pasteSchema } from "../../../../rules/mailbox.js";
import { FOR_ANYONE, FOR_STAFF } from "../../../accounts/access.js";
import { checked } from "../../../http/schemas.js";
import { failureThrottle } from "../../../http/throttle.js";
import {
  noText,
  propertyOfAddress,
  showAddress,
  takeForwarded,
} from "./forwarding.js";
import { paste } from "./paste.js";
import { isMultipart, postedTexts, textIn } from "./posted.js";

const MOST_WRONG_ADDRESSES = 20;

const fieldsOfBody = (body) =>
  typeof body === "string"
    ? { text: body }
    : { ...body, text: textIn(body ?? {}) };

const asItCame = (request, body, done) => done(null, body);

/** Some senders label plain text as a form. */
function parseForm(request, body, done) {
  const fields = Object.fromEntries(new URLSearchParams(body));
  done(null, textIn(fields) ? fields : body);
}

/** Takes every body as bytes, whatever its label. */
async function forwardingRoutes(app) {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, asItCame);
  // Fastify refuses a malformed Content-Type, so it is dropped, unless it is multipart.
  app.addHook("onRequest", async ({ headers }) => {
    if (!isMultipart(headers)) delete headers["content-type"];
  });
  const throttled = failureThrottle(app, { max: MOST_WRONG_ADDRESSES });
  app.route({
    // Some apps put the text in the address, and send GET unless told otherwise.
    method: ["GET", "POST"],
    url: "/forward/:token",
    exposeHeadRoute: false,
    config: FOR_ANYONE,
    schema: { params: z.object({ token: z.string() }) },
    async handler(request) {
      // Only a wrong address is throttled: a phone that comes back online sends many texts at once.
      const property = await propertyOfAddress(
        app.db,
        request.params.token,
      ).catch((error) => throttled(request, () => Promise.reject(error)));
      const posts = await postedTexts(request);
      // A browser's visit or a chat app's preview of the address is no message.
      if (request.method === "GET" && posts.length === 0) throw noText();
      return takeForwarded(app, property, posts);
    },
  });
}

export default async function messageRoutes(app) {
  await app.register(forwardingRoutes);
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
  // Some senders give no Content-Type or a wrong one, and never retry, so any body is taken as text.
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
}
