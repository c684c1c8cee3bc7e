// How each channel writes its calendar. A dialect has:
//   lists     "bookings" (one event a booking) or "nights" (ranges that cannot be sold)
//   prodId    recognises the whole calendar; uid recognises one event
//   isBlock   (event) => the owner's or the channel's own closure, not a guest
//   code, guestName, phoneDigits   patterns whose first group is the value
//   pending   matches a stay that is not confirmed yet
//   closesEvenings   the channel may close tonight by itself each evening
// Patterns run over the title and the description, one line after the other.

export const OWN_PRODUCT = { company: "Guesthouse", product: "Closed nights" };
export const OWN_UID_SUFFIX = "@closed-nights.guesthouse";
// Channels refuse a calendar with no events, so an export with nothing to close has this night.
export const OWN_PLACEHOLDER = { from: "2020-01-01", to: "2020-01-02" };

const titled = (pattern) => (event) => pattern.test(event.summary);

const LAST_FOUR_DIGITS = /Last 4 Digits\): ?(\d{4})\b/i;
const LONGEST_UNNAMED_STAY = 30;

// A whole title, or one with a note after it. A lone "Owner" or "공사" could be a guest's.
const BLOCK_TITLES = [
  /airbnb \(not available\)/,
  /(owner |manual )?block(ed)?/,
  /(closed|blocked) (period|dates?)/,
  /owner(['’]?s)? (stay|use|block|hold)/,
  /maintenance|renovations?|repairs?|out of (order|service)/,
  /차단됨?|(방|예약) ?막기|판매 ?(중지|중단)/,
  /(정기|임시)? ?(휴무일?|휴업|휴관)/,
  /(공사|점검|수리) ?중|(보수|내부) ?공사|(시설|객실) ?점검/,
];
const SAYS_BLOCKED = new RegExp(
  `^(${BLOCK_TITLES.map(({ source }) => source).join("|")})( ?[-:(].*)?$`,
  "i",
);
const SAYS_TAKEN =
  /^(closed - )?(not available|unavailable|closed|busy|indisponible|예약 ?불가|마감)$/i;
const SAYS_BOOKED =
  /^(reserved|reservation|booked|booking|confirmed|tentative|예약(됨| ?완료| ?확정)?)( ?[-:/] ?|$)/i;

export const DIALECTS = {
  airbnb: {
    lists: "bookings",
    prodId: /Airbnb Inc/i,
    uid: /@airbnb\.com$/i,
    isBlock: titled(/not available/i),
    code: /(?:\/reservations\/details\/|itinerary\?code=|\((?=HM))([A-Z0-9]{6,20})\b/,
    guestName: /^(.{1,100}) \(HM[A-Z0-9]{8}\)/,
    phoneDigits: LAST_FOUR_DIGITS,
  },
  booking: {
    lists: "nights",
    prodId: /admin\.booking\.com/i,
    uid: /@booking\.com$/i,
    guestName: /^CLOSED - (?!Not available)(.+)/i,
  },
  agoda: { lists: "nights", prodId: /agoda\.com/i, uid: /@agoda\.com$/i },
  trip: {
    lists: "nights",
    title: /^RoomStatus Fully booked/i,
    closesEvenings: true,
  },
  expedia: {
    lists: "bookings",
    uid: /@expedia\.com$/i,
    isBlock: titled(/^unavailable/i),
    guestName: /^Reserved by (.+)/im,
    // The digits only look like the reservation id, so they are no `code`:
    // a mail with another id would then make a second stay.
  },
  vrbo: {
    lists: "bookings",
    prodId: /HomeAway/i,
    isBlock: titled(/^(blocked|unavailable|indisponible|bloqué)/i),
    guestName: /^\p{L}+ - (.+)/u,
    pending: /^(tentative|provisoire)/i,
  },
  hipcamp: {
    lists: "bookings",
    uid: /^hipcamp-/,
    isBlock: ({ uid }) => /^hipcamp-reserved-day-block/.test(uid),
  },
  stayfolio: {
    lists: "bookings",
    prodId: /Stayfolio/i,
    isBlock: titled(/not available/i),
    code: /\/bookings\/(\d+)/,
    phoneDigits: LAST_FOUR_DIGITS,
  },
  liveanywhere: {
    lists: "bookings",
    prodId: /LiveAnywhere/i,
    isBlock: titled(/not available|예약 ?불가/i),
    guestName: /^LiveAnywhere ?\/ ?([^(\n]+)/i,
  },
  standard: {
    lists: "bookings",
    // Many sites call a guest's nights "Not available" too, so only a long run of them is a closure.
    isBlock: ({ summary, nights }) =>
      SAYS_BLOCKED.test(summary) ||
      (SAYS_TAKEN.test(summary) && nights > LONGEST_UNNAMED_STAY),
    nameInTitle: (summary) =>
      SAYS_TAKEN.test(summary) ? "" : summary.replace(SAYS_BOOKED, ""),
  },
};

const findDialect = (fits) =>
  Object.keys(DIALECTS).find((name) => fits(DIALECTS[name]));

/** The dialect that one event gives away, if any. */
export const dialectOfEvent = ({ uid, summary }) =>
  findDialect(
    (dialect) => dialect.uid?.test(uid) || dialect.title?.test(summary),
  );

export const dialectOfProduct = (prodId) =>
  findDialect((dialect) => dialect.prodId?.test(prodId));
