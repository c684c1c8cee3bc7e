// Writes a booking the way each channel's message does. All of them are for
// Friday 20 to Sunday 22 August 2027, at 320,000 won.
import MailComposer from "nodemailer/lib/mail-composer/index.js";
import { GLOBAL_FORMS } from "./globalMessages.js";
import { KOREAN_FORMS } from "./koreanMessages.js";

export const STAY = { checkIn: "2027-08-20", checkOut: "2027-08-22" };

/** Each form is `{ code, id, write, sender?, subject?, gives? }`; `gives` is how its report differs from most. */
export const FORMS = { ...KOREAN_FORMS, ...GLOBAL_FORMS };

const withDefaults = (form, more) => ({
  id: form.id,
  room: "Ocean A",
  ...more,
});

/** As it is pasted. `more` may give `id`, `room`, `cancels` and `brand`. */
export function messageText(form, more) {
  const booking = withDefaults(form, more);
  const subject = form.subject ? `Subject: ${form.subject(booking)}\n` : "";
  return subject + form.write(booking);
}

export const passFor = (domain) =>
  `mx.example.com; dkim=pass header.d=${domain}; spf=none`;

export const RECEIVED =
  "Received: from out.example.org ([93.184.215.14]) by mx.example.com with ESMTPS";

/**
 * The bytes of a mail. `checks` are the Authentication-Results that its provider put above
 * its Received line. `trace` gives all such headers instead, topmost first.
 */
export async function mailOf({ checks = [], trace, ...mail }) {
  const bytes = await new MailComposer({ to: "inn@example.com", ...mail })
    .compile()
    .build();
  const headers = trace ?? [
    ...checks.map((it) => `Authentication-Results: ${it}`),
    RECEIVED,
  ];
  const top = headers.map((line) => `${line}\r\n`).join("");
  return Buffer.concat([Buffer.from(top), bytes]);
}

/** As the channel mails it. */
export function messageMail(form, more, mail) {
  const booking = withDefaults(form, more);
  return mailOf({
    from: form.sender,
    subject: form.subject?.(booking) ?? "",
    text: form.write(booking),
    checks: [passFor(form.sender.split("@")[1])],
    ...mail,
  });
}
