import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH, space, WIDE_FROM } from "../styles/theme";

const FAB_CLEARANCE = 80;

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** The content style of a scrolling column that stays clear of the home bar and floating button. */
export function useListStyle({ width = PAGE_WIDTH, hasFab = false } = {}) {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: width,
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.lg + bottom + (hasFab ? FAB_CLEARANCE : 0),
  };
}
