import { useTranslation } from "react-i18next";
import { useChannelName } from "../../lib/api/catalogue";
import { useOpenElsewhere } from "../../lib/api/openElsewhere";
import { useShowOpen } from "../../lib/channels/useShowOpen";
import CountRow from "./CountRow";

/** Shown only while a channel may sell a night that is sold, or keeps a free one closed. */
export default function OpenElsewhere() {
  const { t } = useTranslation();
  const nameOf = useChannelName();
  const open = useOpenElsewhere();
  const { showTasks, showUnmapped } = useShowOpen();
  if (!open) return null;

  const { channels, toClose, toReopen, unmapped } = open;
  const name = (it) => nameOf(it.channelCode, it.channelName);
  const task = toClose > 0 ? "toClose" : "toReopen";
  const details = [
    ...channels.filter((it) => it[task]).map((it) => `${name(it)} ${it[task]}`),
    toClose > 0 &&
      toReopen > 0 &&
      t("channels.elsewhere.andReopen", { count: toReopen }),
  ];
  return (
    <>
      {open[task] > 0 && (
        <CountRow
          icon={toClose > 0 ? "lock-open-alert" : "lock-open-variant"}
          tone={toClose > 0 ? "danger" : "info"}
          label={t(`channels.elsewhere.${task}`, { count: open[task] })}
          detail={details.filter(Boolean).join(" · ")}
          onPress={showTasks}
        />
      )}
      {unmapped.length > 0 && (
        <CountRow
          icon="link-variant-off"
          tone="warning"
          label={t("channels.elsewhere.unmapped")}
          detail={unmapped.map(name).join(" · ")}
          onPress={() => showUnmapped(unmapped)}
        />
      )}
    </>
  );
}
