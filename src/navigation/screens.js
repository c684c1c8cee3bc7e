import { lazy } from "react";
import Alerts from "../screens/Alerts";
import Calendar from "../screens/Calendar";
import Inbox from "../screens/Inbox";
import Paste from "../screens/Paste";
import ReservationDetail from "../screens/ReservationDetail";
import ReservationForm from "../screens/ReservationForm";
import Reservations from "../screens/Reservations";
import Settings from "../screens/Settings";
import Today from "../screens/Today";
import { loadOwnerScreens } from "./loadOwnerScreens";

// The owner's screens, with their charts, are fetched after the list is on screen.
const forOwner = (name) => ({
  ownerOnly: true,
  component: lazy(async () => ({
    default: (await loadOwnerScreens())[name],
  })),
});

/** Every screen of the signed-in app. Those with an icon are in the menu, in this order. */
export const SCREENS = {
  Reservations: {
    icon: "format-list-bulleted",
    component: Reservations,
  },
  NewReservation: { component: ReservationForm },
  ReservationDetail: { component: ReservationDetail },
  EditReservation: {
    component: ReservationForm,
  },
  Today: { icon: "clipboard-check-outline", component: Today },
  Calendar: { icon: "calendar-month", component: Calendar },
  Inbox: { icon: "inbox", component: Inbox },
  Paste: { icon: "content-paste", component: Paste },
  Alerts: { icon: "bell", component: Alerts },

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
    ...forOwner("Statistics"),
  },
  Assistant: { icon: "creation", ...forOwner("Assistant") },

  Staff: {
    icon: "account-multiple",
    startsGroup: true,
    ...forOwner("Staff"),
  },
  Settings: { icon: "cog", component: Settings },
};
