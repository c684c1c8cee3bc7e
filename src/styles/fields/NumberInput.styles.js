import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  box: { flex: 1, minWidth: 0 },
  centred: { textAlign: "center" },
  narrow: { paddingLeft: 0, paddingRight: 0 },
  besideSuffix: { paddingRight: 48 },
  suffix: {
    position: "absolute",
    top: 0,
    bottom: 0,
    right: space.md,
    justifyContent: "center",
    pointerEvents: "none",
  },
});
