export default {
  lane: { unassigned: "미배정", clash: "{{unit}} 겹침" },
  left: "{{count}}개 남음",
  takenThrough: "{{room}} 때문에 마감",
  others: "외 {{count}}건",
  movesIn: "다른 방에서 옮겨 옴",
  movesOn: "다른 방으로 옮겨 감",
  drop: {
    free: "옮길 수 있음",
    givesWay: "옮길 수 있음 (다른 예약은 다시 배정)",
    doubt: "{{date}} 확인 중",
    full: "{{date}} 마감",
    taken: "이미 배정됨",
  },
};
