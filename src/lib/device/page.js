import { reloadAppAsync } from "expo";

export const reloadApp = () => reloadAppAsync();

// The rest concerns only a browser's page.
export function warnBeforeUnload() {}

export function setPageLanguage() {}
