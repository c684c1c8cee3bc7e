import { useRef } from "react";
import { View } from "react-native";
import { DESK_METHODS } from "../../lib/money/payments";
import styles from "../../styles/money/PayButtons.styles";
import Button from "../Button";
import Row from "../Row";
import Text from "../Text";

/** A button for each way to pay, under `label`. `onPay(paymentMethod, tapY)` is told where the tap was. */
export default function PayButtons({
  label,
  disabled,
  onPay,
  words,
  children,
}) {
  const tapY = useRef(undefined);
  return (
    <View role="group" aria-label={label} style={styles.group}>
      <Text variant="label">{label}</Text>
      <Row wrap>
        {DESK_METHODS.map((method) => (
          <Button
            key={method}
            label={words.t(`desk.payment.${method}`)}
            disabled={disabled}
            onPressIn={({ nativeEvent }) => (tapY.current = nativeEvent.pageY)}
            onPress={() => onPay(method, tapY.current)}
            style={styles.button}
          />
        ))}
      </Row>
      {children}
    </View>
  );
}
