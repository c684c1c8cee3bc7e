import { agoda } from "./agoda.js";
import { airbnb } from "./airbnb.js";
import { booking } from "./booking.js";
import { expedia } from "./expedia.js";
import { hostelworld } from "./hostelworld.js";
import { naver } from "./naver.js";
import { smallKorean } from "./smallKorean.js";
import { stayfolio } from "./stayfolio.js";
import { traveloka } from "./traveloka.js";
import { trip } from "./trip.js";
import { yanolja } from "./yanolja.js";
import { yeogi } from "./yeogi.js";

/** The first whose marks fit reads a message, so those with the loosest marks come last. */
export const LAYOUTS = [
  naver,
  ...yanolja,
  ...stayfolio,
  ...smallKorean,
  ...booking,
  traveloka,
  agoda,
  expedia,
  trip,
  hostelworld,
  ...yeogi,
  ...airbnb,
];
