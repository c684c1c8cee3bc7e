import { StyleSheet } from "react-native";
import { colors, radius, space } from "../theme";
import { LANE_HEIGHT } from "./NightGrid.styles";

const WORDS_HEIGHT = 26;
const floating = { position: "absolute", pointerEvents: "none" };

export default StyleSheet.create({
  outline: {
    ...floating,
    height: LANE_HEIGHT,
    borderWidth: 3,
    borderRadius: radius.md,
  },
  words: {
    ...floating,
    height: WORDS_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.white,
    borderRadius: radius.sm,
  },
  above: { marginTop: -WORDS_HEIGHT },
  below: { marginTop: LANE_HEIGHT },
  text: { color: colors.white },
});
