import { StyleSheet } from "react-native";
import { colors, SIDEBAR_WIDTH, WIDE_FROM } from "./theme";

export const DETAIL_BESIDE_FROM = 1100;
const PANE_WIDTH = 420;
const PAIRED_FROM = 720;
const LEDGER_FROM = 1140;

/** How the rows are laid out, by the width that the sidebar and an open pane leave. Large text needs more. */
export function rowLayout({ width, fontScale }, isPaneOpen) {
  const beside =
    (width >= WIDE_FROM ? SIDEBAR_WIDTH : 0) + (isPaneOpen ? PANE_WIDTH : 0);
  if (width - beside < PAIRED_FROM || fontScale > 1.15) return "stacked";
  return width - beside < LEDGER_FROM ? "paired" : "ledger";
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
