// Layouts that no reader knows, each unlike the others. `write(booking, isCancelled)` gives the message.
import { addDays, nightsBetween, weekdayOf } from "../../rules/dates.js";

const partsOf = (date) => date.split("-").map(Number);
const weekday = (date) => "일월화수목금토"[weekdayOf(date)];
const grouped = (amount) => amount.toLocaleString("en");
const nightsOf = ({ checkIn, checkOut }) => nightsBetween(checkIn, checkOut);
const particle = (word, closed, open) =>
  word + ((word.charCodeAt(word.length - 1) - 0xac00) % 28 ? closed : open);

const spell = (template) => (date) => {
  const [year, month, day] = partsOf(date);
  const padded = { YYYY: year, YY: year % 100, M: month, D: day };
  Object.assign(padded, { MM: date.slice(5, 7), DD: date.slice(8) });
  return template.replace(
    /YYYY|YY|MM|DD|M|D|W/g,
    (it) => padded[it] ?? weekday(date),
  );
};

function shortRange({ checkIn, checkOut }) {
  const isOneMonth = checkIn.slice(0, 7) === checkOut.slice(0, 7);
  const end = spell(isOneMonth ? "D일" : "M월 D일")(checkOut);
  return `${spell("M월 D일")(checkIn)}~${end}`;
}

export const INVENTED_LAYOUTS = {
  "a sentence, with nights": (it, isCancelled) =>
    `[달빛여행] ${it.guestName}님이 ${spell("M월 D일(W)")(it.checkIn)}부터 ${nightsOf(it)}박 ${nightsOf(it) + 1}일로 ${particle(it.roomCode, "을", "를")} ${isCancelled ? "잡았다가 그만두셨어요" : "잡으셨어요"}. 값은 ${grouped(it.amount)}원, 조회용 ${it.externalId}입니다. 문의 1588-0000`,

  "between slashes": (it, isCancelled) =>
    `[Web발신]\n<별헤는밤>${isCancelled ? "X" : "O"}/${it.externalId}/${spell("M.D")(it.checkIn)}/${nightsOf(it)}/${it.roomCode}/${it.guestName}/${it.guestPhone}/${it.adults}/${it.amount}`,

  "values on the next line": (it, isCancelled) =>
    [
      `Kamer Direkt: ${isCancelled ? "geannuleerd" : "nieuwe gast"}`,
      ...["Ontvangen", `01/07/2027 ${it.adults + 8}:15`],
      ...["Kenmerk", it.externalId, "Naam", it.guestName],
      ...["Van", spell("DD/MM/YYYY")(it.checkIn)],
      ...["Tot", spell("DD/MM/YYYY")(it.checkOut)],
      ...["Verblijf", it.roomCode, "Som", `KRW ${grouped(it.amount)}`],
    ].join("\n"),

  "a short range, and a note": (it, isCancelled) =>
    `◆숲길스테이 알림◆\n${isCancelled ? "손님이 못 오세요" : "손님이 오세요"}\n☞ ${it.roomCode} ${it.guestName}\n☞ ${shortRange(it)}\n☞ 성인 ${it.adults}명\n☞ ${it.amount / 10000}만원 (${it.externalId})\n요청사항: ${it.requests ?? "없음"}`,

  "compact dates, with the last night": (it, isCancelled) =>
    `HANOK ${isCancelled ? "OUT" : "IN"} ${it.externalId} ${spell("YYMMDD")(it.checkIn)}-${spell("YYMMDD")(addDays(it.checkOut, -1))} | ${it.guestName} | ${it.roomCode} | ₩${grouped(it.amount)}`,
};
