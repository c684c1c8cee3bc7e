import { freeByNight, holdsOf } from "../../../../rules/availability.js";
import { laterOf } from "../../../../rules/dates.js";
import { LIMITS } from "../../../../rules/limits.js";
import { changeProperty } from "../../../properties/change.js";
import { closuresIn, holdingStays } from "../../../reservations/holds.js";
import { afterExportRead } from "./echoes.js";
import { readLinkMemory, saveLinkMemory } from "./linkMemory.js";
import { nightOf, rangesOf } from "./nightSets.js";

/** The nights from today on which the mapping's room is full without that link's own stays. */
export async function exportedRanges(db, mapping, today) {
  const { roomId } = mapping;
  const { units } = await db
    .selectFrom("rooms")
    .select("units")
    .where("id", "=", roomId)
    .executeTakeFirstOrThrow();
  const stays = await holdingStays(db, roomId, today, LIMITS.lastDate)
    .select("mappingId")
    .execute();
  const holds = holdsOf(
    stays.filter(({ mappingId }) => mappingId !== mapping.id),
    await closuresIn(db, roomId, today, LIMITS.lastDate),
  );
  const end = holds.map(({ to }) => to).reduce(laterOf, today);
  const first = nightOf(today);
  return rangesOf(
    freeByNight(units, holds, today, end).flatMap((free, index) =>
      free > 0 ? [] : [first + index],
    ),
  );
}

/** The channel has just read that these ranges are closed, and that all other nights are free. */
export function noteExportRead(app, mapping, ranges) {
  return changeProperty(app, mapping.propertyId, async ({ trx, now }) => {
    const memory = await readLinkMemory(trx, mapping.id);
    const read = ranges.map(({ from, to }) => ({ from, to }));
    await saveLinkMemory(trx, mapping.id, afterExportRead(memory, read, now));
  });
}
