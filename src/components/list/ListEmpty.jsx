import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { LIMITS } from "../../../rules/limits.js";
import { useStayList } from "../../lib/stay/useStays";
import { useOnline } from "../../lib/offline/online";
import { useSession } from "../../lib/account/session";
import { useToday } from "../../lib/propertyTime";
import Button from "../Button";
import Empty from "../Empty";
import Loading from "../Loading";

const EVER = { to: LIMITS.lastDate };

/** Tells a property with no reservation at all from a filter that finds none. */
export default function ListEmpty({ filter, isNarrowed, isPartial, onShow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useSession();
  const isOnline = useOnline();
  const today = useToday();
  const ever = useStayList(EVER);

  if (!isOnline && isPartial) {
    return (
      <Empty icon="cloud-off-outline" message={t("desk.list.notOnDevice")} />
    );
  }
  if (ever.stays.length > 0) {
    const what = filter.q ? "noMatch" : isNarrowed ? "noneHere" : "noneComing";
    return (
      <Empty
        icon="calendar-search"
        message={t(`desk.list.${what}`, { q: filter.q })}
      >
        <Button
          kind="secondary"
          label={t(isNarrowed ? "desk.list.clear" : "desk.list.showPast")}
          onPress={() => onShow(isNarrowed ? {} : { to: today })}
        />
      </Empty>
    );
  }
  if (ever.isLoading) return <Loading />;
  return (
    <Empty icon="calendar-heart" message={t("desk.list.empty")}>
      <Button
        label={t("desk.list.add")}
        onPress={() => navigation.navigate("NewReservation")}
      />
      {isOwner && (
        <Button
          kind="secondary"
          label={t("desk.list.connect")}
          onPress={() => navigation.navigate("ConnectChannel")}
        />
      )}
    </Empty>
  );
}
