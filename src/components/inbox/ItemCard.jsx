import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useFormat } from "../../lib/format";
import styles from "../../styles/inbox/ItemCard.styles";
import Card from "../Card";
import ChannelBadge from "../ChannelBadge";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";
import HeldNights from "./HeldNights";

const TONES = {
  overbooked: "danger",
  close_by_hand: "accent",
  unmapped_room: "warning",
  unreadable: "warning",
  held: "warning",
  unpaid: "warning",
  restored: "warning",
};

/** What every Inbox item shares: whose it is, what happened and what that means. */
export default function ItemCard({ item, label, title, message, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card
      tone={item.kind === "overbooked" ? "danger" : undefined}
      role="article"
      aria-label={title}
    >
      <Row spread>
        <Row wrap style={styles.origin}>
          {item.channelCode ? (
            <ChannelBadge
              code={item.channelCode}
              name={item.channelName}
              showName
            />
          ) : null}
          {item.createdAt ? (
            <Text variant="caption" muted>
              {format.age(item.createdAt)}
            </Text>
          ) : null}
        </Row>
        <Pill
          label={label ?? t(`inbox.kinds.${item.kind}`)}
          tone={TONES[item.kind] ?? "info"}
        />
      </Row>
      <View style={styles.words}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text muted>{message}</Text>
      </View>
      <HeldNights item={item} />
      {children}
    </Card>
  );
}
