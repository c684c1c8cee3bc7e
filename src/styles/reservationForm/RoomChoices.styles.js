import { StyleSheet } from "react-native";
import { space } from "../theme";

const HALF_GAP = 3;

export default StyleSheet.create({
  field: { gap: space.sm },
  options: { flexDirection: "row", flexWrap: "wrap", margin: -HALF_GAP },
  slot: { width: "100%", padding: HALF_GAP },
  halfSlot: { width: "50%" },
  more: { marginTop: -space.xs, marginBottom: -space.sm },
});
