import assert from "node:assert/strict";
import { test } from "node:test";
import { clientOptions } from "../../../server/channels/sources/mailbox/connection.js";
import { isFromChannel } from "../../../server/channels/sources/mailbox/sender.js";

const MAILBOX = { host: "imap.naver.com", username: "seapine" };

test("only a pass for the channel's own domain counts", () => {
  const cases = [
    ["mx; dkim=pass header.i=@booking.com header.s=a", true],
    ["mx;\r\n spf=pass (ok; fine) smtp.mailfrom=b@mailer.booking.com", true],
    [
      "mx; dkim=fail header.d=booking.com; dmarc=pass header.from=booking.com",
      true,
    ],
    [
      "mx; dkim=fail header.d=booking.com; spf=pass smtp.mailfrom=example.com",
      false,
    ],
    ["mx; dkim=pass header.d=booking.com.example.com", false],
    ["mx; dkim=pass header.d=notbooking.com", false],
    ["mx; spf=pass smtp.mailfrom=booking.com@example.com", false],
    ["mx; spf=fail (; dkim=pass header.d=booking.com )", false],
    ["", false],
  ];
  for (const [authentication, expected] of cases) {
    const mail = { sender: "noreply@booking.com", authentication };
    assert.equal(
      isFromChannel(mail, "booking", MAILBOX),
      expected,
      authentication,
    );
  }
});

test("a guest's relayed mail is not the channel's, and Imweb's is the owner's own", () => {
  const passes = (sender, code) => {
    const authentication = `mx; dkim=pass header.d=${sender.split("@")[1]}`;
    return isFromChannel({ sender, authentication }, code, MAILBOX);
  };
  assert.equal(passes("nora@guest.booking.com", "booking"), false);
  assert.equal(passes("seapine@naver.com", "imweb"), true);
  assert.equal(passes("stranger@naver.com", "imweb"), false);
});

test("across the internet, a connection without SSL must upgrade before the password", () => {
  const account = { host: "imap.example.com", port: 143, secure: false };
  assert.equal(clientOptions(account, "93.184.215.14").doSTARTTLS, true);
});
