import { View } from "react-native";
import { describeNotice } from "../../lib/alerts/describe";
import { useChannelName } from "../../lib/api/catalogue";
import { useFormat } from "../../lib/format";
import { useSession } from "../../lib/account/session";
import styles from "../../styles/alerts/NoticeCard.styles";
import { tones } from "../../styles/theme";
import Card from "../Card";
import Icon from "../Icon";
import Text from "../Text";

export default function NoticeCard({ notice, onOpen }) {
  const format = useFormat();
  const { isOwner } = useSession();
  const nameOf = useChannelName();
  const { title, facts, advice, tone, icon, path } = describeNotice(notice, {
    format,
    isOwner,
    nameOf,
  });
  return (
    <Card onPress={path && (() => onOpen(path))} style={styles.card}>
      <View style={[styles.disc, { backgroundColor: tones[tone].soft }]}>
        <Icon name={icon} color={tones[tone].solid} />
      </View>
      <View style={styles.words}>
        <Text variant="heading">{title}</Text>
        {Boolean(facts) && <Text>{facts}</Text>}
        {Boolean(advice) && <Text tone={tone}>{advice}</Text>}
        <Text variant="caption">{format.instant(notice.createdAt)}</Text>
      </View>
      {Boolean(path) && <Icon name="chevron-right" style={styles.chevron} />}
    </Card>
  );
}
