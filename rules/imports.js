/** How year, month and day are ordered in a date such as 07/02/27. */
export const DATE_ORDERS = ["ymd", "mdy", "dmy"];
