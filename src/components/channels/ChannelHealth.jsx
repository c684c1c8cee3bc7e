import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCatalogueEntry, useChannelName } from "../../lib/api/catalogue";
import { syncProblemText } from "../../lib/channels/words";
import { useFormat } from "../../lib/format";
import styles from "../../styles/channels/ChannelHealth.styles";
import ChannelBadge from "../ChannelBadge";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";
import Fact from "./Fact";

const TONES = {
  synced: "success",
  receiving_messages: "success",
  waiting_for_sync: "warning",
  waiting_for_message: "warning",
  needs_link: "warning",
  error: "danger",
  paused: "neutral",
};

/** How the channel learns that a night is sold, as `[words, icon, tone]`. */
function closingOf(channel, readsLink) {
  if (channel.closesByHand) {
    const icon = "hand-back-right-outline";
    return channel.roomCount > 0
      ? ["byHand", icon]
      : ["byHandUnmapped", icon, "warning"];
  }
  if (channel.takesRates) return ["pushed", "lock-outline"];
  if (channel.exportReadAt) return ["linkRead", "lock-outline"];
  return readsLink && ["linkUnread", "lock-open-variant-outline", "warning"];
}

/** A channel's name and state: how its bookings come in, and how our sold nights get to it. */
export default function ChannelHealth({ channel }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = useChannelName()(channel.code, channel.displayName);
  const entry = useCatalogueEntry()(channel.code);
  const { health, lastSyncAt, lastMessageAt, exportReadAt } = channel;
  const isPaused = health === "paused";
  const closing =
    !isPaused &&
    closingOf(
      channel,
      entry?.routes.includes("calendar") && health !== "needs_link",
    );
  const terms = [
    channel.externalAccount,
    t("channels.commissionOf", { percent: channel.commissionPct }),
    t("channels.roomCount", { count: channel.roomCount }),
  ];
  return (
    <>
      <Row gap="md" top>
        <ChannelBadge
          code={channel.code}
          name={channel.displayName}
          size={40}
        />
        <View style={styles.names}>
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption">{terms.filter(Boolean).join(" · ")}</Text>
        </View>
        <Pill label={t(`channels.health.${health}`)} tone={TONES[health]} />
      </Row>
      <View style={styles.facts}>
        {health === "error" && (
          <Fact icon="alert-circle-outline" tone="danger">
            {syncProblemText(channel.errorCode, channel.lastError)}
          </Fact>
        )}
        {TONES[health] === "warning" || isPaused ? (
          <Fact
            icon={isPaused ? "pause-circle-outline" : "timer-sand"}
            tone={TONES[health]}
          >
            {t(`channels.healthMeans.${health}`)}
          </Fact>
        ) : null}
        {lastSyncAt ? (
          <Fact icon="sync">
            {t("channels.lastSync", { age: format.age(lastSyncAt) })}
          </Fact>
        ) : null}
        {lastMessageAt ? (
          <Fact icon="message-text-outline">
            {t("channels.lastMessage", { age: format.age(lastMessageAt) })}
          </Fact>
        ) : null}
        {closing ? (
          <Fact icon={closing[1]} tone={closing[2]}>
            {t(`channels.closing.${closing[0]}`, {
              age: exportReadAt && format.age(exportReadAt),
            })}
          </Fact>
        ) : null}
      </View>
    </>
  );
}
