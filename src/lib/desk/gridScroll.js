import { createContext, use } from "react";

/** `{ scrollX, nightsScrolled }`: how far the grid is scrolled sideways, as an animated value and in whole nights. */
export const GridScroll = createContext(null);

/**
 * `scrollX`, but only for a bar that is at the grid's left edge or about to be. With 20 rooms in Chromium,
 * having every bar follow the scroll took 38 ms a frame, five times as long as none.
 */
export function useScrollAtEdge({ start, end }) {
  const { scrollX, nightsScrolled } = use(GridScroll);
  return start - 1 <= nightsScrolled && nightsScrolled <= end ? scrollX : null;
}
