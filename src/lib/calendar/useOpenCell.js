import { useNavigation } from "@react-navigation/native";
import { useCallback, useEffect, useRef } from "react";
import { addDays, laterOf } from "../../../rules/dates.js";
import { confirm, toast, toastError } from "../feedback";
import { isOnline } from "../offline/online";
import { useSession } from "../account/session";
import { channelLabel, doubtSentence } from "../stay/doubtWords";
import { undoOwnBlock } from "../stay/ownBlocks";
import { useWords } from "../stay/useWords";

/** Gives `(row, cell) => void`: what a tap does in a calendar that starts at `from`. */
export function useOpenCell(from) {
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const words = useWords();
  const { t, format, today } = words;

  const book = (room, checkIn, unit) =>
    navigation.navigate("NewReservation", { roomId: room.id, checkIn, unit });
  const say = (...parts) =>
    toast(parts.filter(Boolean).join(" · "), { tone: "neutral" });

  async function openDoubt(room, doubt, roomName = room.name) {
    if (isOwner && isOnline())
      return navigation.navigate("Inbox", { id: doubt.questionId });
    const agreed = await confirm({
      title: t("desk.doubt.title"),
      message: [
        `${roomName} · ${doubtSentence(doubt, words)}`,
        t(isOwner ? "desk.doubt.answerLater" : "desk.doubt.askOwner"),
      ].join("\n\n"),
      confirmLabel: t("screens.NewReservation"),
      cancelLabel: t("common.close"),
    });
    if (agreed) book(room, laterOf(doubt.from, today));
  }

  async function openBlock(room, block) {
    const channel = channelLabel(block, words);
    if (!isOwner) return say(t("desk.ownBlock.forStaff", { channel }));
    const agreed = await confirm({
      title: t("desk.ownBlock.title", { channel }),
      message: [
        `${room.name} · ${format.stay(block.from, block.to)}`,
        t("desk.ownBlock.means"),
        t("desk.ownBlock.undoMeans", { channel }),
      ].join("\n\n"),
      confirmLabel: t("desk.ownBlock.undo"),
      cancelLabel: t("common.close"),
    });
    if (agreed) await undoOwnBlock(block.id).catch(toastError);
  }

  function open({ room, unit }, cell) {
    const night = addDays(from, cell.start);
    const holds = (it) => it.from <= night && night < it.to;
    const doubts = [
      ...room.doubts.map((doubt) => ({ ...doubt, doubt })),
      ...room.shared.filter(({ doubt }) => doubt),
    ];
    const { stay, closure, doubt, block, vacancy, roomName } =
      cell.vacancy === "doubt" ? doubts.find(holds) : (cell.shared ?? cell);
    if (stay) navigation.navigate("ReservationDetail", { id: stay.id });
    else if (doubt) openDoubt(room, doubt, roomName);
    else if (block) openBlock(room, block);
    else if (closure) {
      const dates = format.range(closure.from, closure.to);
      say(roomName, t("desk.calendar.closed"), dates, closure.note);
    } else if (vacancy === "full") say(t("errors.room_full", { date: night }));
    else if (vacancy === "free") book(room, night, unit);
  }

  // The lanes are memoised, so what they are given must keep its identity.
  const latest = useRef(open);
  useEffect(() => void (latest.current = open));
  return useCallback((row, cell) => latest.current(row, cell), []);
}
