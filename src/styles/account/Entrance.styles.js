import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

export default StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flexGrow: 1,
    alignSelf: "center",
    justifyContent: "center",
    width: "100%",
    maxWidth: 440,
    gap: space.xl,
    padding: space.lg,
  },
  brand: { alignItems: "center", gap: space.xs },
  name: { color: colors.white },
  tagline: { color: colors.onDark, textAlign: "center" },
  card: { gap: space.lg, padding: space.xl },
  language: { alignSelf: "center" },
});
