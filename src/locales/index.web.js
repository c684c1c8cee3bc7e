export const LOAD_WORDS = {
  en: () => import("./en"),
  ko: () => import("./ko"),
};
