import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  note: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
