import { useTranslation } from "react-i18next";
import { syncChangesText, syncProblemText } from "../../lib/channels/words";
import { useFormat } from "../../lib/format";
import Card from "../Card";
import ShortList from "../inbox/ShortList";
import Fact from "./Fact";

export default function RecentSyncs({ syncs }) {
  const { t } = useTranslation();
  const format = useFormat();
  if (syncs.length === 0) return null;

  function lineOf(sync) {
    const { at, times, errorCode } = sync;
    const facts = [
      format.instant(at),
      errorCode ? syncProblemText(errorCode) : syncChangesText(sync),
      times > 1 && t("channels.sync.times", { count: times }),
    ];
    return (
      <Fact
        key={at}
        icon={errorCode ? "alert-circle-outline" : "check"}
        tone={errorCode ? "danger" : undefined}
      >
        {facts.filter(Boolean).join(" · ")}
      </Fact>
    );
  }

  return (
    <Card
      title={t("channels.sync.recent")}
      subtitle={t("channels.sync.schedule")}
    >
      <ShortList items={syncs}>{lineOf}</ShortList>
    </Card>
  );
}
