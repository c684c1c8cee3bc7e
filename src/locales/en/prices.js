export default {
  line: {
    label: "How the price is made",
    agreed: "Agreed nights",
    base: "Room price",
    weekday: "Weekday",
    friday: "Friday",
    saturday: "Saturday",
    holidayEve: "Holiday eve",
    extraGuests: "Extra guests",
    guests_one: "{{count}} guest",
    guests_other: "{{count}} guests",
    total: "Total for {{nights}}",
  },
  choice: {
    label: "What to charge",
    computed: "As above, {{amount}}",
    anew: "All at today's prices, {{amount}}",
    old: "The old total, {{amount}}",
  },
  balance: {
    left: "Balance {{amount}}",
    none: "Paid in full",
    over: "{{amount}} more was paid than the amount",
  },
  payBy: {
    ask: "Set a date to pay by",
    label: "Pay by",
    today: "Today",
    tomorrow: "Tomorrow",
    inThreeDays: "In 3 days",
    hint: "If nothing is paid by then, the Inbox says so. The booking is not cancelled by itself.",
  },
};
