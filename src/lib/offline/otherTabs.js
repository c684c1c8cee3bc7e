/** A phone runs one copy of the app; see the web twin. */
export const onOtherTabWrite = () => () => {};
