import { StyleSheet } from "react-native";
import { SMALL_BUTTON_WIDTH } from "../Button.styles";
import { space } from "../theme";
import { ROW_INSET } from "./StayRow.styles";

export default StyleSheet.create({
  lines: {
    flexDirection: "row",
    paddingLeft: ROW_INSET,
    paddingRight: 6,
    paddingVertical: space.xs,
  },
  facts: { flex: 1, justifyContent: "center" },
  who: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    paddingRight: space.xs,
  },
  guest: { maxWidth: "100%" },
  text: { lineHeight: 17 },
  side: {
    minWidth: SMALL_BUTTON_WIDTH,
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: 2,
  },
});
