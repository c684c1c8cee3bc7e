import { StyleSheet } from "react-native";
import { space } from "./theme";

export default StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: space.xs,
    padding: space.sm,
  },
  date: { flex: 1, maxWidth: 300 },
  note: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
