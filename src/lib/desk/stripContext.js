import { createContext } from "react";

/** What the date strip's days need; the calendar library passes them nothing but a date. */
export const StripContext = createContext(null);
