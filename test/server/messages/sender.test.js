import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { openMail } from "../../../server/channels/readers/messages/mail.js";
import { clientOptions } from "../../../server/channels/sources/mailbox/connection.js";
import {
  isFromChannel,
  serverNameIn,
} from "../../../server/channels/sources/mailbox/sender.js";
import { mailOf, RECEIVED } from "../../support/channelMessages.js";

const PASS = "dkim=pass header.d=booking.com";
const results = (server, what = PASS) =>
  `Authentication-Results: ${server}; ${what}`;
const spf = (server, result = "pass", address = "b@mailer.booking.com") =>
  `Received-SPF: ${result} (${server}: domain of ${address} designates 93.184.215.14 as permitted sender)`;
const takenBy = (host, protocol = "ESMTPS") =>
  `Received: from out.example.org (out.example.org [93.184.215.14])\r\n\tby ${host} with ${protocol} id 7a;\r\n\tThu, 1 Jul 2027 12:00:00 +0900`;
const GMAIL_STORE = "Received: by 2002:a05:6a10:1::1 with SMTP id x";
const DAUM_STORE =
  "Received: from mail-rmail-vm1 ([10.61.0.8]) by hermes of mail-hmail-1 (10.194.0.9) with ESMTP id q";

const mailWith = async (trace, from = "noreply@booking.com") =>
  openMail(await mailOf({ trace, from, text: "Hello" }));

/** As the only mail of a new mailbox, unless its `serverName` is given. */
async function isTrusted(trace, { from, code = "booking", ...known } = {}) {
  const mail = await mailWith(trace, from);
  const mailbox = { host: "imap.example.com", username: "seapine", ...known };
  mailbox.serverName ??= serverNameIn([mail], mailbox);
  return isFromChannel(mail, code, mailbox);
}

test("only a pass for the channel's own domain counts", async () => {
  const cases = [
    ["dkim=pass header.i=@booking.com header.s=a", true],
    ["\r\n spf=pass (ok; fine) smtp.mailfrom=b@mailer.booking.com", true],
    [
      "dkim=fail header.d=booking.com; dmarc=pass header.from=booking.com",
      true,
    ],
    [
      "dkim=fail header.d=booking.com; spf=pass smtp.mailfrom=example.com",
      false,
    ],
    ["dkim=pass header.d=booking.com.example.com", false],
    ["dkim=pass header.d=notbooking.com", false],
    ["spf=pass smtp.mailfrom=booking.com@example.com", false],
    [`spf=fail (; ${PASS} )`, false],
    [`spf=fail (; ${PASS} ${"x".repeat(5000)})`, false],
    ["none", false],
  ];
  for (const [what, expected] of cases) {
    const trace = [results("mx.example.com", what), RECEIVED];
    assert.equal(await isTrusted(trace), expected, what);
  }
});

describe("a provider's own verdict counts", () => {
  const cases = {
    "Naver, above its line": [
      [
        spf("mx.naver.com"),
        results("mx.naver.com"),
        takenBy("in4.nm.naver.com"),
      ],
      { host: "imap.naver.com" },
    ],
    "Gmail, just below its line": [
      [
        GMAIL_STORE,
        takenBy("mx.google.com"),
        spf("google.com"),
        results("mx.google.com"),
      ],
      { host: "imap.gmail.com" },
    ],
    "Daum, in Received-SPF alone": [
      [DAUM_STORE, spf("mx.daum.net"), takenBy("mail-rmail-vm1.hanmail.net")],
      { host: "imap.daum.net" },
    ],
    "a Received-SPF that names its receiver": [
      [
        'Received-SPF: Pass (mailfrom) identity=mailfrom; client-ip=93.184.215.14; envelope-from="b@booking.com"; receiver=mx.example.com',
        RECEIVED,
      ],
    ],
    "one header for each method": [
      [
        results("mx.example.com", "spf=none"),
        results("mx.example.com"),
        results("mx.example.com", "arc=none"),
        RECEIVED,
      ],
    ],
    "below its own delivery and filter hops": [
      [
        "Received: from mx.example.com by store.example.com with LMTP id a",
        "Received: from localhost (localhost [127.0.0.1]) by mx.example.com (Postfix) with ESMTP",
        results("mx.example.com (filter)"),
        "Received: from mx.example.com ([127.0.0.1]) by localhost (filter) with ESMTP",
        RECEIVED,
      ],
    ],
    "from another of its servers": [
      [results("mx2.example.com"), takenBy("mx2.example.com")],
      { serverName: "mx1.example.com" },
    ],
  };
  for (const [name, [trace, mailbox]] of Object.entries(cases)) {
    test(name, async () => assert.equal(await isTrusted(trace, mailbox), true));
  }
});

