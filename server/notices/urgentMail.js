import { uniq } from "es-toolkit";
import { addDays } from "../../rules/dates.js";
import { withNoticeDefaults } from "../../rules/notices.js";
import { queueMail } from "../mail/outbox.js";
import { sellerName } from "../sales/words.js";

// The server does not know a reader's language, so mail carries both.
const WORDING = {
  overbooked: {
    subject: "중복 예약 · Overbooked",
    ko: "빈 객실이 없는 날짜에 예약이 들어왔습니다. 다른 객실로 옮기거나 채널에서 취소해 주세요.",
    en: "A booking arrived for a night with no free unit. Move it to a free room, or cancel it on the channel.",
  },
  unplaced: {
    subject: "확인할 예약 · A booking needs you",
    ko: "객실이나 날짜를 정하지 못한 예약이 있습니다. 어느 객실인지 모르는 예약은 확인 전까지 그 날짜가 계속 판매됩니다.",
    en: "A booking could not be placed. Answer it in the Inbox: if its room is not known, its nights are still on sale.",
  },
  channel_error: {
    subject: "채널 오류 · Channel error",
    ko: "채널에서 예약을 가져오지 못하고 있습니다. 기존 예약은 그대로이며, 자동으로 다시 시도합니다.",
    en: "Bookings cannot be fetched from a channel. Existing ones are unchanged, and the server keeps trying.",
  },
  close_by_hand: {
    subject: "직접 마감 필요 · Close dates by hand",
    ko: "7일 안의 날짜가 마감되었습니다. 채널의 관리 화면에서 직접 판매를 닫아 주세요.",
    en: "Nights within the next 7 days are full. Close them on the channel's own site.",
  },
  test: {
    subject: "알림 테스트 · Test alert",
    ko: "긴급 알림이 이 주소로 전달됩니다.",
    en: "Urgent alerts reach this address.",
  },
};

function pageFor({ kind, reservationId, details }) {
  if (reservationId) return `reservations/${reservationId}`;
  if (details.mailbox) return "channels/messages";
  return { channel_error: "channels", test: "settings" }[kind] ?? "inbox";
}

/** Nights to close end on the last night, not the check-out day, as on a channel's calendar. */
function datesOf({ kind, details: { checkIn, checkOut } }) {
  const end = kind === "close_by_hand" ? addDays(checkOut, -1) : checkOut;
  return end && end !== checkIn ? `${checkIn} ~ ${end}` : checkIn;
}

export function noticeMail({ app, property }, notice) {
  const { subject, ko, en } = WORDING[notice.kind];
  const { channelName, roomName, guestName, checkIn, count } = notice.details;
  const names = ["ko", "en"].map((it) => sellerName(notice.details, it));
  const facts = [
    channelName && uniq(names).join(" / "),
    roomName,
    guestName,
    checkIn && datesOf(notice),
    count && `외 ${count - 1}건 (and ${count - 1} more)`,
  ];
  const { publicUrl } = app.settings;
  const paragraphs = [
    facts.filter(Boolean).join(" · "),
    ko,
    en,
    publicUrl && `${publicUrl}/app/${pageFor(notice)}`,
  ];
  return {
    subject: `[${property.name}] ${subject}`,
    text: paragraphs.filter(Boolean).join("\n\n"),
  };
}

/** Owners get the mail: only they can settle what it is about. */
export async function mailUrgentNotice(change, notice) {
  const owners = await change.trx
    .selectFrom("members")
    .select(["email", "noticePreferences"])
    .where("propertyId", "=", change.property.id)
    .where("role", "=", "owner")
    .where("status", "=", "active")
    .execute();
  for (const { email, noticePreferences } of owners) {
    const wants = withNoticeDefaults(JSON.parse(noticePreferences));
    if (wants.mail && wants[notice.kind]) {
      await queueMail(change, email, noticeMail(change, notice));
    }
  }
}
