import { lazy } from "react";
import Alerts from "../screens/Alerts";
import Calendar from "../screens/Calendar";
import Inbox from "../screens/Inbox";
import Paste from "../screens/Paste";
import ReservationDetail from "../screens/ReservationDetail";
import ReservationForm from "../screens/ReservationForm";
import Reservations from "../screens/Reservations";
import Settings from "../screens/Settings";

// The owner's screens, with their charts, are fetched after the list is on screen.
const forOwner = (name) => ({
  ownerOnly: true,
  component: lazy(async () => ({
    default: (await import("./ownerScreens"))[name],
  })),
});

/** Every screen of the signed-in app. Those with an icon are in the menu, in this order. */
export const SCREENS = {
  Reservations: {
    path: "reservations",
    icon: "format-list-bulleted",
    component: Reservations,
  },
  NewReservation: { path: "reservations/new", component: ReservationForm },
  ReservationDetail: { path: "reservations/:id", component: ReservationDetail },
  EditReservation: {
    path: "reservations/:id/edit",
    component: ReservationForm,
  },
  Calendar: { path: "calendar", icon: "calendar-month", component: Calendar },
  Inbox: { path: "inbox", icon: "inbox", component: Inbox },
  Paste: { path: "paste", icon: "content-paste", component: Paste },
  Alerts: { path: "alerts", icon: "bell", component: Alerts },

  Rooms: {
    path: "rooms",
    icon: "bed",
    startsGroup: true,
    ...forOwner("Rooms"),
  },
  Channels: { path: "channels", icon: "link-variant", ...forOwner("Channels") },
  ConnectChannel: { path: "channels/connect", ...forOwner("ConnectChannel") },
  MessagesSetup: { path: "channels/messages", ...forOwner("MessagesSetup") },
  Channel: { path: "channels/:id", ...forOwner("Channel") },
  Import: { path: "import", icon: "file-upload", ...forOwner("Import") },

  Settlement: {
    path: "settlement",
    icon: "cash-multiple",
    startsGroup: true,
    ...forOwner("Settlement"),
  },
  Discounts: { path: "discounts", icon: "sale", ...forOwner("Discounts") },
  NewDiscount: { path: "discounts/new", ...forOwner("DiscountForm") },
  EditDiscount: { path: "discounts/:id", ...forOwner("DiscountForm") },
  Statistics: {
    path: "statistics",
    icon: "chart-bar",
    ...forOwner("Statistics"),
  },
  Assistant: { path: "assistant", icon: "creation", ...forOwner("Assistant") },

  Staff: {
    path: "staff",
    icon: "account-multiple",
    startsGroup: true,
    ...forOwner("Staff"),
  },
  Settings: { path: "settings", icon: "cog", component: Settings },
};
