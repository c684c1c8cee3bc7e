// Where each channel keeps its calendar link (`find`) and takes ours (`give`).
export default {
  usual: {
    find: [
      "On the channel's host site, open the room's calendar.",
      "Look for “Sync calendars”, “Export calendar” or “iCal”.",
      "Copy the link and paste it here.",
    ],
    give: [
      "Copy the room's link below.",
      "In that room's calendar on {{channel}}, look for “Import calendar” or “iCal”.",
      "Paste the link and save.",
    ],
  },
  airbnb: {
    find: [
      "In Airbnb's hosting view, open Calendar and pick the listing.",
      "Open Availability, then Connect calendars, then Connect to another website.",
      "Copy the Airbnb calendar link and paste it here.",
    ],
    give: [
      "Copy the room's link below.",
      "On Airbnb, open Calendar, Availability, Connect calendars, Connect to another website.",
      "Paste it as the other website's link, give it a name and add it.",
    ],
  },
  booking: {
    find: [
      "In the Extranet, open Rates & Availability, then Sync calendars.",
      "Export “Booked dates” only. With closed dates too, your own blocks would arrive as guests.",
      "Copy the room's link and paste it here.",
    ],
    give: [
      "Copy the room's link below.",
      "In the Extranet, open Rates & Availability, then Sync calendars.",
      "Add a calendar connection for that room and paste the link.",
    ],
  },
  agoda: {
    find: [
      "In Agoda's partner site (YCS), open the room's calendar.",
      "Open Calendar sync, then Export.",
      "Copy the link and paste it here.",
    ],
  },
  stayfolio: {
    find: [
      "In Stayfolio's host site, open 설정, 추가서비스, then AIRBNB 연동.",
      "Copy the room's calendar link and paste it here.",
    ],
  },
};
