// What two people's edits of a room are compared by.
import { sortBy } from "es-toolkit";
import { fieldParts, isAlike } from "../clashes/mergeRecord.js";

const FIELD_PARTS = fieldParts({
  name: ["name"],
  basePrice: ["basePrice"],
  // One part, since the names set the count and a whole house has neither.
  units: ["units", "unitNames", "includes"],
  maxGuests: ["maxGuests"],
  fridayPrice: ["fridayPrice"],
  saturdayPrice: ["saturdayPrice"],
  baseGuests: ["baseGuests"],
  extraGuestPrice: ["extraGuestPrice"],
});

const overlap = (a, b) => a.from <= b.to && b.from <= a.to;

// A season has no id. These tell which one it was before an edit, surest first.
const SAME_SEASON = [
  (a, b) => a.from === b.from && a.to === b.to,
  (a, b) => a.name === b.name && overlap(a, b),
  // Two people may each add a "Holiday", so a name alone matches only a season that both started from.
  (a, b, seen) => a.name === b.name && seen.includes(a),
];

/** For each season, the forms that it has in `lists`, of which the first is what was seen. */
function alignSeasons(lists) {
  const aligned = [];
  for (const list of lists) {
    const [unplaced, free] = [new Set(list), new Set(aligned)];
    for (const isSame of SAME_SEASON) {
      for (const season of unplaced) {
        const forms = [...free].find((it) =>
          it.some((form) => isSame(form, season, lists[0])),
        );
        if (!forms) continue;
        forms.push(season);
        free.delete(forms);
        unplaced.delete(season);
      }
    }
    aligned.push(...[...unplaced].map((season) => [season]));
  }
  return aligned;
}

function seasonPart(forms, at) {
  const isIt = (season) => forms.some((form) => isAlike(form, season));
  return {
    name: `season${at}`,
    seasonName: forms[0].name,
    of: ({ seasons = [] }) => seasons.find(isIt) ?? null,
    put(room, season) {
      const others = room.seasons.filter((it) => !isIt(it));
      return {
        ...room,
        seasons: sortBy(others.concat(season ?? []), ["from"]),
      };
    },
  };
}

export function roomPartsOf({ seen, mine, current, tries = [] }) {
  const lists = [seen, ...tries, mine, current].map((it) => it.seasons ?? []);
  return [...FIELD_PARTS, ...alignSeasons(lists).map(seasonPart)];
}
