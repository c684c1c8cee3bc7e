import { weekdayTone } from "../../lib/calendar/dayMarks";
import { useFormat } from "../../lib/format";
import styles from "../../styles/calendar/WeekdayRow.styles";
import { tonesOnDark } from "../../styles/theme";
import Row from "../Row";
import Text from "../Text";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

export default function WeekdayRow({ onDark }) {
  const format = useFormat();
  return (
    <Row gap={0} aria-hidden>
      {WEEKDAYS.map((weekday) => {
        const tone = weekdayTone(weekday) ?? "neutral";
        return (
          <Text
            key={weekday}
            variant="label"
            tone={tone}
            maxFontSizeMultiplier={1.3}
            style={[styles.weekday, onDark && { color: tonesOnDark[tone] }]}
          >
            {format.weekday(weekday)}
          </Text>
        );
      })}
    </Row>
  );
}
