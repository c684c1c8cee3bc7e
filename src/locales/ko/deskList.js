export default {
  tile: {
    arrivals: "오늘 입실",
    departures: "오늘 퇴실",
    inHouse: "투숙 중",
    attention: "확인 필요",
  },
  strip: {
    left: "지난주",
    right: "다음 주",
    from: "{{date}}부터",
    until: "{{date}}까지",
    arrivals: "입실 {{count}}팀",
  },
  group: {
    justAdded: "방금 들어온 예약",
    today: "오늘 오시는 손님",
    day: "{{date}} 입실",
    earlier: "연박·퇴실 손님",
  },
  list: {
    search: "이름, 전화번호, 예약번호 검색",
    clearSearch: "검색어 지우기",
    filters: "채널과 상태",
    refresh: "새로고침",
    removedChannel: "삭제된 채널",
    empty: "아직 예약이 없습니다. 직접 등록하거나 채널을 연결해 보세요.",
    add: "예약 등록",
    connect: "채널 연결",
    noMatch: "전체 기간에서 ‘{{q}}’ 예약을 찾지 못했습니다.",
    noneHere: "조건에 맞는 예약이 없습니다.",
    noneComing: "오늘 이후 예약이 없습니다.",
    clear: "조건 지우기",
    showPast: "지난 예약 보기",
    notOnDevice:
      "이 기기에 보관된 예약 중에는 없습니다. 연결되면 더 찾아봅니다.",
    partial: "이 기기에 보관된 예약만 보입니다. 연결되면 더 나올 수 있습니다.",
  },
};
