import { agencies } from "./agencies.js";
import { airbnb } from "./airbnb.js";
import { naver } from "./naver.js";
import { smallKorean } from "./smallKorean.js";
import { stayfolio } from "./stayfolio.js";
import { yanolja } from "./yanolja.js";
import { yeogi } from "./yeogi.js";

/** The first whose marks fit reads a message, so those with the loosest marks come last. */
export const LAYOUTS = [
  naver,
  ...yanolja,
  ...stayfolio,
  ...smallKorean,
  ...agencies,
  ...yeogi,
  airbnb,
];
