import { StyleSheet } from "react-native";
import { space } from "../theme";
import { ROW_INSET } from "./StayRow.styles";

const column = (width) => ({ width, flexShrink: 0 });
const figure = { textAlign: "right", fontVariant: ["tabular-nums"] };

export default StyleSheet.create({
  line: {
    minHeight: 38,
    paddingVertical: 2,
    paddingLeft: ROW_INSET,
    paddingRight: 6,
  },
  text: { lineHeight: 17 },
  figure,
  who: {
    flex: 1,
    minWidth: 0,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
  },
  whoPaired: { flex: 1 },
  guest: { flex: 1 },
  room: { flex: 1 },
  dates: column(164),
  size: column(130),
  channel: column(98),
  amount: { ...column(88), ...figure },
  balance: { ...column(88), ...figure },
  money: column(124),
  status: { ...column(100), alignItems: "center" },
  actions: {
    ...column(120),
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
});
