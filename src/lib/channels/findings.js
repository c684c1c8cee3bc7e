import { i18n } from "../i18n";
import { syncProblemText } from "./words";

const FAILING = ["sync_failing", "mail_failing", "push_failing"];
const ABOUT_MESSAGES = [
  "mail_failing",
  "forwarder_silent",
  "paste_needed",
  "no_message",
  "no_link",
];
const MOST_ROOMS_NAMED = 3;

/** Where a finding is put right, if that is not on the channel's own screen. */
function wayOf({ state, count }, channel) {
  if (ABOUT_MESSAGES.includes(state))
    return { label: "channels.setUpMessages", screen: "MessagesSetup" };
  // Nights to close and to reopen are in one Inbox item, so only the first finding gets the button.
  const [first] = channel.closuresOut.findings;
  if (!count || first.state !== state) return null;
  const params = { id: `close_by_hand:${channel.id}` };
  return { label: "channels.seeDates", screen: "Inbox", params };
}

/** Nothing where it is about all of the channel's rooms. */
function roomsText(rooms = [], channel) {
  if (rooms.length >= channel.roomCount) return "";
  const more = rooms.length - MOST_ROOMS_NAMED;
  const named = rooms.slice(0, MOST_ROOMS_NAMED).join(", ");
  return more > 0 ? i18n.t("channels.moreRooms", { named, more }) : named;
}

function lookOf({ state, works }, { closuresOut }) {
  // "By hand" gets no tick while sold nights may still be open.
  if (state === "by_hand" && !closuresOut.works)
    return { icon: "hand-back-right-outline" };
  if (works) return { icon: "check-circle-outline", tone: "success" };
  return FAILING.includes(state)
    ? { icon: "alert-circle-outline", tone: "danger" }
    : { icon: "alert-outline", tone: "warning" };
}

/** A finding of the server's in the reader's language: `{ fact, advice, icon, tone, way }`. */
export function describeFinding(finding, { channel, format }) {
  const { state, at, count, rooms, problem } = finding;
  const say = (part) =>
    i18n.t(`channels.findings.${state}.${part}`, {
      count,
      age: at && format.age(at),
      defaultValue: "",
    });
  const facts = [say("fact"), at && say("last")].filter(Boolean).join(" · ");
  const why = problem && `${syncProblemText(problem.code, problem.message)}.`;
  return {
    ...lookOf(finding, channel),
    fact: [roomsText(rooms, channel), facts].filter(Boolean).join(": "),
    advice: [why, say("advice")].filter(Boolean).join(" "),
    way: wayOf(finding, channel),
  };
}
