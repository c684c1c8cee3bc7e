// What the assistant says when no model is set up.
const counted = (count, noun) => `${count} ${noun}${count === 1 ? "" : "s"}`;

export const ASSISTANT_WORDS = {
  en: {
    workedOut: "Worked out from your figures: no AI model is set up.",
    noModel:
      "No AI model is set up, so only the two presets can be answered. To ask anything else, set ASSISTANT_URL and ASSISTANT_MODEL (and ASSISTANT_KEY, if it needs one) on the server to an OpenAI-compatible endpoint, such as Ollama at http://localhost:11434/v1, and restart the server.",
    thisWeek: "This week",
    lastWeek: "Last week",
    week: ({ name, dates, bookings, nights, occupancy, revenue }) =>
      `${name} (${dates}): ${counted(bookings, "booking")}, ${counted(nights, "night")}, ${occupancy}% occupancy, ${revenue} revenue.`,
    revenueUp: (amount) => `Revenue is ${amount} more than last week.`,
    revenueDown: (amount) => `Revenue is ${amount} less than last week.`,
    revenueSame: "Revenue is the same as last week.",
    topChannel: (name, share) => `${name} leads this week, with ${share}%.`,
    unknownAmounts: (count) =>
      `Revenue leaves out ${counted(count, "booking")} with no amount this week.`,
    emptiest: ({ dates, nights, nightsOnSale, occupancy }) =>
      `The emptiest dates of the next four weeks are ${dates}: ${nights} of ${counted(nightsOnSale, "night")} sold (${occupancy}%).`,
    suggestion: (percent) => `Try ${percent}% off stays on those dates.`,
    discountName: (dates, percent) => `${dates}, ${percent}% off`,
    fullEnough: "That is full enough to need no discount.",
    nothingOnSale:
      "No room is on sale in the next four weeks, so there is nothing to discount.",
  },
  ko: {
    workedOut: "AI 모델이 연결되어 있지 않아 예약 수치로 계산했습니다.",
    noModel:
      "AI 모델이 연결되어 있지 않아 준비된 질문 두 가지에만 답할 수 있습니다. 자유롭게 질문하려면 서버의 ASSISTANT_URL과 ASSISTANT_MODEL(필요하면 ASSISTANT_KEY)에 OpenAI 호환 주소와 모델을 적고 서버를 다시 시작하세요. 예: Ollama는 http://localhost:11434/v1",
    thisWeek: "이번 주",
    lastWeek: "지난주",
    week: ({ name, dates, bookings, nights, occupancy, revenue }) =>
      `${name}(${dates}): 예약 ${bookings}건, ${nights}박, 가동률 ${occupancy}%, 매출 ${revenue}`,
    revenueUp: (amount) => `매출이 지난주보다 ${amount} 많습니다.`,
    revenueDown: (amount) => `매출이 지난주보다 ${amount} 적습니다.`,
    revenueSame: "매출이 지난주와 같습니다.",
    topChannel: (name, share) => `이번 주 1위 채널은 ${name}(${share}%)입니다.`,
    unknownAmounts: (count) =>
      `이번 주 예약 중 금액을 모르는 ${count}건은 매출에서 빠져 있습니다.`,
    emptiest: ({ dates, nights, nightsOnSale, occupancy }) =>
      `앞으로 4주 중 가장 한산한 때는 ${dates}입니다. ${nightsOnSale}박 중 ${nights}박(${occupancy}%)이 예약되었습니다.`,
    suggestion: (percent) => `이 기간에 ${percent}% 할인을 걸어 보세요.`,
    discountName: (dates, percent) => `${dates} ${percent}% 할인`,
    fullEnough: "충분히 차 있어서 할인하지 않아도 되겠습니다.",
    nothingOnSale:
      "앞으로 4주 동안 판매 중인 객실이 없어 할인할 날짜가 없습니다.",
  },
};
