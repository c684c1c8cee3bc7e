import { z } from "zod";
import { FOR_ANYONE } from "../../accounts/access.js";
import { failureThrottle } from "../../http/throttle.js";
import { stopCalls } from "../../net/call.js";
import { serveExport } from "./exportCalendar.js";
import { findExportedMapping } from "./exportLink.js";
import { notePropertyChanged, pushesInHand, startDuePushes } from "./push.js";
import { reviewAgain, reviewByHand } from "./reminders.js";
import { noteStockChange } from "./stock.js";

const STOCK_TOPICS = [
  "reservations",
  "rooms",
  "closures",
  "doubts",
  "channels",
  "discounts",
  "property",
];
const TASK_TOPICS = [...STOCK_TOPICS, "inbox", "ownBlocks"];

// The agents that fetch a link pasted into a chat. iMessage and LINE name themselves as Facebook's too.
const LINK_PREVIEW =
  /kakaotalk-scrap|facebookexternalhit|facebot|twitterbot|slackbot|slack-imgproxy|telegrambot|whatsapp|discordbot|line-poker|skypeuripreview|linkedinbot|mattermost-bot|googlemessages|viber/i;

/** The Accept header cannot tell a browser from a channel: Java's default asks for HTML. */
const isChannelsRead = ({ method, headers }) =>
  method === "GET" &&
  headers["sec-fetch-mode"] !== "navigate" &&
  !LINK_PREVIEW.test(headers["user-agent"] ?? "");

export default async function outboundRoutes(app) {
  app.live.on("change", (announced) => {
    const { propertyId, topics } = announced;
    noteStockChange(app.db, announced);
    const isAbout = (some) => topics.some((topic) => some.includes(topic));
    if (isAbout(STOCK_TOPICS)) notePropertyChanged(app, propertyId);
    if (isAbout(TASK_TOPICS)) reviewAgain(app, propertyId);
  });
  // Changes within one tick share a push.
  app.jobs.add("pushes", { everyMs: 400, work: () => startDuePushes(app) });
  app.jobs.add("byHand", { everyMs: 1000, work: () => reviewByHand(app) });
  app.addHook("preClose", async () => {
    await stopCalls(app);
    await pushesInHand(app);
  });

  const throttled = failureThrottle(app, { max: 30 });

  app.get(
    "/calendars/:token.ics",
    {
      config: FOR_ANYONE,
      schema: { params: z.object({ token: z.string() }) },
    },
    async (request, reply) => {
      // Only wrong addresses are throttled: a channel that keeps asking for an old one must still read the other rooms.
      const mapping = await findExportedMapping(
        app.db,
        request.params.token,
      ).catch((error) => throttled(request, () => Promise.reject(error)));
      const isChannel = isChannelsRead(request);
      const text = await serveExport(app, mapping, { isChannel });
      return reply
        .type("text/calendar; charset=utf-8")
        .header("Cache-Control", "no-store")
        .send(text);
    },
  );
}
