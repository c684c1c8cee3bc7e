import { StyleSheet } from "react-native";
import { radius, space, TOUCH } from "../theme";

export default StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: space.xs,
    paddingRight: space.sm,
  },
  // A fixed width, so that the arrow after it stays put from month to month.
  month: {
    flexBasis: 164,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH,
    borderRadius: radius.md,
  },
  monthName: { flexShrink: 1, textAlign: "center" },
  views: { flexDirection: "row", gap: space.xs, marginLeft: "auto" },
});
