import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  // A 44 px button beside an 18 px line, its label flush with the fields.
  ask: { marginVertical: -space.md, marginRight: -space.lg },
});
