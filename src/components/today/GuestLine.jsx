import { useNavigation } from "@react-navigation/native";
import { balanceOf } from "../../../rules/balance.js";
import { partyAndNights, placeText } from "../../lib/today/cleanersText";
import { useJustMoved } from "../../lib/stay/justMoved";
import { guestLabel, STATUS_TONES } from "../../lib/stay/stayWords";
import styles from "../../styles/today/DayPart.styles";
import Pill from "../Pill";
import FlagPills from "../stay/FlagPills";
import StatusButton from "../stay/StatusButton";
import Row from "../Row";
import Text from "../Text";
import Touchable from "../Touchable";

const STATUS_BEFORE = { checked_in: "confirmed", checked_out: "checked_in" };

/** A guest in the room of `leg`. `due` is the status that the day should bring, if any. */
export default function GuestLine({ leg, due, words }) {
  const { t, format } = words;
  const navigation = useNavigation();
  const { stay } = leg;
  const isJustMoved = Boolean(useJustMoved(stay.id));
  const balance = balanceOf(stay);
  const wholeStay = { stay, from: stay.checkIn, to: stay.checkOut };
  return (
    <Row testID="guest" style={styles.guest}>
      <Touchable
        style={styles.words}
        onPress={() =>
          navigation.navigate("ReservationDetail", { id: stay.id })
        }
      >
        <Text variant="heading">{placeText(leg, words)}</Text>
        <Text variant="caption">
          {`${guestLabel(stay, words)} · ${partyAndNights(wholeStay, words)}`}
        </Text>
        {balance > 0 && (
          <Text variant="label" tone="warning">
            {t("desk.row.owes", { amount: format.money(balance) })}
          </Text>
        )}
        {leg.isOccupied && due && stay.status === "confirmed" && (
          <Text variant="caption" tone="info">
            {t("today.occupied")}
          </Text>
        )}
        <FlagPills stay={stay} />
      </Touchable>
      {stay.status === due && !isJustMoved ? (
        <Pill tone={STATUS_TONES[due]} label={t(`status.${due}`)} />
      ) : (
        <StatusButton
          stay={stay}
          status={STATUS_BEFORE[due] === stay.status ? due : null}
          words={words}
          namesGuest
        />
      )}
    </Row>
  );
}
