import { unitKind } from "../../lib/rooms/words";
import styles from "../../styles/reservationForm/UnitCount.styles";
import NumberField from "../fields/NumberField";
import Row from "../Row";
import Text from "../Text";

/** How many rooms or beds the booking takes. Only a room with several asks. */
export default function UnitCount({ form, values, offer, editing, words }) {
  const { t } = words;
  const { room, left, units } = offer;
  if (!room || (room.units === 1 && values.units === 1)) return null;
  const kind = unitKind(room);
  const knowsLeft = offer.isComplete && left > 0;
  const isTooFew = Boolean(offer.fullOn);

  // The number of adults follows the number of beds, until a different party is typed.
  function followWithParty(count) {
    const isInStep = values.adults === values.units && !values.children;
    if (kind === "bed" && isInStep && count > 0) form.setValue("adults", count);
  }

  return (
    <>
      <Row equal gap="lg">
        <NumberField
          form={form}
          name="units"
          onChange={followWithParty}
          label={t(`rooms.${kind}.howMany`)}
          stepper={{ min: 1, max: room.units }}
        />
        <Text
          tone={isTooFew ? "danger" : undefined}
          muted={!isTooFew}
          style={styles.left}
        >
          {knowsLeft &&
            t(`rooms.${kind}.${isTooFew ? "onlyLeft" : "left"}`, {
              count: left,
            })}
        </Text>
      </Row>
      {values.source === "channel" && !editing && units > 1 && (
        <Text variant="caption">{t("rooms.form.oneStayEach")}</Text>
      )}
    </>
  );
}
