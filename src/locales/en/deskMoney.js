export default {
  owed: "Still to pay",
  surplus: "Paid too much",
  paid: "Paid in full",
  due: "{{date}}",
  passed: "{{date}} · passed",
  partPaid: "{{paid}} of {{amount}} is paid",
  nothingPaid: "Nothing is paid yet",
  stillOwed: "Still to pay: {{amount}}",
  channelCollects:
    "The channel collects the money, so the guest owes you nothing. If the guest pays here instead, change the payment method with Edit.",
  takeWith: {
    checked_in: "Take it and check in",
    checked_out: "Take it and check out",
  },
  leaveOwing: {
    checked_in: "Check in, pay later",
    checked_out: "Check out, pay later",
  },
  takeNow: "Take it now?",
  notNow: "Later",
  take: "Take {{amount}} by",
  takePart: "Take a part",
  paymentFrom: "Payment from {{guest}}",
  received: "Amount received",
  recordAs: "Record it as",
  notASum: "Enter the amount as a number above 0",
  overBalance: "Only {{most}} is still to pay",
  refund: "Record a refund",
  correctRefund: "Correct the refund",
  askRefund: "{{guest}} paid {{paid}}. What was refunded?",
  share: { all: "All", nothing: "Nothing", part: "A part" },
  chooseRefund: "Choose one. You can correct it later",
  refundedInAll: "Refunded in all",
  overPaid: "Only {{most}} was paid",
  owedAgain:
    "This will show as still to pay. If the guest no longer owes it, also lower the amount with Edit.",
  recorded: {
    paidAmount: "{{amount}} received · {{method}}",
    refundedAmount: "Refund of {{amount}} recorded",
  },
  takenBack: {
    paidAmount: "{{amount}} no longer counts as paid",
    refundedAmount: "{{amount}} no longer counts as refunded",
  },
  willGoBack: {
    paidAmount:
      "The payment of {{amount}} that was recorded with it is taken back too.",
    refundedAmount:
      "The refund of {{amount}} that was recorded with it is taken back too.",
  },
  mayGoBack:
    "If a payment or a refund was recorded with it, that is taken back too.",
};
