/** On a phone a finger on the calendar scrolls it; see the web twin. */
export const onBarDrag = () => () => {};
