import { StyleSheet } from "react-native";
import { space } from "../theme";
import { ROW_INSET } from "./StayRow.styles";

export default StyleSheet.create({
  notes: {
    paddingHorizontal: ROW_INSET,
    paddingBottom: space.xs,
  },
});
