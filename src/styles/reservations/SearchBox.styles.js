import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  // The input sets its own padding inline, which a style sheet cannot override.
  text: { marginLeft: space.xl, marginRight: space.xxl, width: "auto" },
  side: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  start: { left: space.md, pointerEvents: "none" },
  end: { right: 0 },
});
