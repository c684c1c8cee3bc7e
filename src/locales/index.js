// A phone has one bundle, so only running the other language is spared.
export const LOAD_WORDS = {
  en: async () => require("./en"),
  ko: async () => require("./ko"),
};
