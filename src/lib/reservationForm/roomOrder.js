// The order in which the form offers the `choices` of `useOffer`.
import { sortBy } from "es-toolkit";
import { unitKind } from "../rooms/words";

const VACANCIES = ["free", "doubt", "full"];

export const vacancyOf = ({ fullOn, doubtOn }) =>
  fullOn ? "full" : doubtOn ? "doubt" : "free";

/** A dormitory fits as many as it has beds left. */
export const fitsParty = ({ room, units, left }, party) =>
  party <=
  (unitKind(room) === "bed" ? (left ?? room.units) : room.maxGuests * units);

/** Free ones first, and among them those that fit; otherwise in the owner's order. */
export const inOfferOrder = (choices, party) =>
  sortBy(choices, [
    (choice) => VACANCIES.indexOf(vacancyOf(choice)),
    (choice) => Number(!fitsParty(choice, party)),
  ]);
