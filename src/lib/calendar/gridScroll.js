import { createContext, use } from "react";
import { useStore } from "zustand";

/** How far the grid is scrolled sideways: `scrollX`, an animated value, and `scrolled`, a store of the nights out of view. */
export const GridScroll = createContext(null);

/**
 * `scrollX`, but only for a bar that is at the grid's left edge or about to be. With 20 rooms in Chromium,
 * having every bar follow the scroll took 38 ms a frame, five times as long as none.
 */
export function useScrollAtEdge({ start, end }) {
  const { scrollX, scrolled } = use(GridScroll);
  return useStore(scrolled, (nights) =>
    start - 1 <= nights && nights <= end ? scrollX : null,
  );
}
