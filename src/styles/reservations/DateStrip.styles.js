import { StyleSheet } from "react-native";
import { TOUCH } from "../theme";
import { DAY_HEIGHT } from "./StripDay.styles";

export default StyleSheet.create({
  strip: { flexDirection: "row", alignItems: "center" },
  // On a phone the arrows give way before the days do.
  arrow: { flexShrink: 100, minWidth: 24 },
  weeks: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 7 * TOUCH,
    height: DAY_HEIGHT,
    overflow: "hidden",
  },
  week: { flexDirection: "row", justifyContent: "space-around" },
});
