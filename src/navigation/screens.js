import { lazy } from "react";
import { loadOwnerScreens, loadStatistics } from "./loadOwnerScreens";

// Screens run when first opened. The desk's are in the main bundle, since plain HTTP has no
// service worker to store them for offline use. The owner's are fetched on opening.
const ownersScreen = (load) => ({ ownerOnly: true, component: lazy(load) });
const forOwner = (name) =>
  ownersScreen(async () => ({ default: (await loadOwnerScreens())[name] }));

/** Every screen of the signed-in app. Those with an icon are in the menu, in this order. */
export const SCREENS = {
  Reservations: {
    icon: "format-list-bulleted",
    getComponent: () => require("../screens/Reservations").default,
  },
  NewReservation: {
    getComponent: () => require("../screens/ReservationForm").default,
  },
  ReservationDetail: {
    getComponent: () => require("../screens/ReservationDetail").default,
  },
  EditReservation: {
    getComponent: () => require("../screens/ReservationForm").default,
  },
  Today: {
    icon: "clipboard-check-outline",
    getComponent: () => require("../screens/Today").default,
  },
  Calendar: {
    icon: "calendar-month",
    getComponent: () => require("../screens/Calendar").default,
  },
  Inbox: {
    icon: "inbox",
    getComponent: () => require("../screens/Inbox").default,
  },
  Paste: {
    icon: "content-paste",
    getComponent: () => require("../screens/Paste").default,
  },
  Alerts: {
    icon: "bell",
    getComponent: () => require("../screens/Alerts").default,
  },

  Rooms: {
    icon: "bed",
    startsGroup: true,
    ...forOwner("Rooms"),
  },
  Channels: { icon: "link-variant", ...forOwner("Channels") },
  ConnectChannel: { ...forOwner("ConnectChannel") },
  MessagesSetup: { ...forOwner("MessagesSetup") },
  Channel: { ...forOwner("Channel") },
  Import: { icon: "file-upload", ...forOwner("Import") },

  Settlement: {
    icon: "cash-multiple",
    startsGroup: true,
    ...forOwner("Settlement"),
  },
  Discounts: { icon: "sale", ...forOwner("Discounts") },
  NewDiscount: { ...forOwner("DiscountForm") },
  EditDiscount: { ...forOwner("DiscountForm") },
  Statistics: {
    icon: "chart-bar",
    ...ownersScreen(loadStatistics),
  },
  Assistant: { icon: "creation", ...forOwner("Assistant") },

  Staff: {
    icon: "account-multiple",
    startsGroup: true,
    ...forOwner("Staff"),
  },
  Settings: {
    icon: "cog",
    getComponent: () => require("../screens/Settings").default,
  },
};
