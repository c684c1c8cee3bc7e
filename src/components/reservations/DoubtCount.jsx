import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { laterOf } from "../../../rules/dates.js";
import { useDoubts } from "../../lib/api/reservations";
import { useSession } from "../../lib/session";
import { useToday } from "../../lib/today";
import { doubtLook } from "../../styles/theme";
import { DOUBT_ICON } from "../../styles/toneIcons";
import CountRow from "./CountRow";

/** Shown only while doubt holds nights. Staff see no questions, so it takes them to the calendar. */
export default function DoubtCount() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { isOwner } = useSession();
  const { data = [] } = useDoubts();
  const doubts = data.filter(({ to }) => to > today);
  if (doubts.length === 0) return null;

  function open() {
    const [{ questionId: id, from }] = doubts;
    if (!isOwner)
      return navigation.navigate("Calendar", { from: laterOf(from, today) });
    const isOneQuestion = doubts.every(({ questionId }) => questionId === id);
    navigation.navigate("Inbox", isOneQuestion ? { id } : undefined);
  }

  return (
    <CountRow
      icon={DOUBT_ICON}
      tone="warning"
      label={t("desk.doubt.count", { count: doubts.length })}
      onPress={open}
      style={doubtLook}
    />
  );
}
