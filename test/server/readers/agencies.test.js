// The rest of each agency's family of mail. Its plain booking and cancellation are in messages.test.js.
import assert from "node:assert/strict";
import { test } from "node:test";
import { pick } from "es-toolkit";
import { readMessages } from "../../../server/channels/readers/messages/index.js";
import { FORMS, messageText, STAY } from "../../support/channelMessages.js";

const AIRBNB = "automated@airbnb.com";

function readOne(text, mail) {
  const context = { sentOn: "2027-06-30", currency: "KRW", ...mail };
  const messages = readMessages(text, context);
  assert.equal(messages.length, 1, text);
  return messages[0];
}

/** `expected` may name a `reason`; its other fields are then those that were found. */
function assertReads(text, mail, expected) {
  const { report } = readOne(text, mail);
  const fields = { ...(report.found ?? report), reason: report.reason };
  const wanted = { reason: undefined, ...expected };
  const keys = Object.keys(wanted);
  const blanks = Object.fromEntries(keys.map((key) => [key, undefined]));
  assert.deepEqual({ ...blanks, ...pick(fields, keys) }, wanted, mail?.subject);
}

const bodyOf = (form, more) =>
  form.write({ id: form.id, room: "Ocean A", ...more });

const BOOKED = { kind: "booked", isChange: undefined };
const CHANGED = { kind: "booked", isChange: true };
const CANCELLED = { kind: "cancelled" };
const UNKNOWN = { reason: "no_kind", kind: undefined };

test("Booking.com's subject is read in the account's language, and unknown words are asked about", () => {
  for (const [words, date, kind] of [
    ["New last-minute booking", "Friday, August 20, 2027", BOOKED],
    ["신규 막바지 예약", "2027년 8월 20일 금요일", BOOKED],
    ["변경된 예약 안내!", "2027년 8월 20일 금요일", CHANGED],
    ["新しい予約がありました！", "2027年8月20日金曜日", BOOKED],
    ["予約の変更がありました！", "2027年8月20日金曜日", CHANGED],
    ["予約のキャンセルがありました", "2027年8月20日金曜日", CANCELLED],
    ["Đặt phòng mới!", "Thứ Sáu, ngày 20 tháng 8 năm 2027", BOOKED],
    ["¡Reserva cancelada!", "viernes, 20 de agosto de 2027", CANCELLED],
    ["Nouvelle réservation !", "vendredi 20 août 2027", BOOKED],
    ["Rezervasyon iptal edildi!", "20 Ağustos 2027 Cuma", UNKNOWN],
    ["Cancellation request", "Friday, 20 August 2027", UNKNOWN],
    ["New booking request", "Friday, 20 August 2027", UNKNOWN],
  ]) {
    const subject = `Booking.com - ${words} (5566778899, ${date})`;
    assertReads(
      "Booking confirmation — 5566778899",
      { subject, sender: "noreply@booking.com" },
      { ...kind, externalId: "5566778899", checkIn: STAY.checkIn },
    );
  }
});

test("Booking.com's push gives every room, whatever joins its title to its text", () => {
  const text = "#5566778802 1 x 별채, 2 x 다락방<br> 총 요금: KRW 910000.00";
  const order = { roomCode: "별채", otherRoomCodes: ["다락방", "다락방"] };
  const from = "2027년 8월 20일 (금)부터 2박";
  for (const [title, expected] of [
    [`신규 예약: ${from}\n`, { ...BOOKED, ...STAY, amount: 910000 }],
    [`Booking.com\n신규 예약: ${from} //`, { ...BOOKED, ...STAY }],
    ["New booking: 2 nights from 20 Aug 2027 - ", { ...BOOKED, ...STAY }],
    [`예약 변경: ${from}\n`, { ...CHANGED, ...STAY }],
    ["변경\n", { ...CHANGED, reason: "no_dates" }],
    ["취소: ", CANCELLED],
    ["취소 요청\n", UNKNOWN],
  ]) {
    assertReads(title + text, {}, { ...expected, ...order });
  }
});

test("Airbnb's change gives no dates, so the owner is asked", () => {
  const link = "https://www.airbnb.com/hosting/reservations/details/HMP2N6VB9K";
  const asked = { ...CHANGED, reason: "no_dates" };
  for (const [subject, text, externalId] of [
    ["Reservation updated", link, "HMP2N6VB9K"],
    ["Your reservation change has been accepted", link, "HMP2N6VB9K"],
    ["예약 변경 완료 - 예린 님의 예약이 변경되었습니다.", "예린", undefined],
  ]) {
    assertReads(text, { subject, sender: AIRBNB }, { ...asked, externalId });
  }
});

