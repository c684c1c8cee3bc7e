import { useTranslation } from "react-i18next";
import { addDays } from "../../../rules/dates.js";
import { LIMITS } from "../../../rules/limits.js";
import { spanAround } from "../../../rules/statistics.js";
import { useFormat } from "../../lib/format";
import styles from "../../styles/sales/PeriodStepper.styles";
import IconButton from "../IconButton";
import Row from "../Row";
import Text from "../Text";

/** The month or year around `date`, with the one before and after a tap away. */
export default function PeriodStepper({ unit, date, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { from, to } = spanAround(unit, date);
  const previous = spanAround(unit, addDays(from, -1)).from;
  return (
    <Row style={styles.stepper}>
      <IconButton
        icon="chevron-left"
        label={t(`sales.previous.${unit}`)}
        disabled={previous < LIMITS.firstDate}
        onPress={() => onChange(previous)}
      />
      <Text variant="title" aria-live="polite" style={styles.label}>
        {unit === "month"
          ? format.month(from)
          : t("sales.year", { year: from.slice(0, 4) })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t(`sales.next.${unit}`)}
        disabled={to > LIMITS.lastDate}
        onPress={() => onChange(to)}
      />
    </Row>
  );
}
