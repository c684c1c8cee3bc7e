import { StyleSheet } from "react-native";
import { space, TOUCH } from "../theme";

export default StyleSheet.create({
  text: { paddingLeft: TOUCH, paddingRight: TOUCH },
  side: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  start: { left: space.md, pointerEvents: "none" },
  end: { right: 0 },
});
