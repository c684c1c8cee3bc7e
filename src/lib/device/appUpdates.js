/** A phone gets new versions from its app store. */
export function keepAppCurrent() {}
export const storeApp = () => {};
