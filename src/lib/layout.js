import { startTransition, useEffect, useState } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PAGE_WIDTH, space, WIDE_FROM } from "../styles/theme";

const LONGEST_FRAME_MS = 500;

export const useIsWide = () => useWindowDimensions().width >= WIDE_FROM;

/** False for a component's first paint, which need not wait for the parts that are out of view. */
export function useIsPainted() {
  const [isPainted, setPainted] = useState(false);
  useEffect(() => {
    const finish = () => startTransition(() => setPainted(true));
    // A hidden tab has no frames.
    let timer = setTimeout(finish, LONGEST_FRAME_MS);
    const frame = requestAnimationFrame(() => {
      clearTimeout(timer);
      timer = setTimeout(finish);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, []);
  return isPainted;
}

/** Gives `(items) => items`, which for the first paint are only the `screenful` that can be in view. */
export function useScreenfulFirst(screenful) {
  const isPainted = useIsPainted();
  return (items) => (isPainted ? items : items.slice(0, screenful));
}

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
