import { StyleSheet } from "react-native";
import { radius, space } from "../theme";

export default StyleSheet.create({
  card: { flexDirection: "row", paddingRight: space.sm },
  disc: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  words: { flex: 1, gap: 2 },
  chevron: { alignSelf: "center" },
});
