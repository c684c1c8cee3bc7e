import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { legsLabel, statusOf } from "../../lib/stay/stayWords";
import { useWords } from "../../lib/stay/useWords";
import styles from "../../styles/inbox/StayBox.styles";
import { colors } from "../../styles/theme";
import ChannelBadge from "../ChannelBadge";
import Icon from "../Icon";
import Row from "../Row";
import Text from "../Text";
import Touchable from "../Touchable";
import BookingFacts from "./BookingFacts";

/** A reservation that an item is about. It opens on a tap; `children` are the answers for it alone. */
export default function StayBox({ stay, note, isNarrow, style, children }) {
  const words = useWords();
  const { t } = words;
  const navigation = useNavigation();
  return (
    <View style={[styles.box, style]}>
      <Touchable
        role="link"
        style={styles.facts}
        onPress={() =>
          navigation.navigate("ReservationDetail", { id: stay.id })
        }
      >
        <Row spread>
          <ChannelBadge
            code={stay.channelCode}
            source={stay.source}
            soldVia={stay.soldVia}
            name={stay.channelName}
            showName
          />
          {!isNarrow && <Icon name="chevron-right" color={colors.muted} />}
        </Row>
        <BookingFacts booking={{ ...stay, roomName: legsLabel(stay, words) }} />
        {stay.status !== "confirmed" && (
          <Text variant="label">{t(`status.${statusOf(stay)}`)}</Text>
        )}
        {note ? (
          <Text variant="label" tone="danger">
            {note}
          </Text>
        ) : null}
      </Touchable>
      {children ? <View style={styles.answers}>{children}</View> : null}
    </View>
  );
}
