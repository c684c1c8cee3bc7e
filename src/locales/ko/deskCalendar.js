export default {
  calendar: {
    goTo: "날짜 이동",
    earlier: "{{count}}일 전으로",
    later: "{{count}}일 뒤로",
    closed: "방막기",
    night: { free: "빈방", doubt: "확인 중", full: "마감", none: "없음" },
    lane: { overbooked: "중복 예약", doubt: "확인 중", block: "직접 막은 날" },
    freeUnits: "빈방",
    dayFree: "{{date}}, 빈방 {{count}}실",
    keys: "날짜별 객실 현황. 화살표 키로 옮기고 Enter로 엽니다.",
    partial:
      "이 기기에 없는 날짜가 있습니다. 비어 보여도 예약이 있을 수 있습니다.",
  },
};
