import assert from "node:assert/strict";
import { test } from "node:test";
import { HOUR_MS } from "../../../rules/dates.js";
import { CATALOGUE } from "../../../server/channels/catalogue/index.js";
import { openChannelDesk } from "../../../standIns/channelDesk.js";
import { FORMS, messageText, STAY } from "../../support/channelMessages.js";

const OTHER_STAY = { checkIn: "2027-09-10", checkOut: "2027-09-12" };

function formOf({ code, via, korean }) {
  const own = Object.values(FORMS).find((form) => form.code === (via ?? code));
  return own ?? (korean ? FORMS.generalKorean : FORMS.generalEnglish);
}

async function byMessage(desk, entry) {
  await desk.connect(entry.via ?? entry.code);
  const isNamed = entry.via || entry.support === "general";
  const name = entry.korean ? entry.nameKo : entry.name;
  const brand = isNamed ? name : undefined;
  const send = (cancels) =>
    desk.post("/intake/messages", {
      text: messageText(formOf(entry), { brand, cancels }),
    });
  await send(false);
  return () => send(true);
}

async function byCalendar(desk, entry) {
  const link = await desk.link(entry.code);
  await link.list([STAY, OTHER_STAY]);
  return () => {
    desk.clock.advance(HOUR_MS);
    return link.list([OTHER_STAY]);
  };
}

const DELIVERIES = { message: byMessage, calendar: byCalendar };

for (const entry of CATALOGUE) {
  const route = entry.routes.find((name) => DELIVERIES[name]);
  test(`${entry.name} books and cancels by ${route}`, async (t) => {
    const desk = await openChannelDesk(t);
    const seen = async () =>
      (await desk.stays("from=2027-08-01&to=2027-08-31")).map((stay) => ({
        checkIn: stay.checkIn,
        checkOut: stay.checkOut,
        seller: stay.soldVia ?? stay.channelCode,
        status: stay.status,
      }));
    const stay = { ...STAY, seller: entry.code };

    const cancel = await DELIVERIES[route](desk, entry);
    assert.deepEqual(await seen(), [{ ...stay, status: "confirmed" }]);
    await cancel();
    assert.deepEqual(await seen(), [{ ...stay, status: "cancelled" }]);
  });
}

test("Booking.com's mail polls the link first, and gives the stay its number", async (t) => {
  const desk = await openChannelDesk(t);
  const link = await desk.link("booking");
  await link.list([OTHER_STAY]);
  link.calendar.events = [STAY, OTHER_STAY];
  await desk.post("/intake/messages", { text: messageText(FORMS.booking) });
  const [stay] = await desk.stays("from=2027-08-01&to=2027-08-31");
  assert.deepEqual(
    [stay.externalId, stay.checkOut],
    [FORMS.booking.id, STAY.checkOut],
  );
  assert.deepEqual(await desk.asked(), []);
});
