import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  content: {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: 1400,
    padding: space.sm,
  },
  roomy: { paddingHorizontal: space.md },
  footer: { paddingTop: space.sm },
  note: { textAlign: "center", padding: space.md },
});
