import { pick, sortBy, uniqBy } from "es-toolkit";
import { roomSchema, seasonSchema } from "../../../rules/rooms.js";

const seasonList = roomSchema.shape.seasons;

export const BLANK_SEASON = {
  ...{ name: "", from: null, to: null },
  ...{ basePrice: null, fridayPrice: null, saturdayPrice: null },
};

/** The schema of one more season beside `others`. */
export const seasonAmong = (others) =>
  seasonSchema.superRefine((season, context) => {
    const { error } = seasonList.safeParse([...others, season]);
    for (const issue of error?.issues ?? []) {
      context.addIssue({ ...issue, path: issue.path.slice(1) });
    }
  });

export const comingSeasons = ({ seasons = [] }, today) =>
  seasons.filter(({ to }) => to >= today);

/** The names and dates of the coming seasons of `rooms` that fit beside `own`. */
export function seasonsToBorrow(rooms, own, today) {
  const schema = seasonAmong(own);
  const all = rooms.flatMap((room) => comingSeasons(room, today));
  const fitting = uniqBy(all, ({ name, from, to }) => `${name} ${from} ${to}`)
    .filter((season) => schema.safeParse(season).success)
    .map((season) => pick(season, ["name", "from", "to"]));
  return sortBy(fitting, ["from"]);
}
