import { Platform, StyleSheet } from "react-native";
import { colors, SIDEBAR_WIDTH } from "./theme";

export const DETAIL_BESIDE_FROM = 1100;
const PANE_WIDTH = 420;
const PAIRED_FROM = 720;
const LEDGER_FROM = 1140;

/** How the rows are laid out, by the width that the sidebar and an open pane leave. A ledger's low rows are for a mouse. */
export function rowLayout(windowWidth, isPaneOpen) {
  const width = windowWidth - SIDEBAR_WIDTH - (isPaneOpen ? PANE_WIDTH : 0);
  if (Platform.OS !== "web" || width < PAIRED_FROM) return "stacked";
  return width < LEDGER_FROM ? "paired" : "ledger";
}

export default StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  list: { flex: 1 },
  pane: {
    width: PANE_WIDTH,
    borderLeftColor: colors.border,
    borderLeftWidth: 1,
  },
});
