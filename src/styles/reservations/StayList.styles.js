import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  content: { gap: space.sm, paddingTop: space.md },
  header: { gap: space.sm },
  heading: { paddingTop: space.sm, paddingHorizontal: space.xs },
  note: { textAlign: "center", padding: space.md },
});
