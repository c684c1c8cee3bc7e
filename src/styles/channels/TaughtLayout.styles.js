import { StyleSheet } from "react-native";
import { colors, radius, space, tones } from "../theme";
import sectionStyles from "./Section.styles";

const chip = { borderRadius: radius.sm, lineHeight: 24 };

export default StyleSheet.create({
  layout: { ...sectionStyles.section, gap: space.sm },
  words: { lineHeight: 24 },
  value: { ...chip, color: colors.white, backgroundColor: tones.info.solid },
  unused: { ...chip, color: colors.muted, backgroundColor: colors.tray },
  when: { flex: 1 },
});
