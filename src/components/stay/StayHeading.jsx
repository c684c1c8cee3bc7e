import { View } from "react-native";
import {
  guestLabel,
  placeLabel,
  STATUS_TONES,
  statusOf,
} from "../../lib/stay/stayWords";
import styles from "../../styles/stay/StayHeading.styles";
import ChannelBadge from "../ChannelBadge";
import Pill from "../Pill";
import Row from "../Row";
import Text from "../Text";

/** Who, where and when, with the channel's badge and the status. */
export default function StayHeading({ stay, words, isTitle }) {
  return (
    <View style={styles.heading}>
      <ChannelBadge
        code={stay.channelCode ?? null}
        name={stay.channelName}
        source={stay.source}
        soldVia={stay.soldVia}
        words={words}
      />
      <View style={styles.lines}>
        <Row top>
          <Text
            variant={isTitle ? "title" : "heading"}
            muted={!stay.guestName && !stay.ownBlock}
            numberOfLines={isTitle ? undefined : 1}
            style={styles.name}
          >
            {guestLabel(stay, words)}
          </Text>
          <Pill
            tone={STATUS_TONES[statusOf(stay)]}
            label={words.t(`status.${statusOf(stay)}`)}
          />
        </Row>
        <Text variant="caption" muted>
          {placeLabel(stay, words)}
        </Text>
        {Boolean(stay.releasedFrom) && (
          <Text variant="label" muted>
            {words.t("desk.release.from", {
              date: words.format.shortDay(stay.releasedFrom),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}
