import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export const BESIDE_FROM = 1180;

export default StyleSheet.create({
  pane: {
    width: 380,
    borderLeftWidth: 1,
    borderLeftColor: colors.line,
    backgroundColor: colors.card,
  },
  header: { padding: space.sm, paddingLeft: space.lg },
  body: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
