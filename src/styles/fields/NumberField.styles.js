import { StyleSheet } from "react-native";
import { colors } from "../theme";

export default StyleSheet.create({
  step: { height: 48, backgroundColor: colors.tray },
});
