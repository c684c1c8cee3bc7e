import { StyleSheet } from "react-native";
import { space, TOUCH } from "../theme";

export default StyleSheet.create({
  input: { height: TOUCH },
  // The input sets its own padding inline, which a style sheet cannot override.
  text: { marginLeft: space.xl, width: "auto" },
  besideClear: { marginRight: space.xxl },
  side: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  start: { left: space.md, pointerEvents: "none" },
  end: { right: 0 },
});
