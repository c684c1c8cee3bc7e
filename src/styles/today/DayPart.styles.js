import { StyleSheet } from "react-native";
import { colors, space, TOUCH } from "../theme";

const ruled = { borderTopWidth: 1, borderTopColor: colors.border };

export default StyleSheet.create({
  guest: { ...ruled, paddingVertical: space.xs },
  words: { flex: 1, justifyContent: "center", minHeight: TOUCH },
  job: { ...ruled, paddingVertical: space.sm },
  place: { flex: 1 },
  offers: { gap: space.xs },
});
