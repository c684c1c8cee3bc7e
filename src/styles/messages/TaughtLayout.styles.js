import { StyleSheet } from "react-native";
import { colors, space, tones } from "../theme";
import sectionStyles from "../channels/Section.styles";

const chip = { borderRadius: 4, lineHeight: 24 };

export default StyleSheet.create({
  layout: { ...sectionStyles.section, gap: space.sm },
  words: { lineHeight: 24 },
  value: { ...chip, color: colors.white, backgroundColor: tones.info.solid },
  unused: { ...chip, color: colors.muted, backgroundColor: colors.tray },
  when: { flex: 1 },
});
