// Whatever the server can say reaches a person in plain words of their own language.
import { NOTICE_KINDS } from "../../rules/notices.js";
import { PROBLEMS, SYNC_PROBLEMS } from "../../rules/problems.js";
import { PAYMENT_METHODS } from "../../rules/reservations.js";
import { STATUSES } from "../../rules/status.js";
import { describeNotice } from "../../src/lib/alerts/describe";
import { channelNamer } from "../../src/lib/api/catalogue";
import { syncProblemText } from "../../src/lib/channels/words";
import { tellEvent } from "../../src/lib/stay/history";
import { createFormat } from "../../src/lib/format";
import { chooseLanguage, errorText, i18n } from "../../src/lib/i18n";
import { foundIn, namesIn } from "./support/sources";

const FIELDS = "server/reservations/fields.js";
const ENGLISH = "What the server said";
const DATE = "2027-07-10";

const ERROR_CODES = [
  ...foundIn("server", /(?:brokenRule\(|new Refusal\([^,]+,)\s*"(\w+)"/g),
  ...foundIn("rules/status.js", /return "(\w+)"/g),
  ...foundIn("src", /(?:new ApiError\(\d+, \{\s*code: |\brefusal\()"(\w+)"/g),
  ...namesIn("server/channels/readers/files/problems.js", "PROBLEMS"),
  ...namesIn(
    "server/channels/sources/mailbox/connection.js",
    "MAILBOX_PROBLEMS",
  ),
  ...namesIn("server/mail/throughMailbox.js", "SENDING_PROBLEMS"),
];

const NOT_IN_HISTORY = [
  ...namesIn(FIELDS, "UNSEEN"),
  ...["propertyId", "search", "namePattern"],
  ...["version", "createdAt", "updatedAt"],
  // It changes with the status, and is told as one.
  "ownBlock",
];
const HISTORY_FIELDS = namesIn(FIELDS, "BLANK_STAY").filter(
  (field) => !NOT_IN_HISTORY.includes(field),
);

const NOTE_CODES = [
  ...foundIn("server", /(?:note|foreign)\b[^\n]*\{\s*code: "(\w+)"/g),
  ...foundIn("server", /(?:byOwner\(|letGo\([^)]*|REOPENED = )"(\w+)"/g),
];

const FACTS = {
  ...{ date: DATE, count: 2, limit: 5, minutes: 3, row: 4, example: "1234" },
  ...{ unit: "201", externalRoomCode: "바다방", reason: "ECONNREFUSED" },
  ...{ field: "guestName", from: "checked_in", to: "no_show" },
  ...{ encoding: "utf-8" },
};

const VALUES = {
  source: ["phone", "onsite", "channel"],
  status: STATUSES,
  paymentMethod: PAYMENT_METHODS,
  soldVia: ["naver"],
  unitNames: [["201"]],
  moves: [[{ from: DATE, roomId: "some_id" }]],
  ...Object.fromEntries([
    ...["checkIn", "checkOut", "releasedFrom", "payBy"].map((it) => [
      it,
      [DATE],
    ]),
    ...["roomId", "channelId", "discountId"].map((it) => [it, ["some_id"]]),
  ]),
};

// Names that Korean writes in Latin letters too, examples of what to type, and a setting to pass on to the installer.
const LATIN_IN_KOREAN =
  /AI|PC|MB|CSV|TSV|IMAP|SMTP(?!_)|SSL|KRW|Asia\/Seoul|https:|name@example\.com|\([A-Z]+_URL\)/g;

describe.each(["ko", "en"])("in %s", (language) => {
  const format = createFormat(
    language,
    { currency: "KRW", timeZone: "Asia/Seoul" },
    DATE,
  );
  const channelName = channelNamer(
    [{ code: "naver", name: "Naver Booking", nameKo: "네이버 예약" }],
    language,
  );
  const words = {
    t: i18n.getFixedT(language),
    format,
    channelName,
    roomName: () => "바다방",
  };
  const tell = (changed, more) =>
    tellEvent(
      {
        actorId: "system",
        at: `${DATE}T03:00:00Z`,
        change: JSON.stringify(changed),
        ...more,
      },
      words,
    );
  const [nothingToSay] = tell({}).sentences;

  function isPlain(text) {
    const isRaw = /\{\{|undefined|\b[a-z]+(_[a-z]|[A-Z][a-z]|\.[a-z]+\.)/.test(
      text,
    );
    const isMissing = [
      ENGLISH,
      nothingToSay,
      words.t("errors.unknown"),
    ].includes(text);
    const isForeign =
      language === "ko" &&
      /[a-z]|\d{4}-\d\d-\d\d/i.test(text.replace(LATIN_IN_KOREAN, ""));
    return text !== "" && !isRaw && !isMissing && !isForeign;
  }

  /** Each of `names` with the texts of it that are not plain. */
  const unworded = (names, textsOf) =>
    names.flatMap((name) =>
      [textsOf(name)]
        .flat()
        .filter((text) => !isPlain(text))
        .map((text) => `${name}: ${text}`),
    );

  beforeAll(() => chooseLanguage(language));

  test("every error code has plain words", () => {
    expect(ERROR_CODES).toEqual(
      expect.arrayContaining([
        "room_full",
        "refund_over_paid",
        "status_move",
        "file_empty",
        "mailbox_folder",
      ]),
    );
    const worded = (code) =>
      errorText({ code, message: ENGLISH, details: FACTS });
    expect(unworded(ERROR_CODES, worded)).toEqual([]);
  });

  test("every problem with a field or a sync has plain words", () => {
    const ofField = (problem) =>
      errorText({
        code: "invalid_input",
        details: {
          problem,
          limit: problem === "not_a_choice" ? "cash, card" : 5,
        },
      });
    expect(unworded(Object.keys(PROBLEMS), ofField)).toEqual([]);
    const ofSync = (code) => syncProblemText(code, ENGLISH);
    expect(unworded(Object.keys(SYNC_PROBLEMS), ofSync)).toEqual([]);
  });

  test("every field that a history row can change has a plain sentence", () => {
    expect(HISTORY_FIELDS).toEqual(
      expect.arrayContaining(["payBy", "refundedAmount", "moves", "memo"]),
    );
    const told = (field) =>
      (VALUES[field] ?? [2]).flatMap((value, _at, [first]) => {
        const none = field === "status" ? first : null;
        return [
          ...tell({ [field]: { from: none, to: value } }).sentences,
          ...tell({ [field]: { from: value, to: none } }).sentences,
        ];
      });
    expect(unworded(HISTORY_FIELDS, told)).toEqual([]);
  });

  test("every note and actor of a history row has plain words", () => {
    expect(NOTE_CODES).toEqual(
      expect.arrayContaining([
        "undone",
        "vanished",
        "split",
        "foreign_amount",
        "nights_reopened",
        "replaced",
      ]),
    );
    const facts = { externalId: "1234", amount: 8524, currency: "EUR" };
    const noted = (code) => tell({}, { note: { code, ...facts } }).sentences;
    expect(unworded(NOTE_CODES, noted)).toEqual([]);

    const automatic = foundIn("server", /kind: "system", id: "(\w+)"/g);
    expect(unworded(automatic, (actorId) => tell({}, { actorId }).who)).toEqual(
      [],
    );
    const by = (actorName) => tell({}, { channelCode: "naver", actorName }).who;
    expect(by("Naver Booking")).toBe(
      language === "ko" ? "네이버 예약" : "Naver Booking",
    );
    expect(by("본점 네이버")).toBe("본점 네이버");
  });

  test("every notice has plain words, and the channel's name in them", () => {
    const details = {
      ...{
        channelCode: "naver",
        channelName: "Naver Booking",
        checkIn: DATE,
        checkOut: "2027-07-12",
      },
      ...{ errorCode: "timed_out", message: ENGLISH },
    };
    function told(kind) {
      const { title, facts } = describeNotice(
        { kind, details },
        { format, nameOf: channelName },
      );
      return [title, facts];
    }
    expect(unworded([...NOTICE_KINDS, "bulk"], told)).toEqual([]);
  });
});

test("only English quotes the server or a crash", async () => {
  const full = { code: "room_full", details: { date: DATE } };
  const newer = { code: "from_a_newer_server", message: "Not now" };
  const crash = new TypeError("x is not a function");
  const told = () => [
    ...[full, newer, crash].map(errorText),
    syncProblemText(newer.code, newer.message),
  ];

  await chooseLanguage("en");
  expect(told()).toEqual([
    "Room full on 2027-07-10",
    "Not now",
    "Something went wrong: x is not a function",
    "Not now",
  ]);
  await chooseLanguage("ko");
  const [whenFull, ...others] = told();
  expect(whenFull).toContain("7월 10일 (토)");
  expect(others).toEqual([
    "처리하지 못했습니다. 계속되면 앱을 업데이트해 주세요",
    "문제가 생겼습니다. 다시 시도해 주세요.",
    "처리하지 못했습니다. 계속되면 앱을 업데이트해 주세요",
  ]);
});
