import { StyleSheet } from "react-native";
import { radius, space } from "./theme";

export default StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
  },
  words: { flex: 1, gap: space.xs },
  action: { alignSelf: "flex-start", marginTop: space.xs },
});
