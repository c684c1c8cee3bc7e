// Most polls bring the same calendar again, so each link's last reading is kept in memory.
import { createHash } from "node:crypto";
import { perServer } from "../../../net/perServer.js";
import { readCalendarAnswer } from "../readAnswer.js";

const MOST_KEPT_BYTES = 32 * 1024 * 1024;
const BYTES_PER_EVENT = 200;

const keptOf = perServer(() => ({ byLink: new Map(), bytes: 0 }));

/** DTSTAMP is the time of the fetch. `options` count too: repeating events depend on the day. */
const fingerprintOf = (bytes, options) =>
  createHash("sha256")
    .update(JSON.stringify(options))
    .update(
      bytes.toString("latin1").replace(/^DTSTAMP[;:].*/gim, "DTSTAMP:"),
      "latin1",
    )
    .digest("hex");

function forget(kept, linkId) {
  kept.bytes -= kept.byLink.get(linkId)?.bytes ?? 0;
  kept.byLink.delete(linkId);
}

/** Past the limit, the links that were read longest ago are forgotten. */
function keep(kept, linkId, reading) {
  forget(kept, linkId);
  kept.byLink.set(linkId, reading);
  kept.bytes += reading.bytes;
  for (const oldest of kept.byLink.keys()) {
    if (kept.bytes <= MOST_KEPT_BYTES) break;
    forget(kept, oldest);
  }
}

/** The link's `calendar`, and the one `before` if it is kept. Unchanged, they are one object, so nothing may edit it. */
export async function readLink(app, linkId, bytes, options) {
  const kept = keptOf(app);
  const last = kept.byLink.get(linkId);
  const fingerprint = fingerprintOf(bytes, options);
  const isUnchanged = last?.fingerprint === fingerprint;
  const calendar = isUnchanged
    ? last.calendar
    : await readCalendarAnswer(bytes, options);
  const size = bytes.length + BYTES_PER_EVENT * calendar.events.length;
  keep(kept, linkId, { fingerprint, calendar, bytes: size });
  return { calendar, before: last?.calendar };
}
