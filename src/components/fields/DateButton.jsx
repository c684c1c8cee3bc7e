import { useTranslation } from "react-i18next";
import { isDate } from "../../../rules/dates.js";
import { useFormat } from "../../lib/format";
import styles from "../../styles/fields/DateButton.styles";
import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

export default function DateButton({ label, value, error, ...props }) {
  const { t } = useTranslation();
  const format = useFormat();
  const shown = isDate(value) ? format.day(value) : t("picker.choose");
  return (
    <Touchable
      {...props}
      label={`${label}: ${shown}`}
      style={[styles.button, error && styles.wrong]}
    >
      <Icon name="calendar-blank-outline" size={18} />
      <Text muted={!value} style={styles.date}>
        {shown}
      </Text>
    </Touchable>
  );
}