test("Airbnb's cancellation gives its listing and dates", () => {
  const expected = { ...CANCELLED, ...STAY, roomCode: "Ocean A" };
  assertReads(bodyOf(FORMS.airbnbUk, { cancels: true }), {}, expected);
  const unwrapped = bodyOf(FORMS.airbnbUk, { cancels: true, id: "HMAB123456" });
  assertReads(unwrapped.replace("\nHM", " HM"), {}, expected);
  assertReads(
    "예약 취소 안내\nOcean A\n리스팅 번호 #48151623\n8월 20일~22일, 게스트 2명\n게스트 예린 님이 8월 20일~22일 예약(HMW8R3XC5D)을 취소했습니다.",
    {},
    expected,
  );
});

test("Airbnb's header gives the kind in a language that we do not know", () => {
  const mail = { subject: "Bokning HMP2N6VB9K", sender: AIRBNB };
  const withTemplate = (template) => ({ ...mail, template });
  const cancelled = "CANCELLATIONS_RESERVATION_CANCELED_BY_GUEST_TO_";
  assertReads("Hej", mail, UNKNOWN);
  assertReads("Hej", withTemplate(`${cancelled}HOST`), CANCELLED);
  for (const other of [
    `${cancelled}GUEST`,
    "BOOKING_RESERVATION_REMINDER_TO_HOST",
  ]) {
    assert.equal(readOne("Hej", withTemplate(other)).likeness, "none");
  }
});

test("Airbnb's pushes have no code, and are asked about with what they give", () => {
  const asked = { reason: "no_id", guestName: "예린", ...STAY };
  assertReads(
    "예린님이 예약하셨습니다.\n예린님이 2027년 8월 20일~22일에 호스트님의 숙소를 예약했습니다.",
    {},
    { ...asked, ...BOOKED },
  );
  assertReads(
    "예린 님이 예약을 취소했습니다\n취소된 예약은 2027년 8월 20일 ~ 22일에 예정된 Ocean A 리스팅에 대한 것으로, 달력에도 반영되었습니다.",
    {},
    { ...asked, ...CANCELLED, roomCode: "Ocean A" },
  );
});

test("Agoda's subject decides, since every voucher may call itself a confirmation", () => {
  const voucher = `Booking confirmation\n${bodyOf(FORMS.agodaKorean)}`;
  const id = FORMS.agodaKorean.id;
  assertReads(voucher, {}, BOOKED);
  assertReads(bodyOf(FORMS.agodaKorean), {}, UNKNOWN);
  for (const [subject, kind] of [
    [`Agoda Booking ID ${id} - AMENDED Hotel Country: South Korea`, CHANGED],
    [`Agoda予約ID ${id} - 予約確定 Hotel ホテル所在国: Korea`, BOOKED],
    [`Agoda Booking ID ${id} - DIBATALKAN`, UNKNOWN],
    [`Agoda Booking ID ${id} - Cancellation fee waiver`, UNKNOWN],
  ]) {
    assertReads(voucher, { subject }, { ...kind, externalId: id, ...STAY });
  }
});

test("Agoda's voucher is read when its table runs together and wraps", () => {
  assertReads(
    `Customer First Name Nora Mae Customer Last Name Quill Country of Residence New
Zealand Check-in August 20, 2027 Check-out August 22, 2027 Other Guests
Room Type No. of Rooms Occupancy Children’s age No. of Extra Bed Loft for 4
People 2 5 Adults, 2 Children 3,9 0`,
    { subject: "Agoda Booking ID 1822334455 - CONFIRMED" },
    {
      guestName: "Nora Mae Quill",
      roomCode: "Loft for 4 People",
      otherRoomCodes: ["Loft for 4 People"],
      adults: 5,
      children: 2,
    },
  );
});

test("a label in a language that we do not know never becomes part of a name", () => {
  const voucher = messageText(FORMS.agodaKorean)
    .replace("고객 이름", "Nama Depan")
    .replace("고객 성", "Nama Belakang");
  assertReads(voucher, {}, { guestName: undefined });
});

test("Expedia's change is read from its second half", () => {
  const before = bodyOf(FORMS.expedia).replace(/^[^]*?(?=Reservation ID)/, "");
  const after = before
    .replace("Aug 22, 2027 2 0", "Aug 24, 2027 3 1 /7")
    .replace(
      "Total Cost: 320,000 KRW",
      "Total Booking Amount: 700,000 KRW\nAmount to Charge Expedia Group: 595,000 KRW",
    );
  assertReads(
    `Change\nOriginal Reservation\n${before}\nUpdated Reservation - please make these changes\n${after}`,
    { subject: "Expedia - Booking Update - Arriving on 20 Aug 2027" },
    {
      ...CHANGED,
      checkOut: "2027-08-24",
      adults: 3,
      children: 1,
      amount: 700000,
      amountIsNet: undefined,
    },
  );
  const subject = "Expedia - Booking Cancellation - Arriving on 20 Aug 2027";
  assertReads(before, { subject }, CANCELLED);
});

