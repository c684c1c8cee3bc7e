// How the calendar's rows and cells are named. The last argument is `useWords()`.
import { channelLabel } from "../stay/doubtWords";
import { flagsOf, guestLabel, sourceLabel } from "../stay/stayWords";

export const placeOfRow = ({ room, unit }) =>
  unit ? `${room.name} ${unit}` : room.name;

export function laneLabel({ kind, room, unit }, { t }) {
  if (kind === "room" || kind === "unit") return unit ?? room.name;
  return t([`grid.lane.${kind}`, `desk.calendar.lane.${kind}`], { unit });
}

/** Who or what has the room through which a night is taken. */
export function takerLabel({ stay, closure }, words) {
  if (stay) return stay.guestName ?? sourceLabel(stay, words);
  return words.t(closure ? "desk.calendar.closed" : "desk.doubt.label");
}

function partsOf(cell, row, days, words) {
  const { t, format } = words;
  const { stay, closure, doubt, block, shared, vacancy, start } = cell;
  const place = placeOfRow(row);
  if (vacancy) {
    const state = cell.left
      ? t("grid.left", { count: cell.left })
      : t(`desk.calendar.night.${vacancy}`);
    return [place, days[start].label, state];
  }
  const nightsOf = ({ from, to }) => [place, format.range(from, to)];
  if (shared) {
    return [
      t("grid.takenThrough", { room: shared.roomName }),
      takerLabel(shared, words),
      ...nightsOf(shared),
      cell.others > 0 && t("grid.others", { count: cell.others }),
    ];
  }
  if (closure) return [t("desk.calendar.closed"), ...nightsOf(closure)];
  if (doubt || block) {
    return [
      t(doubt ? "desk.doubt.label" : "desk.ownBlock.label"),
      ...nightsOf(doubt ?? block),
      channelLabel(doubt ?? block, words),
    ];
  }
  return [
    guestLabel(stay, words),
    place,
    format.range(stay.checkIn, stay.checkOut),
    sourceLabel(stay, words),
    t(`status.${stay.status}`),
    row.kind === "unassigned" && t("grid.lane.unassigned"),
    stay.movesIn && t("grid.movesIn"),
    stay.movesOn && t("grid.movesOn"),
    ...flagsOf(stay).map(({ name }) => t(`desk.flag.${name}`)),
  ];
}

/** What a screen reader says of a cell. */
export const cellLabel = (cell, row, days, words) =>
  partsOf(cell, row, days, words).filter(Boolean).join(", ");
