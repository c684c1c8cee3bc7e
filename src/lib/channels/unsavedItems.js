import { createContext } from "react";

/** The Set of Inbox items with a half-filled form, which a change of filter would lose. */
export const UnsavedItems = createContext(null);
