import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useChannelName } from "../../lib/api/catalogue";
import { useHasLapsed } from "../../lib/api/channels";
import styles from "../../styles/channels/ChannelHealth.styles";
import ChannelBadge from "../ChannelBadge";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";
import Fact from "./Fact";
import Finding from "./Finding";

const TONES = {
  working: "success",
  attention: "warning",
  error: "danger",
  paused: "neutral",
  unknown: "neutral",
};

/** A channel's name and the server's verdict: how its bookings come in, and how our sold nights get to it. */
export default function ChannelHealth({ channel }) {
  const { t } = useTranslation();
  const name = useChannelName()(channel.code, channel.displayName);
  const hasLapsed = useHasLapsed();
  const verdict =
    hasLapsed && channel.verdict === "working" ? "unknown" : channel.verdict;
  const terms = [
    channel.externalAccount,
    t("channels.commissionOf", { percent: channel.commissionPct }),
    t("channels.roomCount", { count: channel.roomCount }),
  ];

  const direction = (key) => (
    <View role="group" aria-label={t(`channels.${key}`)} style={styles.facts}>
      <Text variant="label">{t(`channels.${key}`)}</Text>
      {channel[key].findings.map((finding, index) => (
        <Finding key={index} {...{ channel, finding, hasLapsed }} />
      ))}
    </View>
  );

  return (
    <>
      <Row gap="md" top>
        <ChannelBadge
          code={channel.code}
          name={channel.displayName}
          size={40}
        />
        <View style={styles.names}>
          <Row top>
            <Text variant="heading" numberOfLines={2} style={styles.names}>
              {name}
            </Text>
            <Pill
              label={t(`channels.verdict.${verdict}`)}
              tone={TONES[verdict]}
            />
          </Row>
          <Text variant="caption">{terms.filter(Boolean).join(" · ")}</Text>
        </View>
      </Row>
      {hasLapsed && (
        <Fact icon="cloud-off-outline">{t("channels.lapsed")}</Fact>
      )}
      {direction("bookingsIn")}
      {direction("closuresOut")}
    </>
  );
}
