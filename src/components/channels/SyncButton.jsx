import { useTranslation } from "react-i18next";
import { useChannelWrites } from "../../lib/api/channels";
import { syncChangesText, syncProblemText } from "../../lib/channels/words";
import { toast } from "../../lib/feedback";
import ActionButton from "../ActionButton";

/** Sync now, or Resume for a paused channel. Nothing for one that has nothing to fetch. */
export default function SyncButton({ channel, kind }) {
  const { t } = useTranslation();
  const { sync, saveChannel } = useChannelWrites();

  async function syncNow() {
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
  }

  if (channel.status === "paused") {
    return (
      <ActionButton
        kind={kind}
        icon="play"
        label={t("channels.settings.resume")}
        act={() => saveChannel(channel.id, { status: "connected" })}
      />
    );
  }
  if (!channel.linkCount && !channel.bookingFeed) return null;
  return (
    <ActionButton
      kind={kind}
      icon="sync"
      label={t("channels.sync.now")}
      act={syncNow}
    />
  );
}
