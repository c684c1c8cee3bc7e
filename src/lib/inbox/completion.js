// Between what was read of a message, the completing form, and the answer that is sent.
import { isDate } from "../../../rules/dates.js";
import { completionSchema } from "../../../rules/inbox.js";

/** The owner's three choices, as the server is told them. */
const KINDS = {
  booked: { kind: "booked", isChange: false },
  changed: { kind: "booked", isChange: true },
  cancelled: { kind: "cancelled" },
};

export const MESSAGE_KINDS = Object.keys(KINDS);

/** Null where the message does not say: a guess could book what was a cancellation. */
export function messageKindOf(report) {
  if (report?.kind === "cancelled") return "cancelled";
  return report?.isChange ? "changed" : (report?.kind ?? null);
}

/** The channel says that a booking changed, but not how. */
export const isBareChange = ({ report }) =>
  messageKindOf(report) === "changed" && !report.checkIn && !report.checkOut;

/** Whether completing the item teaches a layout that the app does not know yet. */
export const teaches = (item) =>
  item.details.route === "message" &&
  !isBareChange(item) &&
  !["confirm_layout", "day_use"].includes(item.details.reason);

export const asksUnits = (item) => item.details.reason === "too_many_guests";

export const asksChannel = (item) => !item.channelId && !item.details.isOwnList;

export function valuesFound({ report, details, channelId }, currency) {
  const found = report ?? {};
  const { checkIn, checkOut } = found;
  return {
    channelId,
    kind: messageKindOf(report),
    externalId: found.externalId ?? "",
    roomId: details.roomId ?? null,
    units: found.units ?? null,
    checkIn: isDate(checkIn) ? checkIn : null,
    checkOut: isDate(checkOut) && checkOut !== checkIn ? checkOut : null,
    guestName: found.guestName ?? "",
    guestPhone: found.guestPhone ?? "",
    adults: found.adults ?? null,
    children: found.children ?? null,
    amount:
      (found.currency ?? currency) === currency ? (found.amount ?? null) : null,
  };
}

export const answerOf = (values) => ({ ...values, ...KINDS[values.kind] });

/** The server's rules, and what only this item leaves open. */
export const formSchemaOf = (item) =>
  completionSchema.superRefine((value, context) => {
    const needed = [
      "kind",
      ...(asksChannel(item) ? ["channelId"] : []),
      ...(asksUnits(item) && value.kind === "booked" ? ["units"] : []),
    ];
    for (const field of needed.filter((name) => !value[name])) {
      context.addIssue({ code: "custom", path: [field], message: "required" });
    }
  });

/** The answer that takes the report as it was read, or undefined if that is not enough. */
export function answerAsRead(item) {
  const { report, details, channelId } = item;
  return formSchemaOf(item).safeParse({
    ...report,
    ...KINDS[messageKindOf(report)],
    channelId: channelId ?? undefined,
    roomId: details.roomId,
  }).data;
}
