export default {
  rooms: {
    others: "다른 객실 고르기",
    full: "마감된 객실 {{count}}개 보기",
    tooSmall: "{{count}}명까지만",
    beds: "침대 {{count}}개 요금",
  },
  line: {
    label: "요금 내역",
    agreed: "예약 당시 요금",
    base: "객실 요금",
    weekday: "평일",
    friday: "금요일",
    saturday: "토요일",
    holidayEve: "공휴일 전날",
    extraGuests: "추가 인원",
    guests: "{{count}}명",
    total: "{{nights}} 합계",
  },
  choice: {
    label: "받을 금액",
    computed: "위 내역대로 {{amount}}",
    anew: "모두 현재 요금 {{amount}}",
    old: "기존 금액 그대로 {{amount}}",
  },
  balance: {
    left: "잔금 {{amount}}",
    none: "완납",
    over: "금액보다 {{amount}} 더 받았습니다",
  },
  payBy: {
    ask: "입금 기한 정하기",
    label: "입금 기한",
    today: "오늘까지",
    tomorrow: "내일까지",
    inThreeDays: "3일 뒤까지",
    hint: "기한까지 입금이 없으면 ‘확인할 일’에서 알려 드립니다. 예약이 자동으로 취소되지는 않습니다.",
  },
};
