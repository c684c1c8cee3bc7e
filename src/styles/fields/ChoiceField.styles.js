import { StyleSheet } from "react-native";
import { space } from "../theme";

export default StyleSheet.create({
  choices: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: 6,
    marginVertical: -space.xs,
  },
  // A week of 44 px chips just fits a phone.
  tight: { columnGap: 2 },
});
