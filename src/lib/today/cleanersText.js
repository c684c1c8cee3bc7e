// The day's work as a message for a cleaner. It is made of rooms and counts alone: a name or memo could hold a phone or an amount.
import { nightsBetween } from "../../../rules/dates.js";
import { partyLabel, roomLabel } from "../stay/stayWords";

/** A room with all the names of its units, which a cleaner has to find. */
export function placeText(place, words) {
  const { units, unitNames } = place;
  const isNamed = unitNames.length === units;
  const room = roomLabel(isNamed ? { ...place, units: 1 } : place, words);
  return unitNames.length > 0 ? `${room} (${unitNames.join(", ")})` : room;
}

/** The party, if it is known, and the nights that `leg` has. */
export const partyAndNights = ({ stay, from, to }, words) =>
  [partyLabel(stay, words), words.format.nights(nightsBetween(from, to))]
    .filter(Boolean)
    .join(" · ");

export function cleanersText(plan, { day, property }, words) {
  const { t, format } = words;
  const place = (it) => placeText(it, words);
  const jobs = (isTurnover) =>
    plan.toClean.filter((it) => it.isTurnover === isTurnover).map(place);
  const parts = {
    first: jobs(true),
    later: jobs(false),
    arriving: [...plan.arriving, ...plan.movingIn].map(
      (leg) => `${place(leg)} · ${partyAndNights(leg, words)}`,
    ),
    staying: plan.staying
      .filter(({ stay }) => !plan.movingIn.some((it) => it.stay === stay))
      .map(place),
  };
  return [
    `${property.name} · ${format.day(day)}`,
    ...(plan.toClean.length === 0 ? [t("today.none.toClean")] : []),
    ...Object.entries(parts)
      .filter(([, lines]) => lines.length > 0)
      .map(([part, lines]) =>
        [
          t(`today.text.${part}`, { time: property.checkInTime }),
          ...lines.map((line) => `- ${line}`),
        ].join("\n"),
      ),
  ].join("\n\n");
}
