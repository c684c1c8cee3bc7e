// How a stay is named and coloured, the same on every screen. The second argument is `useWords()`.
import { legsOf } from "../../../rules/availability.js";
import { nightsBetween } from "../../../rules/dates.js";
import { allLegsOf } from "../../../rules/moves.js";
import { partyOf } from "../../../rules/party.js";

export const STATUS_TONES = {
  confirmed: "success",
  checked_in: "info",
  checked_out: "neutral",
  cancelled: "danger",
  no_show: "neutral",
  own_block: "neutral",
};

/** An own block is stored as cancelled, but it never was a guest. */
export const statusOf = (stay) => (stay.ownBlock ? "own_block" : stay.status);

const FLAG_LOOKS = {
  overbooked: { tone: "danger", icon: "alert" },
  unitClash: { tone: "danger", icon: "alert" },
  missing: { tone: "warning", icon: "help-circle-outline" },
  pending: { tone: "warning", icon: "timer-sand" },
  lastWriteId: {
    name: "unconfirmed",
    tone: "warning",
    icon: "cloud-upload-outline",
  },
};

/** What needs saying beside the status, as `{ name, tone, icon }`. */
export function flagsOf(stay) {
  const isOpen = ["confirmed", "checked_in"].includes(stay.status);
  return Object.entries(FLAG_LOOKS)
    .filter(([field]) => stay[field] && (isOpen || field === "lastWriteId"))
    .map(([field, look]) => ({ name: field, ...look }));
}

export const guestLabel = (stay, { t }) =>
  stay.ownBlock
    ? t("desk.ownBlock.label")
    : (stay.guestName ?? t("desk.unnamedGuest"));

export const sourceLabel = (stay, { t, channelName }) =>
  stay.source === "channel"
    ? channelName(stay.channelCode, stay.channelName)
    : t(`source.${stay.source}`);

const unbroken = (text) => text.replaceAll(" ", "\u00a0");

const MOST_NAMES_IN_A_ROW = 4;

/** A stay's legs; its first one too if all its nights were released. */
export function shownLegs(stay) {
  const legs = legsOf(stay);
  return legs.length > 0 ? legs : allLegsOf(stay).slice(0, 1);
}

/** A leg's room, with "×4" for several units. */
export function roomLabel({ roomId, roomName, units }, words) {
  const name =
    roomName ?? words.roomName(roomId) ?? words.t("desk.removedRoom");
  return units > 1 ? `${name}\u00a0×${units}` : name;
}

/** A leg's unit names, and whether some of its units have none yet; "" in a room without names. */
export function unitsLabel(stay, leg, { t, roomOf }, most = Infinity) {
  const { units, unitNames: names } = leg;
  const shown = names.slice(0, most).join(", ");
  const told = names.length > most ? `${shown} +${names.length - most}` : shown;
  // A name that only waits for the server's answer is not missing.
  const lacksNames =
    names.length < units &&
    roomOf(leg.roomId)?.unitNames?.length > 0 &&
    ["confirmed", "checked_in"].includes(stay.status) &&
    !stay.lastWriteId;
  if (!lacksNames) return told;
  if (names.length === 0) return t("desk.units.unassigned");
  return `${told}, ${t("desk.units.someUnassigned", { count: units - names.length })}`;
}

export function legLabel(stay, leg, words, mostNames) {
  const units = unitsLabel(stay, leg, words, mostNames);
  return units ? `${roomLabel(leg, words)} (${units})` : roomLabel(leg, words);
}

export function legsLabel(stay, words) {
  const labelOf = (leg, index) => {
    const place = legLabel(stay, leg, words, MOST_NAMES_IN_A_ROW);
    const date = unbroken(words.format.shortDay(leg.from));
    return index === 0 ? place : words.t("desk.units.from", { place, date });
  };
  return shownLegs(stay).map(labelOf).join(" → ");
}

export const nightsLabel = (from, to, { format }) =>
  [
    `${format.shortDay(from)} – ${format.shortDay(to)}`,
    format.nights(nightsBetween(from, to)),
  ]
    .map(unbroken)
    .join(" · ");

export function placeLabel(stay, words) {
  const isLong = shownLegs(stay).length > 1 || stay.unitNames?.length > 1;
  return [
    legsLabel(stay, words),
    nightsLabel(stay.checkIn, stay.checkOut, words),
  ].join(isLong ? "\n" : " · ");
}

/** Nothing for a stay whose channel did not say how many come. */
export function partyLabel(stay, { t }) {
  const count = partyOf(stay);
  return count > 0 ? unbroken(t("today.guests", { count })) : undefined;
}

/** `done`, and that it is only on this device if `saved` still waits. */
export const savedText = (saved, done, { t }) =>
  saved.lastWriteId ? `${done}\n${t("desk.keptHere")}` : done;

export function amountLabel(stay, { t, format }) {
  const amount = format.money(stay.amount);
  if (stay.amount == null) return amount;
  if (stay.isEstimate) return t("desk.aboutAmount", { amount });
  return stay.amountIsNet ? t("desk.netAmount", { amount }) : amount;
}

/** The link that dials a phone, or null for one that the channel masked. */
export function callLink(phone) {
  const number = /^\+?[\d\s().-]+$/.test(phone) && phone.replace(/[^\d+]/g, "");
  return number.length >= 7 ? `tel:${number}` : null;
}
