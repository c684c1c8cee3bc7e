import { StyleSheet } from "react-native";
import dateButton from "./DateButton.styles";

export default StyleSheet.create({
  button: dateButton.button,
  wrong: dateButton.wrong,
  name: { flex: 1, fontSize: 15, paddingLeft: 6 },
});