const TRIP_ID = FORMS.trip.id;
const TRIP_MAIL = `새 예약이 접수되었습니다
예약번호: ${TRIP_ID}
숙박 기간: 2027년 8월 20일 - 2027년 8월 22일 | 2박
New Booking Received
Reservation no.${TRIP_ID} Property confirmation no. /
Guest Name:
QUILL/NORA
Room Type:Ocean A Flexible-until 1 day
before arrival | 2 room(s)Allotment
Staying period:Aug 20, 2027 - Aug 22, 2027 | 2 night(s)
Guests (estimated):4 adults
Final room rate (incl. taxes and fees)KRW640000
Your payoutKRW560000
Your payout140000*2`;

test("Trip.com's bilingual mail is one order, with its count of rooms", () => {
  const room = "Ocean A Flexible-until 1 day before arrival";
  const subject = `새 예약//New booking received (booking no. #${TRIP_ID}#)`;
  assertReads(
    TRIP_MAIL,
    { subject },
    { ...BOOKED, roomCode: room, otherRoomCodes: [room], amount: 640000 },
  );
  for (const [words, kind] of [
    ["Booking modified", CHANGED],
    ["Booking cancelled", CANCELLED],
    ["Cancellation request", UNKNOWN],
  ]) {
    const mail = { subject: `${words} (booking no. #${TRIP_ID}#)` };
    assertReads(TRIP_MAIL, { ...mail, isOneMessage: true }, kind);
  }
});

test("Trip.com's reminder to accept is a pending booking, unless it is about a cancellation", () => {
  const reminder = (type) => `Reservation type:\n${type}(Prepay)
Reservation:\n${TRIP_ID}\nCheck-in date:\n2027/08/20\nCheck-out date:\n2027/08/22
Room type:\nOcean A\nRoom(s):\n1\nTotal amount:\nKRW 280,000`;
  const mail = { subject: `[Reminder] Trip.com New Reservation: ${TRIP_ID}` };
  assertReads(reminder("New"), mail, {
    ...STAY,
    pending: true,
    amountIsNet: true,
  });
  assertReads(reminder("Cancel"), mail, UNKNOWN);
});

test("Hostelworld's beds are units in a dorm, and fill whole private rooms", () => {
  const withBeds = (room, first, second = first) =>
    messageText(FORMS.hostelworld, { room })
      .replace("1 Bed r", `${first} Beds r`)
      .replace("1 Bed r", `${second} Beds r`);
  const [dorm, twin] = ["6 Bed Female Dorm", "Twin Private Ensuite"];
  assertReads(withBeds(dorm, 3), {}, { otherRoomCodes: [dorm, dorm] });
  assertReads(withBeds(twin, 2), {}, { otherRoomCodes: undefined });
  assertReads(withBeds(twin, 4), {}, { otherRoomCodes: [twin] });
  assertReads(withBeds(dorm, 2, 3), {}, { reason: "no_room" });
  assertReads(withBeds("Family Private", 4), {}, { reason: "no_room" });
});

test("an agency's mail in another form never books, since it may be the owner's own trip", () => {
  const text = messageText(FORMS.generalEnglish, { brand: "Harbour Hotel" });
  assertReads(text, { sender: "noreply@booking.com" }, UNKNOWN);
});

test("dates in an Airbnb guest's note are not the stay's", () => {
  const mail = {
    sender: AIRBNB,
    subject: "Reservation confirmed - Nora Quill arrives Aug 20",
  };
  for (const note of [
    "Check-in on Aug 19 would suit us better",
    "Checkout Aug 21 is fine for my friend",
    "체크인 8월 19일로 당길 수 있을까요?",
  ]) {
    const text = `${note}\nOcean A\nEntire home/apt\nCheck-in\nFri, Aug 20\nCheckout\nSun, Aug 22\nConfirmation code\nHMZX12CV34`;
    assertReads(text, mail, { ...BOOKED, ...STAY });
  }
});

test("a change that gives the old dates beside the new is asked about", () => {
  const subject =
    "Modification request accepted (booking no. #1650000000000099#)";
  const text = ["Aug 20, 2027 - Aug 22, 2027", "Aug 21, 2027 - Aug 23, 2027"]
    .map((dates) => `Staying period: ${dates}`)
    .join("\n");
  assertReads(
    text,
    { subject, sender: "noreply_htl@trip.com" },
    { ...CHANGED, reason: "ambiguous_dates" },
  );
});

test("Agoda's cancellation may be followed by the property's name", () => {
  for (const name of ["Harbour Hotel", "바다숲 펜션"]) {
    const subject = `Agoda Booking ID 1822334456 - CANCELLED ${name} / Language_English`;
    assertReads("", { subject, sender: "no-reply@agoda.com" }, CANCELLED);
  }
});

test("Expedia's total is read where it runs on after the taxes", () => {
  const text = messageText(FORMS.expedia);
  const runOn = text.replace(/\n(Total(?: Cost)?:)\s*/, "\nTaxes: 0 KRW $1");
  assert.notEqual(runOn, text);
  assertReads(runOn, {}, { amount: 320000 });
});
