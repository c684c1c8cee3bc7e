import { StyleSheet } from "react-native";
import { colors, space } from "../theme";

const part = (flexBasis, flexGrow = 1) => ({
  flexBasis,
  flexGrow,
  flexShrink: 1,
  minWidth: 0,
});

export default StyleSheet.create({
  head: { gap: 6 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-start",
    columnGap: space.md,
    rowGap: 6,
  },
  search: part(300),
  tiles: part(360),
  strip: part(410),
  edgeToEdge: { marginHorizontal: -space.sm },
  counts: part(374),
  chips: { ...part(320, 8), paddingVertical: 0 },
  fill: { flex: 1 },
  filters: { backgroundColor: colors.tray },
  hidden: { display: "none" },
});