describe("a sender's verdict does not count, whether or not the name is known", () => {
  const own = results("mx.example.com");
  const cases = {
    "under another name": [[results("mx.example.org"), RECEIVED]],
    "under a neighbour's name": [[results("evil.example.com"), RECEIVED]],
    "below the provider's line": [[RECEIVED, own]],
    "as Received-SPF below it": [[RECEIVED, spf("mx.example.com")]],
    "with no Received line at all": [[own]],
    "above a Received line of its own making": [[RECEIVED, own, RECEIVED]],
    "below the provider's failure": [
      [results("mx.example.com", "dkim=fail"), RECEIVED, own],
    ],
    "as Received-SPF beside a full verdict": [
      [
        spf("mx.example.com"),
        results("mx.example.com", "dmarc=fail"),
        RECEIVED,
      ],
    ],
    "inside the address that SPF passed": [
      [
        spf(
          "mx.example.com",
          "pass",
          '"a@booking.com designates "@example.org',
        ),
        RECEIVED,
      ],
    ],
    "when it greets as the provider's own machine": [
      [
        "Received: from mx.example.com ([10.0.0.1]) ([93.184.215.14]) by mx.example.com with ESMTP",
        own,
        RECEIVED,
      ],
    ],
    "when its greeting reads as a delivery hop": [
      [
        "Received: from a by mx.example.com with LMTP ([93.184.215.14]) by mx.example.com with ESMTP",
        own,
        RECEIVED,
      ],
    ],
    "when it signed in from the provider's network": [
      [
        "Received: from mx.example.com ([10.0.0.7]) by mx.example.com with ESMTPSA",
        own,
        RECEIVED,
      ],
    ],
    "from Naver to Naver, under Naver's very name": [
      [
        "Received: from out1.nm.naver.com ([10.112.0.5]) by in4.nm.naver.com with ESMTP",
        results("mx.naver.com"),
        takenBy("out1.nm.naver.com"),
      ],
      "mx.naver.com",
    ],
    "below Gmail's own": [
      [
        GMAIL_STORE,
        takenBy("mx.google.com"),
        results("mx.google.com", "spf=none"),
        results("mx.google.com"),
      ],
      "mx.google.com",
    ],
    "in Gmail's order, below another provider's line": [
      [RECEIVED, takenBy("mx.google.com"), results("mx.google.com")],
    ],
    "below Daum's failure": [
      [
        DAUM_STORE,
        spf("mx.daum.net", "fail"),
        takenBy("mail-rmail-vm1.hanmail.net"),
        results("mx.daum.net"),
      ],
      "mx.daum.net",
    ],
  };
  for (const [name, [trace, serverName = "mx.example.com"]] of Object.entries(
    cases,
  )) {
    test(name, async () => {
      assert.equal(await isTrusted(trace), false);
      assert.equal(await isTrusted(trace, { serverName }), false);
    });
  }
});

test("a whole trace under another name counts neither once the name is known, nor at a known provider", async () => {
  const trace = [results("mx.example.org"), takenBy("mx.example.org")];
  assert.equal(await isTrusted(trace, { serverName: "mx.example.com" }), false);
  assert.equal(await isTrusted(trace, { host: "imap.naver.com" }), false);
});

test("a name that no Received line bears out is learnt only from most mails, of several senders", async () => {
  const learnt = async (senders, others = []) => {
    const trace = [results("checks.example.net"), RECEIVED];
    const mails = await Promise.all([
      ...senders.map((it) => mailWith(trace, `a@${it}.example`)),
      ...others.map((other) => mailWith(other)),
    ]);
    return serverNameIn(mails, { host: "imap.example.com" });
  };
  const three = ["a", "b", "c"];
  assert.equal(await learnt(three), "checks.example.net");
  assert.equal(await learnt(["a", "a", "a"]), undefined);
  assert.equal(await learnt(three, Array(3).fill([RECEIVED])), undefined);
  assert.equal(
    await learnt(three, [[results("mx.example.com"), RECEIVED]]),
    "mx.example.com",
  );
});

test("a guest's relayed mail is not the channel's, and Imweb's is the owner's own", async () => {
  const passes = (from, code) =>
    isTrusted(
      [
        results("mx.naver.com", `dkim=pass header.d=${from.split("@")[1]}`),
        takenBy("in4.nm.naver.com"),
      ],
      { from, code, host: "imap.naver.com" },
    );
  assert.equal(await passes("nora@guest.booking.com", "booking"), false);
  assert.equal(await passes("seapine@naver.com", "imweb"), true);
  assert.equal(await passes("stranger@naver.com", "imweb"), false);
});

test("across the internet, a connection without SSL must upgrade before the password", () => {
  const account = { host: "imap.example.com", port: 143, secure: false };
  assert.equal(clientOptions(account, "93.184.215.14").doSTARTTLS, true);
});
