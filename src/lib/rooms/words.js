import { writeUnitNames } from "./unitNames.js";

/** Several units that sleep one each are spoken of as beds. */
export const unitKind = (room) =>
  room.units > 1 && room.maxGuests === 1 ? "bed" : "room";

export const namesLine = (names, t) =>
  writeUnitNames(names, t("rooms.names.through"));

// In a narrow column the line breaks between facts, never inside one.
const factsLine = (facts) =>
  facts
    .filter(Boolean)
    .map((fact) => fact.replaceAll(" ", "\u00a0"))
    .join(" · ");

export const seasonTitle = ({ name, from, to }, format) =>
  `${name} · ${factsLine([[...new Set([from, to])].map(format.shortDay).join(" – ")])}`;

/** Those of the base, Friday and Saturday prices that are given. */
export const pricesLine = (prices, t, format) =>
  factsLine(
    ["basePrice", "fridayPrice", "saturdayPrice"].map(
      (field) =>
        prices[field] != null &&
        t(`rooms.prices.short.${field}`, {
          price: format.money(prices[field]),
        }),
    ),
  );

/** A sentence for each thing that goes with a deleted room. */
export const removalLines = (
  { mappings, discounts, wholeHouses },
  t,
  channelName,
) => [
  ...mappings.map((it) =>
    t(`rooms.goes.${it.hasLink ? "link" : "mapping"}`, {
      channel: channelName(it.channelCode, it.channelName),
      code: it.externalRoomCode,
    }),
  ),
  ...discounts.map(({ name, hasOtherRooms }) =>
    t(`rooms.goes.${hasOtherRooms ? "sharedDiscount" : "discount"}`, { name }),
  ),
  ...wholeHouses.map(({ name }) => t("rooms.goes.wholeHouse", { name })),
];
