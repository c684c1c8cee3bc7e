import { useState } from "react";
import { View } from "react-native";
import { BarChart } from "react-native-gifted-charts";
import { axisFor } from "../../lib/sales/axis";
import styles from "../../styles/sales/BarCard.styles";
import { colors, space } from "../../styles/theme";
import Card from "../Card";

const HEIGHT = 150;
const AXIS_WIDTH = 48;
const LABEL_WIDTH = 40;
const DIGIT_WIDTH = 10;
const WIDEST_BAR = 44;

/** `bars` are `{ label, value }`. The scale reaches `least` at least, and `axisText` words its steps. */
export default function BarCard({ title, bars, least, axisText }) {
  const [width, setWidth] = useState(0);
  const plotWidth = width - AXIS_WIDTH;
  const slot = (plotWidth - space.xs) / bars.length;
  const barWidth = Math.min(slot * 0.65, WIDEST_BAR);
  const labelEvery = Math.ceil((bars.at(-1).label.length * DIGIT_WIDTH) / slot);
  const steps = axisFor(Math.max(least, ...bars.map((bar) => bar.value)));
  const labelShift = (slot - LABEL_WIDTH) / 2;

  return (
    <Card title={title}>
      <View
        accessible
        role="img"
        aria-label={title}
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {plotWidth > 0 && (
          <BarChart
            data={bars.map(({ value, label }, at) => ({
              value,
              label: at % labelEvery === 0 ? label : "",
            }))}
            width={plotWidth}
            height={HEIGHT}
            barWidth={barWidth}
            spacing={slot - barWidth}
            // The chart applies this twice.
            initialSpacing={(slot - barWidth) / 4}
            endSpacing={0}
            maxValue={steps.at(-1)}
            noOfSections={steps.length - 1}
            yAxisLabelTexts={steps.map(axisText)}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisThickness={0}
            yAxisTextStyle={styles.axis}
            xAxisLabelTextStyle={[
              styles.axis,
              {
                width: LABEL_WIDTH,
                minWidth: LABEL_WIDTH,
                marginLeft: labelShift,
              },
            ]}
            xAxisColor={colors.line}
            rulesColor={colors.border}
            rulesType="solid"
            frontColor={colors.accent}
            barBorderTopLeftRadius={3}
            barBorderTopRightRadius={3}
            disableScroll
            disablePress
          />
        )}
      </View>
    </Card>
  );
}
