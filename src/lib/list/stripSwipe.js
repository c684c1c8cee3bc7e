/** On a phone the calendar reports a swipe itself; see the web twin. */
export const onStripSwipe = () => () => {};
