import { useTranslation } from "react-i18next";
import { useAction } from "../../lib/action";
import { useChannelWrites } from "../../lib/api/channels";
import { syncChangesText, syncProblemText } from "../../lib/channels/words";
import { toast } from "../../lib/feedback";
import Button from "../Button";

/** Nothing for a channel that has nothing to fetch. */
export default function SyncButton({ channel, kind }) {
  const { t } = useTranslation();
  const { sync } = useChannelWrites();
  const syncNow = useAction(async () => {
    const { status, errorCode, lastError, recentSyncs } = await sync(
      channel.id,
    );
    if (status === "error") {
      toast(syncProblemText(errorCode, lastError), { tone: "danger" });
    } else {
      toast(
        t("channels.sync.done", {
          changes: syncChangesText(recentSyncs[0] ?? {}),
        }),
      );
    }
  });
  const canFetch = channel.linkCount > 0 || channel.bookingFeed;
  if (!canFetch || channel.status === "paused") return null;
  return (
    <Button
      kind={kind}
      icon="sync"
      label={t("channels.sync.now")}
      needsServer
      loading={syncNow.busy}
      onPress={syncNow.run}
    />
  );
}
