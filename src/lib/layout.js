import { useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH, space, WIDE_FROM } from "../styles/theme";

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** False for a component's first paint, which need not wait for the parts that are out of view. */
export const useIsPainted = () => useDeferredValue(true, false);

/** The content style of a scrolling column that stays clear of the home bar. */
export function useListStyle({ width = PAGE_WIDTH } = {}) {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    alignSelf: "center",
    width: "100%",
    maxWidth: width,
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.lg + bottom,
  };
}
