// The forms of Korean channels. See channelMessages.js.
const naverRows = ({ id, room }) => `예약번호 ${id}
예약상품 ${room}
이용일시 2027.08.20.(금)~2027.08.22.(일) (2박 3일)
결제상태 결제완료
결제수단 네이버페이
결제금액 ${room}(1) 290,000원 + 불멍 세트 (장작, 토치)(1) 30,000원 = 320,000원`;

export const KOREAN_FORMS = {
  naver: {
    code: "naver",
    id: "1234509876",
    sender: "naverbooking_noreply@navercorp.com",
    gives: { guestName: "한*린" },
    write: (it) => `솔향스테이
${it.cancels ? "고객님이 예약을 취소하셨습니다." : "새로운 예약이 확정되었습니다."}
예약자명 한*린님
예약신청 일시 2027.06.30. 08:12:40
${it.cancels ? "예약취소내역" : "예약내역"}
${naverRows(it)}
요청사항 비가 오면 예약을 취소 하고 싶어요. 결제금액 환불되나요?`,
  },
  naverChange: {
    code: "naver",
    id: "1234509877",
    neverCancels: true,
    gives: { guestName: "한*린", replacesExternalId: "1234509870" },
    write: (it) => `고객님이 예약을 변경 하셨습니다.
예약자명 한*린님
예약변경 일시 2027.06.30. 10:00:00
신규예약내역
${naverRows(it)}
예약취소내역
${naverRows({ id: "1234509870", room: "다락방" })}`,
  },
  nol: {
    code: "yanolja",
    id: "2706301122334455",
    gives: { guestPhone: "050712345678" },
    write: ({ id, room, cancels, brand = "" }) => `NOL ${brand} 미리예약
${cancels ? "<연박 취소>" : "<연박>"}
솔향스테이
${id}
${room}
320,000원
한예린 / 050712345678
2027-08-20(금) 15:00~
2027-08-22(일) 11:00 (2박)
도보방문`,
  },
  nolScreen: {
    code: "yanolja",
    id: "2706301122334456",
    gives: { soldVia: "privia" },
    write: ({ id, room, cancels }) =>
      [
        ...[id, "타이드스퀘어_프리비아", "한예린", "0507-1234-5678", "도보"],
        ...[room, "(객실 타입 ID: 552)", "숙박", "/ 2박"],
        ...["2027.08.20(금) 15:00", "2027.08.22(일) 11:00"],
        ...["2027.06.30(수) 11:22:33", "미리예약"],
        cancels ? "예약취소\n고객취소" : "예약완료",
        ...["판매가 320,000원", "입금예정가 288,000원", "예약완료"],
      ].join("\n"),
  },
  nolPension: {
    code: "yanolja",
    id: "481516234",
    write: ({
      id,
      room,
      cancels,
    }) => `[야놀자펜션 - ${cancels ? "예약취소" : "예약완료"}]
야놀자펜션 예약번호 : ${id}
예약자 : 한예린
객실명 : ${room}
입실일 : 2027-08-20(금)
퇴실일 : 2027-08-22(일)
판매가격: 320,000원`,
  },
  yeogi: {
    code: "yeogi",
    id: "27063055512345YE1",
    write: ({
      id,
      room,
      cancels,
    }) => `[여기어때] ${cancels ? "예약취소" : "미리예약"} - 숙박
예약번호: ${id}
객실정보: 솔향스테이 / ${room}
판매금액: 320,000원
입실일시: 8/20 (금) 15:00
퇴실일시: 8/22 (일) 11:00 (2박)
예약자명 : 한예린
안심번호: 050412345678`,
  },
  yeogiMail: {
    code: "yeogi",
    id: "27063055512346YE1",
    gives: { guestPhone: "0504-1234-5678" },
    subject: ({ id, cancels }) =>
      `[여기어때] 예약 ${cancels ? "취소" : "확정"} ${id}`,
    write: ({ id, room }) => `제휴점명 : 솔향스테이
예약번호 : ${id}
체크인 체크아웃 투숙기간 고객명 연락처
2027-08-20 (금) 15:00 2027-08-22 (일) 11:00 2박 한예린 0504-1234-5678
객실명 ${room} 잔여 객실 1
총 판매가 총 입금가 할인 쿠폰 포인트 최종 매출가
320,000원 288,000원 0원 0원 0원 320,000원`,
  },
  yeogiScreen: {
    code: "yeogi",
    id: "27063055512347YE1",
    write: ({
      id,
      room,
      cancels,
    }) => `예약 상태 ${cancels ? "예약취소" : "예약확정"}
통합예약번호 ${id}
한예린050412345678
상품명 ${room}
숙박(2박)
2027.08.20 (금) 15:00
2027.08.22 (일) 11:00
판매가 320,000원`,
  },
  stayfolio: {
    code: "stayfolio",
    id: "770012345",
    neverCancels: true,
    gives: { guestPhone: "01012345678" },
    write: ({ id, room }) => `[스테이폴리오, (${room}) 예약신청]
예약날짜 : 2027.08.20(금) ~ 2027.08.22(일) (2박)
예약객실 : ${room}
예약자명 : 한예린(${id})
전화번호 : +821012345678
결제금액 : ₩320,000 (₩290,000 ₩30,000)
예약확정/취소 : https://host.stayfolio.com/bookings/${id}`,
  },
  stayfolioMail: {
    code: "stayfolio",
    neverCancels: true,
    write: ({ room }) => `안녕하세요. 스테이폴리오입니다.
Guest Information 성함 한예린 연락처 +821012345678 객실명 ${room.replace(" ", "\n")} 투숙인원 성인: 3명 체크인 2027년 8월 20일 오후 4시 체크아웃
2027년 8월 22일 오전 11시 요청사항 취소 규정이 궁금합니다 결제금액 320,000원 정산금액 284,800원`,
  },
  camfit: {
    code: "camfit",
    id: "C20270630445566",
    write: ({
      id,
      room,
      cancels,
    }) => `솔향캠핑 ${cancels ? "예약이 취소되었습니다." : "신규 예약이 성사되었습니다."}
예약번호 : ${id}
캠핑존 : ${room}
입실일자 : 2027/8/20 ~ 2027/8/22 (2박)
고객정보 : 한예린 / 01012345678
결제정보 : 320,000원 / 온라인결제`,
  },
  thankq: {
    code: "thankq",
    id: "55120934",
    gives: { amount: undefined },
    write: ({
      id,
      room,
      cancels,
    }) => `[땡큐캠핑] 예약 ${cancels ? "취소" : "확정"} 안내
- 예약번호 : ${id}
- 예약자명 : 한예린
- 예약일자 : 2027-08-20
- 사이트명 : ${room.replace(/ (\S+)$/, "($1/2박)")}`,
  },
  trip11: {
    code: "trip11",
    id: "66120935",
    gives: { amount: undefined },
    write: ({
      id,
      room,
      cancels,
    }) => `[솔향스테이-${cancels ? "취소접수완료" : "예약완료"}]
${id} / 한예린 (01012345678)
객실명 : ${room}
입실일 : 2027-08-20(금) / 2박`,
  },
  imweb: {
    code: "imweb",
    id: "202706305512345",
    subject: ({ cancels }) =>
      `[솔향스테이] 예약이 ${cancels ? "취소되었습니다." : "접수되어 입금 확인이 필요합니다."}`,
    write: ({
      id,
      room,
    }) => `고객명 한예린 예약번호 ${id} 예약일자 2027-06-30 09:10
총 예약금액 320,000원 최종 결제금액 320,000원
예약상품
${room}
2박(2027년 08월 20일~08월 22일)`,
  },
};
