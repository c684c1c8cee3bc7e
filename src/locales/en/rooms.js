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
  unitsHint:
    "Units is how many of this room you can sell for one night. Price and guests are for one unit: in a dormitory, that is one bed for 1 guest.",
  maxGuests: "Max guests",
  perNight: " / night",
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
  closedUnit: "Which one",
  byCount: "All, or by count",
  unitClosed: "No. {{unit}}",
  closedFor: "Closed for {{nights}}",
  note: "Note",
  noteExample: "Repairs, family visit",
  reopen: "Reopen",
  reopenTitle: "Put these nights back on sale?",
  nextStep:
    "When all your rooms are in, connect a channel and its bookings join the list.",
  connect: "Connect a channel",
  more: "Whole house and unit numbers",
  moreNames: "Room or bed numbers",
  room: {
    count_one: "{{count}} unit",
    count_other: "{{count}} units",
    toClose: "Units to close",
    howMany: "Number of rooms",
    which: "Room number",
    left: "{{count}} left",
    onlyLeft: "Only {{count}} left",
  },
  bed: {
    count_one: "{{count}} bed",
    count_other: "{{count}} beds",
    toClose: "Beds to close",
    howMany: "Number of beds",
    which: "Bed number",
    left: "{{count}} left",
    onlyLeft: "Only {{count}} left",
  },
  house: {
    label: "Whole house",
    switch: "Sold as the whole house",
    hint: "Booking it closes the rooms in it, and booking any of them closes it.",
    rooms: "Rooms that it includes",
    unitsHint: "A whole house is sold to one party at a time.",
    includes: "Includes {{names}}",
    partOf: "Part of {{names}}",
    through: { stay: "{{room}} is booked", closure: "{{room}} is closed" },
    because: {
      stay: "{{room}} is booked that night, which closes this too.",
      closure: "{{room}} is closed that night, which closes this too.",
    },
    alsoCloses: "This also takes {{names}} off sale on these nights.",
  },
  names: {
    label: "Numbers or names",
    hint: "Such as 201, 202, one a line, or a range such as 1-40 or A1-A8. Each booking then gets one.",
    renameHint:
      "Type a new name in an old one's place, and its bookings follow.",
    through: "–",
    read_one: "{{count}} name: {{names}}",
    read_other: "{{count}} names: {{names}}",
    tooMany: "That is more than {{limit}} names",
    changesUnits: "Saving changes the units from {{from}} to {{to}}.",
    unitsHint:
      "There is one unit for each number or name. Price and guests are for one unit.",
  },
  form: {
    any: "Any",
    allUnits: "Choose from all {{count}}",
    assigned:
      "It has {{names}} for now, which may change until the guest arrives. Choose to keep it.",
    livesIn: "The guest has {{names}}, and keeps it.",
    drops:
      "It keeps {{names}} and gives up {{dropped}}, unless you choose which stay.",
    clashes:
      "Another guest has {{names}} on some of these nights. You can still save, and then move one of the two.",
    restAssigned: "{{count}} more will be assigned.",
    oneStayEach:
      "Each is listed as a reservation of its own, as channels send them.",
    tooFew: "Fewer than {{units}} left on {{date, day}}",
    movesKept:
      "This guest changes rooms, and this form shows where it starts. Choosing another room puts the whole stay there. Use Move to change a part.",
    movesEnd: "Saving ends this move, and puts the whole stay in {{room}}.",
  },
  errors: {
    too_many_chosen: "Choose at most {{units}}. Tap one to give it up.",
    chosen_is_taken:
      "{{names}} is taken on some of these nights. Choose another, or Any.",
    includes_itself:
      "A whole house cannot include itself, or a house that it is part of",
    whole_house_units: "A whole house is one unit, without numbers or names",
    unit_names_count: "Give each unit one name, or leave them all out",
    unit_in_use:
      "{{unit}} has a guest or is closed on {{date, day}}. Move the guest or reopen it first.",
    unit_taken: "{{unit}} is taken on {{date, day}}",
    unknown_unit: "This room no longer has {{unit}}",
    room_name_taken: "Another room has this name",
    too_few_units: "More units than that are booked or closed on {{date, day}}",
    room_has_reservations:
      "This room has future reservations. Move or cancel them first.",
  },
};
