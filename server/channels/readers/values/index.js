// Readers of single values, shared by the message and file readers.
export { readAmount, readCurrency } from "./amounts.js";
export { withoutBlanks } from "./blanks.js";
export { removeCardNumbers } from "./cards.js";
export {
  countDates,
  fittingOrders,
  hasDate,
  LEAP_YEAR,
  readDate,
  readNights,
  readStart,
  readStay,
} from "./dates.js";
export { readCount, readGuests } from "./guests.js";
export { findPhone, readPhone } from "./phones.js";
export { readPaid, readStatus, STATUS_FIELDS } from "./statuses.js";
