const REST_MS = 120;

/**
 * The calendar hears of no swipe in a browser. This calls `listener` with the day in the middle
 * of `strip` once it comes to rest, and returns the way to stop.
 */
export function onStripSwipe(strip, listener) {
  let timer;
  function report() {
    const { left, width } = strip.getBoundingClientRect();
    const middle = left + width / 2;
    const day = [...strip.querySelectorAll("[data-date]")].find((each) => {
      const box = each.getBoundingClientRect();
      return Math.abs(box.left + box.width / 2 - middle) < width / 7;
    });
    if (day) listener(day.dataset.date);
  }
  function wait() {
    clearTimeout(timer);
    timer = setTimeout(report, REST_MS);
  }
  strip.addEventListener("scroll", wait, true);
  return () => {
    clearTimeout(timer);
    strip.removeEventListener("scroll", wait, true);
  };
}
