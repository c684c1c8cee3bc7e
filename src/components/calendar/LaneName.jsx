import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import styles from "../../styles/calendar/Lane.styles";
import { LANE_HEIGHT } from "../../styles/calendar/NightGrid.styles";
import Text from "../Text";

function LaneName({ row: { room, unit, isExtra, isLast }, index }) {
  const { t } = useTranslation();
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
        variant={unit === 0 || isExtra ? "label" : "caption"}
        muted={unit > 0 && !isExtra}
        tone={isExtra ? "danger" : undefined}
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
      >
        {isExtra ? t("desk.flag.overbooked") : room.name}
      </Text>
    </View>
  );
}

export default memo(LaneName);
