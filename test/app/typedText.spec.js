import * as fc from "fast-check";
import { contrast, inkOn } from "../../src/lib/contrast";
import { createFormat } from "../../src/lib/format";
import { chooseLanguage } from "../../src/lib/i18n";
import { moneyText, plainNumberText } from "../../src/lib/fields/numberText";
import { toProperty } from "../../src/lib/account/propertyInput";
import {
  linkParameter,
  serverAddress,
} from "../../src/lib/account/serverAddress";
import { colors, tones } from "../../src/styles/theme";

test.each([
  ["KRW", "150,000", 150000],
  ["KRW", " １５００００ ", 150000],
  ["KRW", "150,00", 15000],
  ["KRW", "", null],
  ["USD", "1,085.2", 108520],
  // What could mean two amounts stays text, which the form refuses.
  ["KRW", "150.000", "150.000"],
  ["KRW", "15만", "15만"],
  ["USD", "85,24", "85,24"],
])("%s typed as %j reads as %j", (currency, typed, value) => {
  expect(moneyText(currency).read(typed)).toBe(value);
});

test("a shown amount reads back as itself", () => {
  const amounts = fc.integer({ min: 0, max: 1e12 });
  fc.assert(
    fc.property(
      fc.constantFrom("KRW", "USD", "KWD"),
      amounts,
      (currency, amount) => {
        const { read, show } = moneyText(currency);
        return read(show(amount)) === amount;
      },
    ),
    { seed: 1 },
  );
});

test("a decimal comma is not read as thousands", () => {
  expect(["9.7", "9,7", "1,200"].map(plainNumberText.read)).toEqual([
    9.7,
    "9,7",
    1200,
  ]);
});

test("a time may be typed on a number pad", () => {
  const read = (time) =>
    toProperty({ checkInTime: time, checkOutTime: time }).checkInTime;
  expect(["1500", "930", "15", "9:30", "3pm"].map(read)).toEqual([
    "15:00",
    "09:30",
    "15:00",
    "09:30",
    "3pm",
  ]);
});

test("a server is named by its host or by any link to it", () => {
  const invite =
    "https://Desk.example.com/app/sign-up?email=a%2Bb%40example.com&token=T0k";
  const read = (typed) => serverAddress.safeParse(typed).data;
  expect(
    [
      "desk.example.com",
      invite,
      "http://192.168.0.7:3000/",
      "ftp://x",
      "two words",
    ].map(read),
  ).toEqual([
    "https://desk.example.com",
    "https://desk.example.com",
    "http://192.168.0.7:3000",
    undefined,
    undefined,
  ]);
  expect(linkParameter(invite, "email")).toBe("a+b@example.com");
});

test("dates and times are the property's, and another year is named", async () => {
  await chooseLanguage("en");
  const format = createFormat(
    "en",
    { currency: "KRW", timeZone: "Asia/Seoul" },
    "2027-12-30",
  );
  expect(format.range("2027-12-31", "2028-01-01")).toBe(
    "Fri, Dec 31 – Sat, Jan 1, 2028",
  );
  expect(format.instant("2027-07-01T15:30:00Z")).toBe("Jul 2 00:30");
  expect([0, null].map((amount) => format.money(amount))).toEqual([
    "₩0",
    "Amount unknown",
  ]);
});

test("text keeps a contrast of 4.5, on any channel's colour too", () => {
  const pairs = [
    ...Object.values(tones).flatMap(({ solid, soft }) => [
      [solid, soft],
      [solid, colors.white],
    ]),
    [colors.muted, colors.tray],
    [colors.navy, colors.accent],
    [colors.onDark, colors.forest],
  ];
  expect(pairs.filter((pair) => contrast(...pair) < 4.5)).toEqual([]);
  const colour = fc
    .nat(0xffffff)
    .map((value) => `#${value.toString(16).padStart(6, "0")}`);
  fc.assert(
    fc.property(colour, (ground) => contrast(ground, inkOn(ground)) >= 4.5),
    { seed: 1 },
  );
});
