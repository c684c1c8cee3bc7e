// Words that a question about a guesthouse is made of, and that a guest's name may be or contain.
const setOf = (words) => new Set(words.trim().split(/\s+/));

/** These are written with a capital anyway, so that is no sign of a name. */
export const CALENDAR_WORDS = setOf(`
  january february march april may june july august september october november december
  jan feb mar apr jun jul aug sep sept oct nov dec christmas easter
  monday tuesday wednesday thursday friday saturday sunday mon tue wed thu fri sat sun
`);

export const ORDINARY_WORDS = setOf(`
  an the and or but if as at by for from in into of off on out over per to up with via vs than then so no not
  he she it we me my us our you your they this that these all any each some more most less much many few
  am is are was were be do did does has had have can will would should could go get got see say tell show give make
  how what when where which who why now new next last first past early late soon long short high low
  best good bad well big small little full free rich young real max min one two three ten
  day days night nights week weeks weekend month months year years today date time holiday season peak
  spring summer autumn fall winter price prices rate rates cost cash bill pay sale sales total discount mark
  book booked booking bookings reserved reservation available closed blocked stay guest guests name unknown test
  room rooms bed house home hotel park view family group team tour travel owner staff phone walk direct com
  mr mrs ms miss dr

  오늘 내일 어제 모레 하루 이틀 이번 지난 다음 저번 올해 작년 내년 전년 전월 지금 현재 미래 최근 요즘 이전 이후 이달 주간 연간
  주말 주중 평일 연휴 휴가 방학 명절 추석 설날 연말 여름 가을 겨울 장마 성수기 비수기 기간 시간 시기 요일 오전 오후
  예약 취소 노쇼 입실 퇴실 연박 숙박 객실 숙소 독채 채널 전화 현장 문의 손님 고객 사장 직원 가족 단체 인원 정원 성인 아동 이름 미정
  매출 정산 수익 수입 이익 지출 수수료 요금 가격 금액 할인 인상 인하 가동률 비율 비중 실적 성과 성장 상승 하락 수요 현금 입금
  기준 평균 전체 최고 최저 최대 최소 이상 이하 정도 차이 이유 원인 방법 예상 예정 비교 정리 요약 추천 제안 수정 조정 유지 설정 지정 선정
  진행 지원 이용 홍보 우리 하나 가장 제일 얼마 어느 어떤 무슨 언제 많이 조금 주로 정말 진짜 보통 우선 한번 하지만 테스트 게스트
  상반기 하반기 분기 경기 방안 대안 전망 추세 소진 장기 단기 조기 아주 이미 이제 하지 하나요 나아 주기 우수
`);
