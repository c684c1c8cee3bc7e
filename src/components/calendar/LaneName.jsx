import { memo } from "react";
import { View } from "react-native";
import { laneLabel } from "../../lib/calendar/cellWords";
import styles from "../../styles/calendar/Lane.styles";
import { LANE_HEIGHT } from "../../styles/calendar/NightGrid.styles";
import Text from "../Text";

const TONES = {
  overbooked: "danger",
  clash: "danger",
  doubt: "warning",
  unassigned: "warning",
};

function LaneName({ row, index, t }) {
  const { kind, unit, isFirst, isLast } = row;
  const tone = TONES[kind];
  return (
    <View
      style={[
        styles.lane,
        styles.name,
        kind === "room" && styles.heading,
        tone && styles.warning,
        unit && styles.underHeading,
        unit && styles.namedLane,
        isLast && styles.lastLane,
        { top: index * LANE_HEIGHT },
      ]}
    >
      <Text
        variant={isFirst || tone ? "label" : unit ? "body" : "caption"}
        tone={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {laneLabel(row, { t })}
      </Text>
    </View>
  );
}

export default memo(LaneName);
