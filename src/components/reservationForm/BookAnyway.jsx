import { channelLabel } from "../../lib/stay/doubtWords";
import styles from "../../styles/reservationForm/BookAnyway.styles";
import { DOUBT_ICON } from "../../styles/toneIcons";
import Banner from "../Banner";
import Button from "../Button";
import Row from "../Row";
import Text from "../Text";

/** A button of its own: a doubt that arrives just as Save is pressed must not be booked over. */
export default function BookAnyway({ form, offer, isRefused, words }) {
  const { t, format } = words;
  const { doubtOn, doubts } = offer;
  const doubt = doubts.find(({ from, to }) => from <= doubtOn && doubtOn < to);
  const tone = isRefused ? "danger" : "warning";
  return (
    <Banner tone={tone} icon={DOUBT_ICON} style={styles.banner}>
      <Row wrap>
        <Text variant="label" tone={tone} style={styles.words}>
          {t(isRefused ? "desk.doubt.refused" : "desk.doubt.mayBeSold", {
            channel: channelLabel(doubt, words),
            date: format.day(doubtOn),
          })}
        </Text>
        <Button
          kind="secondary"
          label={t("desk.doubt.bookAnyway")}
          onPress={() => form.submitWith({ despiteDoubt: true })}
        />
      </Row>
    </Banner>
  );
}
