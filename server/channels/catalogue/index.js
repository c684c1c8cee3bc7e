import { DEDICATED } from "./dedicated.js";
import {
  GENERAL_ABROAD,
  GENERAL_IN_KOREA,
  SOLD_THROUGH,
  WITH_CALENDAR,
} from "./others.js";

// Dark enough for white initials, and none of them the red that means overbooked.
const BADGE_COLORS = [
  "#1d4ed8",
  "#6d28d9",
  "#0e7490",
  "#3f6212",
  "#86198f",
  "#166534",
  "#713f12",
  "#1e3a8a",
  "#115e59",
  "#581c87",
  "#57534e",
];

// By code rather than by position, so that adding a channel recolours no other.
const colorOf = (code) =>
  BADGE_COLORS[
    [...code].reduce((sum, letter) => sum + letter.charCodeAt(0), 0) %
      BADGE_COLORS.length
  ];

const entryOf = ([code, name, nameKo, initials], facts) => ({
  code,
  name,
  nameKo,
  initials,
  aliases: [],
  via: null,
  commissionPct: null,
  color: colorOf(code),
  domains: [],
  calendarPage: null,
  partnerSite: null,
  readers: {},
  korean: false,
  ...facts,
});

const dedicated = DEDICATED.map(({ names, layouts, ...facts }) =>
  entryOf(names, {
    ...facts,
    support: "dedicated",
    routes: Object.keys(layouts),
    readers: Object.fromEntries(
      Object.entries(layouts).map(([route, reader]) => [
        route,
        reader === true ? names[0] : reader,
      ]),
    ),
  }),
);

// Only the selling channel's messages name the brand; its links and files do not.
const brands = Object.entries(SOLD_THROUGH).flatMap(([via, rows]) => {
  const { commissionPct, korean } = dedicated.find(({ code }) => code === via);
  return rows.map((row) =>
    entryOf(row, {
      ...row[4],
      support: "via",
      via,
      routes: ["message"],
      readers: { message: via },
      commissionPct,
      korean,
    }),
  );
});

const withCalendar = WITH_CALENDAR.map((row) => {
  const { dialect = "standard", ...facts } = row[4] ?? {};
  return entryOf(row, {
    ...facts,
    support: "calendar",
    routes: ["calendar"],
    readers: { calendar: dialect },
  });
});

const general = (rows, korean) =>
  rows.map((row) =>
    entryOf(row, {
      ...row[4],
      support: "general",
      routes: ["message", "file"],
      korean,
    }),
  );

/** Every channel that we name, those that Korean guesthouses use most coming first. */
export const CATALOGUE = [
  ...dedicated,
  ...general(GENERAL_IN_KOREA, true),
  ...general(GENERAL_ABROAD, false),
  ...brands,
  ...withCalendar,
];

/** Any channel that the owner names, whose badge takes its letters from that name. It can be connected more than once. */
export const OTHER = entryOf(["other", "Another channel", "기타 채널", null], {
  support: "general",
  routes: ["calendar", "message", "file"],
  readers: { calendar: "standard" },
  color: "#475569",
});

const BY_CODE = new Map(
  [...CATALOGUE, OTHER].map((entry) => [entry.code, entry]),
);

export const catalogueEntry = (code) => BY_CODE.get(code);

/** A channel that reads no calendar link learns of a sold night only from the owner. */
export const closesByHand = (entry) =>
  !(catalogueEntry(entry.via) ?? entry).routes.includes("calendar");
