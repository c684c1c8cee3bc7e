import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { laterOf } from "../../../rules/dates.js";
import { useChannelName } from "../../lib/api/catalogue";
import { useOpenElsewhere } from "../../lib/api/openElsewhere";
import { useDoubts } from "../../lib/api/reservations";
import { useShowOpen } from "../../lib/channels/useShowOpen";
import { useSession } from "../../lib/account/session";
import { useToday } from "../../lib/propertyTime";
import { doubtLook } from "../../styles/theme";
import { DOUBT_ICON } from "../../styles/toneIcons";
import Row from "../Row";
import CountRow from "./CountRow";

/** Counts only while a channel may sell a night that is sold, or keeps a free one closed. */
function useOpenCounts() {
  const { t } = useTranslation();
  const nameOf = useChannelName();
  const open = useOpenElsewhere();
  const { showTasks, showUnmapped } = useShowOpen();
  if (!open) return [];

  const { channels, toClose, toReopen, unmapped } = open;
  const name = (it) => nameOf(it.channelCode, it.channelName);
  const task = toClose > 0 ? "toClose" : "toReopen";
  const details = [
    ...channels.filter((it) => it[task]).map((it) => `${name(it)} ${it[task]}`),
    toClose > 0 &&
      toReopen > 0 &&
      t("channels.elsewhere.andReopen", { count: toReopen }),
  ];
  return [
    {
      name: task,
      count: open[task],
      icon: toClose > 0 ? "lock-open-alert" : "lock-open-variant",
      tone: toClose > 0 ? "danger" : "info",
      label: t(`channels.elsewhere.${task}`, { count: open[task] }),
      detail: details.filter(Boolean).join(" · "),
      onPress: showTasks,
    },
    {
      name: "unmapped",
      count: unmapped.length,
      icon: "link-variant-off",
      tone: "warning",
      label: t("channels.elsewhere.unmapped"),
      detail: unmapped.map(name).join(" · "),
      onPress: () => showUnmapped(unmapped),
    },
  ];
}

/** Staff see no questions, so it takes them to the calendar. */
function useDoubtCount() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { isOwner } = useSession();
  const { data = [] } = useDoubts();
  const doubts = data.filter(({ to }) => to > today);

  function open() {
    const [{ questionId: id, from }] = doubts;
    if (!isOwner)
      return navigation.navigate("Calendar", { from: laterOf(from, today) });
    const isOneQuestion = doubts.every(({ questionId }) => questionId === id);
    navigation.navigate("Inbox", isOneQuestion ? { id } : undefined);
  }

  return {
    name: "doubt",
    count: doubts.length,
    icon: DOUBT_ICON,
    tone: "warning",
    label: t("desk.doubt.count", { count: doubts.length }),
    onPress: open,
    style: doubtLook,
  };
}

/** What could sell a night twice, on one line however many there are. */
function DeskCounts({ style }) {
  const { t } = useTranslation();
  const counts = [...useOpenCounts(), useDoubtCount()].filter(
    ({ count }) => count > 0,
  );
  if (counts.length === 0) return null;
  return (
    <Row gap={6} style={style}>
      {counts.map(({ name, count, ...row }) => (
        <CountRow
          key={name}
          {...row}
          brief={counts.length > 1 && t(`desk.counts.${name}`, { count })}
        />
      ))}
    </Row>
  );
}

export default memo(DeskCounts);
