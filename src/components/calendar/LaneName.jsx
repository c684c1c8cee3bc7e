import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import styles from "../../styles/calendar/Lane.styles";
import { LANE_HEIGHT } from "../../styles/calendar/NightGrid.styles";
import Text from "../Text";

const TONES = { overbooked: "danger", doubt: "warning" };

function LaneName({ row: { room, unit, kind, isLast }, index }) {
  const { t } = useTranslation();
  const tone = TONES[kind];
  return (
    <View
      style={[
        styles.lane,
        styles.name,
        isLast && styles.lastLane,
        { top: index * LANE_HEIGHT },
      ]}
    >
      <Text
        variant={unit === 0 || tone ? "label" : "caption"}
        tone={tone}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {kind === "unit" ? room.name : t(`desk.calendar.lane.${kind}`)}
      </Text>
    </View>
  );
}

export default memo(LaneName);
