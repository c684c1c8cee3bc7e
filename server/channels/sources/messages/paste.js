import { findOwned } from "../../../db/owned.js";
import { catalogueEntry } from "../../catalogue/index.js";
import { channelFor, connectedChannels, deliver, fieldsOf } from "./deliver.js";
import { worthKeeping } from "./keeping.js";
import { messagesInMail, messagesInText, openMail } from "./read.js";

const NOT_A_BOOKING = { outcome: "ignored", reason: "not_a_booking" };

/** What "Show original" gives: headers, then an encoded body. */
function isMailSource(text) {
  const [header] = text.split(/\r?\n\r?\n/, 1);
  return /^[\w-]+: /.test(header) && /^content-type: /im.test(header);
}

function shown({ report, channel, channelCode }, result = NOT_A_BOOKING) {
  const { text, ...fields } = fieldsOf(report);
  return {
    outcome: result.outcome,
    reason: result.reason ?? null,
    channelId: channel?.id ?? null,
    channelCode: channel?.code ?? channelCode ?? null,
    channelName:
      channel?.displayName ?? catalogueEntry(channelCode)?.name ?? null,
    reservationIds: result.reservationIds ?? [],
    inboxId: result.inboxId ?? null,
    changed: result.changed ?? [],
    report: result === NOT_A_BOOKING ? {} : fields,
  };
}

/** Takes `text` or the bytes of a `mail`. Whatever might be a booking is kept, since a person chose it. */
export async function paste(app, property, input) {
  const { text, mail, channelId, receivedAt } = input;
  const chosen =
    channelId && (await findOwned(app.db, "channels", property.id, channelId));
  const read =
    mail || isMailSource(text)
      ? await messagesInMail(app, property, await openMail(mail ?? text))
      : await messagesInText(app, property, text, { sentAt: receivedAt });

  const channels = await connectedChannels(app.db, property.id);
  const messages = read.map((message) => ({
    ...message,
    channel: channelFor(message, channels, chosen || undefined),
    trust: "owner",
  }));
  const sure = new Set(await worthKeeping(app.db, channels, messages));
  const kept = messages.filter((it) => sure.has(it) || it.likeness !== "none");
  const { counts, results } = await deliver(app, property.id, kept);
  return {
    ...counts,
    ignored: counts.ignored + messages.length - kept.length,
    messages: messages.map((message) => shown(message, results.get(message))),
  };
}
