import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  weekday: { flex: 1, paddingVertical: space.sm, textAlign: "center" },
});
