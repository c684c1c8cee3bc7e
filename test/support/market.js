// Channels around one room, with the truth about their guests, and an owner who can look it up.
import {
  addDays,
  HOUR_MS,
  MINUTE_MS,
  nightsOf,
  runsOf,
  timestamp,
} from "../../rules/dates.js";
import {
  NOT_YET_ON_SALE,
  on,
  openChannelDesk,
} from "../../standIns/channelDesk.js";

export const CODES = ["airbnb", "booking", "ddnayo", "naver"];
const FIRST_DAY = "2027-08-10";

export const isLive = ({ status }) => status !== "cancelled";
export const nightsIn = (stays) =>
  stays.flatMap((it) => nightsOf(it.checkIn, it.checkOut)).sort();
const countOn = (night, stays) =>
  nightsIn(stays).filter((it) => it === night).length;

/** `echoes` makes Booking.com list what it read from our export. Airbnb and it have a listing for each unit. */
export async function openMarket(t, { units, echoes }) {
  const desk = await openChannelDesk(t, { units });
  const feed = await desk.feed("ddnayo");
  const bookings = [];
  const told = [];
  const outlets = [];
  for (const code of CODES) {
    for (let unit = 0; unit < units; unit++) {
      const link =
        ["airbnb", "booking"].includes(code) && (await desk.link(code));
      outlets.push({ code, link, blocked: [] });
    }
  }
  const guestsOf = (code) =>
    bookings.filter((it) => it.outlet.code === code && isLive(it));
  const guestsAt = (outlet) =>
    guestsOf(outlet.code).filter((it) => it.outlet === outlet);

  // Booking.com merges neighbours, and knows no guest apart.
  function eventsOf(outlet, guests = guestsAt(outlet)) {
    if (outlet.code === "airbnb") {
      const events = guests.map(({ id, checkIn, checkOut }) => ({
        code: id,
        checkIn,
        checkOut,
      }));
      return [...events, { ...NOT_YET_ON_SALE, isBlock: true }];
    }
    const closed = new Set([
      ...nightsIn(guests),
      ...(echoes ? outlet.blocked : []),
    ]);
    return [
      ...runsOf(closed).map(({ from, to }) => ({
        checkIn: from,
        checkOut: to,
      })),
      NOT_YET_ON_SALE,
    ];
  }
  const poll = (outlet) => outlet.link && outlet.link.list(eventsOf(outlet));

  async function readExport(outlet) {
    if (!outlet.link) return;
    outlet.blocked = nightsIn(
      (await outlet.link.exported()).map((span) => on(span)),
    );
    await poll(outlet);
  }

  const reportOf = ({ id, status, checkIn, checkOut }) => ({
    kind: status === "cancelled" ? status : "booked",
    ...{ externalId: id, checkIn, checkOut },
  });
  function tell(booking, more) {
    const { id, status, checkIn, checkOut, outlet } = booking;
    return outlet.code === "ddnayo"
      ? feed.send({ id, status, checkIn, checkOut, updatedAt: more.reportedAt })
      : desk.report(outlet.code, { ...reportOf(booking), ...more });
  }

  async function announce(booking, { pick, isMailed }, isChange) {
    const { outlet } = booking;
    // Booking.com's link alone cannot say which guest a change is about, so a guest once mailed is always mailed.
    booking.isMailed ??= isMailed || !outlet.link;
    if (pick % 2 === 0) await poll(outlet);
    if (booking.isMailed) {
      told.push([{ ...booking }, { reportedAt: timestamp(), isChange }]);
      await tell(...told.at(-1));
    }
    await poll(outlet);
  }

  const isOpen = (outlet, dates, own) => {
    const taken = [
      ...nightsIn(guestsAt(outlet).filter((it) => it !== own)),
      ...outlet.blocked,
    ];
    const kept = own ? nightsIn([own]) : [];
    return nightsIn([dates]).every(
      (it) => kept.includes(it) || !taken.includes(it),
    );
  };
  const staysOf = async (code) =>
    (await desk.stays()).filter((it) => isLive(it) && it.channelCode === code);

  async function answerTruthfully({
    id,
    kind,
    channelCode: code,
    report,
    stays,
    details,
  }) {
    const answer = (action, more) =>
      desk.post(`/inbox/${id}/resolve`, { action, ...more });
    const surplusOn = async (night, channel = code) =>
      countOn(night, await staysOf(channel)) -
      countOn(night, guestsOf(channel));
    const surpluses = (stay, channel) =>
      Promise.all(nightsIn([stay]).map((it) => surplusOn(it, channel)));
    const named = (number) => bookings.find((it) => it.id === number);
    const isGone = async (stay) =>
      stay.externalId
        ? !isLive(named(stay.externalId))
        : (await surpluses(stay)).every((it) => it > 0);

    if (kind === "missing") {
      for (const stay of stays) {
        await answer((await isGone(stay)) ? "cancel" : "keep", {
          reservationId: stay.id,
        });
      }
    } else if (kind === "overbooked") {
      // A guest who cancels under an echo cannot be seen from the link.
      const empty = stays.filter(
        (it) => it.channelCode === "booking" && !it.externalId,
      );
      for (const stay of empty) {
        const extra = (await surpluses(stay, "booking")).map((it) => it > 0);
        const turn = extra.findIndex((it) => it !== extra[0]);
        if (turn > 0)
          return desk.post(`/reservations/${stay.id}/split`, {
            date: addDays(stay.checkIn, turn),
          });
        if (extra[0]) return answer("own_block", { reservationId: stay.id });
      }
      return false;
    } else if (kind === "ambiguous") {
      await (details.reason || stays.some(isLive)
        ? answer("join", { reservationId: stays[0].id })
        : answer(isLive(named(report.externalId)) ? "new_stay" : "dismiss"));
    } else if (kind === "held") {
      const isTrue =
        (report.kind === "cancelled") === !isLive(named(report.externalId));
      await answer(isTrue ? "apply" : "dismiss");
    } else if (
      kind === "still_listed" &&
      stays[0].externalId &&
      !(await isGone(stays[0]))
    ) {
      await answer("restore");
    } else {
      const hasGuest = (await surpluses(report)).some((it) => it < 0);
      await answer(
        hasGuest ? (kind === "still_listed" ? "new_guest" : "book") : "dismiss",
      );
    }
    return true;
  }

  async function emptyInbox() {
    for (let isBusy = true; isBusy;) {
      isBusy = false;
      for (const item of await desk.inbox()) {
        isBusy = Boolean(await answerTruthfully(item));
        if (isBusy) break;
      }
    }
  }

  async function wait(ms) {
    desk.clock.advance(ms);
    for (const outlet of outlets) await poll(outlet);
  }

  const ACTS = {
    async book({ outlet, dates }, step) {
      if (!isOpen(outlet, dates)) return;
      const id = `HM${String(bookings.length).padStart(8, "0")}`;
      bookings.push({ id, outlet, status: "confirmed", ...dates });
      await announce(bookings.at(-1), step);
    },
    async change({ outlet, dates, guest }, step) {
      if (!guest || !isOpen(outlet, dates, guest)) return;
      await announce(Object.assign(guest, dates), step, true);
    },
    cancel: ({ guest }, step) =>
      guest && announce(Object.assign(guest, { status: "cancelled" }), step),
    repeat: (_, { pick }) =>
      told.length > 0 && tell(...told[pick % told.length]),
    async file({ outlet: { code } }) {
      const rows = bookings.filter((it) => it.outlet.code === code);
      for (const booking of rows) booking.isMailed = true;
      await desk.report(code, rows.map(reportOf), { route: "file" });
    },
    async fail({ outlet }, { misbehaviour }) {
      if (!outlet.link) return;
      outlet.link.calendar.misbehave(misbehaviour);
      await poll(outlet);
      outlet.link.calendar.behave();
    },
    /** The link lists nothing, or all but one guest, and is whole again minutes later. */
    async blink({ outlet, guest }, { pick }) {
      const others = guestsAt(outlet).filter((it) => it !== guest);
      if (outlet.link)
        await outlet.link.list(pick % 2 ? [] : eventsOf(outlet, others));
      desk.clock.advance(10 * MINUTE_MS);
      await poll(outlet);
    },
    read: ({ outlet }) => readExport(outlet),
    phone: ({ dates }) =>
      desk.send(
        "POST",
        "/reservations",
        desk.bookingFor(desk.room, dates.checkIn, dates.checkOut),
      ),
    async hangUp(_, { pick }) {
      const stays = await staysOf(null);
      if (stays.length > 0)
        await desk.edit(stays[pick % stays.length], { status: "cancelled" });
    },
    async split(_, { pick }) {
      const stays = (await staysOf("booking")).filter(
        (it) => !it.externalId && it.nights > 1,
      );
      const stay = stays[pick % stays.length];
      if (stay)
        await desk.post(`/reservations/${stay.id}/split`, {
          date: addDays(stay.checkIn, 1),
        });
    },
    wait: (_, { pick }) => wait((1 + (pick % 4)) * HOUR_MS),
    answer: emptyInbox,
  };

  return {
    desk,
    guestsOf,
    staysOf,
    play(step) {
      desk.clock.advance(MINUTE_MS);
      const { code, pick, start, nights } = step;
      const outlet = outlets.filter((it) => it.code === code)[
        (pick >> 1) % units
      ];
      const guests = guestsAt(outlet);
      const dates = {
        checkIn: addDays(FIRST_DAY, start),
        checkOut: addDays(FIRST_DAY, start + nights),
      };
      return ACTS[step.act](
        { outlet, dates, guest: guests[pick % guests.length] },
        step,
      );
    },
    /** Two days in which channels read our export and the owner answers. */
    async calmDown() {
      for (const hours of [3, 25, 3]) {
        for (const outlet of outlets) await readExport(outlet);
        await wait(hours * HOUR_MS);
        await emptyInbox();
      }
    },
  };
}
