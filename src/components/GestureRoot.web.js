// In a browser the drawer needs no gestures, and their library would bring Reanimated along.
export { View as default } from "react-native";
