/**
 * Lets a mouse drag the bars in `grid` that have `data-bar`, by the browser's own drag and drop, which brings
 * Escape and scrolling at the edges. Returns the way to stop. `y` is counted from the top of `grid`.
 * `start(bar, y)` begins a drag, `over(y)` says whether the bar may be dropped there (null is outside),
 * `drop(y)` comes if it is, and `end()` always.
 */
export function onBarDrag(grid, { start, over, drop, end }) {
  const listening = new AbortController();
  const on = (type, listener) =>
    grid.addEventListener(type, listener, { signal: listening.signal });
  const barOf = ({ target }) => target.closest?.("[data-bar]");
  const topOf = (view) => view.getBoundingClientRect().top;
  const yOf = ({ clientY }) => clientY - topOf(grid);

  // A long touch would start a drag too, in the middle of scrolling.
  on("pointerdown", (event) => {
    const bar = barOf(event);
    if (bar) bar.draggable = event.pointerType === "mouse";
  });
  on("dragstart", (event) => {
    const bar = barOf(event);
    if (!bar) return;
    event.dataTransfer.effectAllowed = "move";
    // Safari starts no drag without data.
    event.dataTransfer.setData("application/x-stay", bar.dataset.bar);
    // On the bar itself, since another device's edit may take it out of the grid.
    bar.addEventListener("dragend", end, { once: true });
    start(bar.dataset.bar, topOf(bar) - topOf(grid));
  });
  for (const type of ["dragenter", "dragover"]) {
    on(type, (event) => over(yOf(event)) && event.preventDefault());
  }
  on("dragleave", (event) => grid.contains(event.relatedTarget) || over(null));
  on("drop", (event) => {
    event.preventDefault();
    drop(yOf(event));
    end();
  });
  return () => listening.abort();
}
