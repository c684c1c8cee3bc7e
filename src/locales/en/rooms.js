export default {
  emptyTitle: "No rooms yet",
  empty:
    "Add each room that you sell. Identical rooms can be one entry with several units.",
  add: "Add room",
  edit: "Edit room",
  name: "Room name",
  nameHint:
    "Name it as your channels do, and their bookings find it by themselves.",
  basePrice: "Base price per night",
  units: "Units",
  unitsHint: "Units is how many of this room you can sell for one night.",
  maxGuests: "Max guests",
  perNight: " / night",
  unitCount_one: "{{count}} unit",
  unitCount_other: "{{count}} units",
  guestCount_one: "{{count}} guest",
  guestCount_other: "up to {{count}} guests",
  deleteNamed: "Delete {{name}}",
  deleteTitle: "Delete {{name}}?",
  deleteMessage:
    "Its past reservations and their settlement stay. Its links to channels are removed, so stop selling it there too.",
  deleted: "Room deleted",
  close: "Close nights",
  closeNamed: "Close nights: {{name}}",
  closedFrom: "First closed night",
  closedTo: "Back on sale",
  closeHint: "{{nights}} off sale",
  closedUnits: "Units to close",
  closedFor: "Closed for {{nights}}",
  note: "Note",
  noteExample: "Repairs, family visit",
  reopen: "Reopen",
  reopenTitle: "Put these nights back on sale?",
  nextStep:
    "When all your rooms are in, connect a channel and its bookings join the list.",
  connect: "Connect a channel",
  errors: {
    room_name_taken: "Another room has this name",
    too_few_units: "More units than that are booked or closed on {{date, day}}",
    room_has_reservations:
      "This room has future reservations. Move or cancel them first.",
  },
};
