// How a stay is named and coloured, the same on every screen. The second argument is `useWords()`.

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

export const placeLabel = (stay, { format }) =>
  [
    stay.roomName,
    unbroken(
      `${format.shortDay(stay.checkIn)} – ${format.shortDay(stay.checkOut)}`,
    ),
    unbroken(format.nights(stay.nights)),
  ].join(" · ");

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
