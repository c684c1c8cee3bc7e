import findings from "./channelFindings";
import guides from "./channelGuides";
import { forwarding, mailbox, mailboxErrors } from "./channelMessages";

export default {
  findings,
  guides,
  forwarding,
  mailbox,
  syncProblems: {
    private_address: "내부망 주소에는 연결할 수 없습니다",
    unknown_host: "없는 사이트 주소입니다. 링크에 오타가 없는지 확인해 주세요",
    unreachable: "채널 사이트에 접속하지 못했습니다",
    bad_certificate: "채널 사이트의 보안 인증서가 올바르지 않습니다",
    timed_out: "채널 사이트가 제때 응답하지 않았습니다",
    too_large: "받은 내용이 5MB를 넘습니다",
    bad_redirect: "채널 사이트가 계속 다른 주소로 넘깁니다",
    access_denied:
      "채널이 접근을 막았습니다. 채널에서 링크나 토큰을 다시 복사해 주세요",
    link_gone: "채널에 없는 주소입니다. 채널에서 링크를 다시 복사해 주세요",
    rate_limited: "채널이 잠시 뒤에 다시 요청하라고 합니다",
    site_error: "채널 사이트에 오류가 났습니다",
    empty_answer: "채널이 빈 응답을 보냈습니다",
    web_page:
      "달력이 아니라 웹 페이지 주소입니다. 채널의 달력 내보내기 링크를 넣어 주세요",
    not_a_calendar: "받은 내용이 달력이 아닙니다",
    cut_short: "받은 내용이 중간에 끊겼습니다",
    too_many_events: "달력의 일정이 10,000개를 넘습니다",
    too_heavy: "받은 내용을 읽는 데 시간이나 메모리가 너무 많이 듭니다",
    own_calendar:
      "우리 쪽 내보내기 링크입니다. 여기에는 채널의 링크를 넣어 주세요",
    not_a_feed: "받은 내용이 예약 목록이 아닙니다",
    stuck_cursor: "예약 피드가 다음 목록을 주지 않습니다",
    feed_too_long:
      "예약 피드가 한 번에 읽는 한도(100페이지, 예약 20,000건 또는 20MB)를 넘습니다. 읽은 예약은 저장했고, 나머지는 다음 동기화 때 이어서 읽습니다",
    page_too_long: "예약 피드의 한 페이지에 예약이 20,000건을 넘습니다",
    not_applied: "받은 내용을 저장하지 못했습니다. 사라진 예약은 없습니다",
  },
  connect: "연결하기",
  connectNamed: "{{channel}} 연결하기",
  chooseFirst: "채널 고르기",
  manage: "관리",
  added: "추가됨",
  seeReservations: "예약 보기",
  emptyTitle: "연결한 채널이 없습니다",
  empty:
    "네이버, 야놀자, 에어비앤비처럼 판매 중인 채널을 연결하면 예약이 한 목록에 모입니다.",
  needsRoom: "채널 예약을 받으려면 객실을 먼저 등록해 주세요.",
  gone: "연결되어 있지 않은 채널입니다.",
  notARoom: "객실 아님",
  commissionOf: "수수료 {{percent}}%",
  roomCount: "객실 {{count}}개",
  closesByHand: "직접 방막기",
  closesByLink: "자동 방막기",
  verdict: {
    working: "연결됨",
    attention: "확인 필요",
    error: "오류",
    paused: "일시 중지",
    unknown: "확인 불가",
  },
  lapsed: "한동안 서버와 연결되지 않아 지금 상태와 다를 수 있습니다.",
  bookingsIn: "예약 받기",
  closuresOut: "방막기",
  moreRooms: "{{named}} 외 {{more}}개",
  seeDates: "날짜 보기",
  setUpMessages: "문자·메일 자동 받기 설정",
  elsewhere: {
    toClose: "채널에서 막아야 할 날짜 {{count}}건",
    toReopen: "채널에서 다시 열 날짜 {{count}}건",
    andReopen: "그 밖에 다시 열 날짜 {{count}}건",
    unmapped: "팔린 날짜가 열려 있을 수 있는 채널",
    tellOwner:
      "이 채널은 방막기가 되지 않고 있습니다. 채널에서 직접 막고 사장님께 알려 주세요.",
  },
  noLink: {
    title: "{{rooms}}: 부킹닷컴에 달력 링크가 없을 수 있습니다",
    means:
      "같은 방이나 침대가 여러 개인 객실은 보통 그렇습니다. 이때 예약은 메일과 Pulse 앱 알림으로 받고, 방막기는 직접 합니다.",
    next: "링크가 없으면 비워 두고 저장한 뒤, 메일과 앱 알림을 설정하세요.",
    setUp: "메일·앱 알림 설정",
    sold: "{{room}}: 링크 없이 판매 중",
  },
  layouts: {
    title: "배워 둔 문자 형식",
    intro:
      "채워 주신 문자에서 배운 형식입니다. 표시된 자리에서 예약 내용을 읽습니다.",
    shape: "문자 형식",
    confirmed: "자동 반영",
    unconfirmed: "다음 문자에서 확인",
    learnt: "{{when}}에 배움",
    askDelete: "이 문자 형식을 삭제할까요?",
    deleteMeans:
      "다음에 이런 문자가 오면 ‘확인할 일’에서 다시 채워 주셔야 합니다. 이미 들어온 예약은 그대로입니다.",
    deleted: "삭제했습니다",
    fields: {
      externalId: "예약번호",
      roomCode: "객실",
      checkIn: "입실일",
      checkOut: "퇴실일",
      nights: "숙박일 수",
      units: "객실·침대 수",
      guestName: "예약자",
      guestPhone: "연락처",
      adults: "성인",
      children: "아동",
      amount: "금액",
      other: "안 읽음",
    },
  },
  closing: {
    byHand: "방막기는 직접 해 주세요. 막을 날짜는 그때그때 알려 드립니다.",
  },
  routes: {
    calendar: "달력 링크",
    message: "문자·메일",
    file: "엑셀",
    feed: "예약 피드",
  },
  wayMeans: {
    calendar:
      "5분마다 예약 날짜를 가져옵니다. 링크에 없는 금액과 손님 이름은 메일이나 엑셀로 채워집니다.",
    message:
      "예약 문자와 메일을 붙여 넣거나 자동으로 받습니다. 연결한 뒤에 설정합니다.",
    feed: "공개 예약 피드를 지원하는 사이트나 중계 서비스용입니다. 잔여 객실과 요금도 보냅니다.",
  },
  support: {
    dedicated: "자동 인식",
    calendar: "달력 연동",
    general: "양식 미확인",
    via: "{{channel}} 예약으로 들어옴",
  },
  supportMeans: {
    dedicated:
      "공개된 예시로 양식을 맞춘 채널입니다. 읽지 못한 내용은 ‘확인할 일’로 보냅니다.",
    calendar:
      "표준 달력 링크를 주는 채널입니다. 국내 숙소는 받지 않을 수 있습니다.",
    general:
      "양식을 확인하지 못한 채널입니다. 분명한 내용만 자동으로 넣고, 나머지는 ‘확인할 일’에서 채우시면 됩니다.",
  },
  via: {
    title: "{{brand}} 예약은 {{channel}}에서 들어옵니다",
    means:
      "따로 연결하지 않아도 됩니다. 예약 내용에 판매처가 적혀 있으면 {{brand}} 표시가 붙고, 정산은 {{channel}}에 합쳐집니다.",
    open: "{{channel}} 열기",
  },
  picker: {
    search: "채널 {{count}}곳에서 찾기",
    example: "야놀자, Airbnb, ㅇㄱㅇㄸ",
    showAll: "{{count}}곳 모두 보기",
    notListed: "찾는 채널이 없나요?",
    noMatch: "이 이름의 채널은 없지만 직접 추가할 수 있습니다.",
  },
  form: {
    name: "채널 이름",
    way: "예약 받는 방법",
    terms: "업체 코드와 수수료",
    account: "업체 코드",
    accountHint: "채널에서 받은 숙소 번호입니다. 없으면 비워 두세요.",
    commission: "수수료",
    commissionHint:
      "정산에 쓰입니다. 계약 내용과 맞는지 확인하고, 없으면 0을 넣으세요.",
    feedUrl: "피드 주소",
    feedUrlHint: "사이트나 중계 서비스에서 받은 주소입니다.",
    token: "접속 토큰",
    tokenHint: "피드에서 요구할 때만 넣으세요.",
    keptIfEmpty: "비워 두면 저장된 것을 그대로 씁니다.",
    linkOf: "{{room}} 달력 링크",
    codeOf: "{{room}}의 채널 객실명",
    rooms: {
      calendar: "객실마다 링크를 붙여 넣으세요",
      message: "채널에서 쓰는 객실 이름",
      feed: "피드의 객실 코드",
    },
    roomsHint: {
      calendar:
        "이 채널에서 팔지 않는 객실은 건너뛰세요. 채널의 메뉴 이름은 조금 다를 수 있습니다.",
      message:
        "잘 모르면 그대로 두세요. 처음 보는 이름이 오면 한 번 여쭤봅니다. 팔지 않는 객실은 비워 주세요.",
      feed: "피드에 적힌 그대로 넣으세요. 팔지 않는 객실은 비워 주세요.",
    },
  },
  link: {
    reading: "링크를 읽는 중…",
    works: "링크를 잘 읽었습니다",
    failed: "링크를 읽지 못했습니다",
    otherChannel: "{{channel}} 링크로 보입니다",
    whereToFind: "링크 찾는 곳",
    none: "달력 링크가 없습니다",
    notReadYet: "아직 링크를 읽지 않았습니다",
    retryAt: "다음 시도 {{when}}",
  },
  found: {
    bookings: "예약 {{count}}건",
    nights: "마감된 기간 {{count}}건",
    blocks: "막아 둔 기간 {{count}}건 제외",
    unreadable: "읽지 못한 일정 {{count}}건",
  },
  mapping: {
    title: "객실 연결",
    unsold: "연결하지 않은 객실: {{rooms}}",
    knownAs: "{{channel}} 객실명: {{code}}",
    add: "객실 연결 추가",
    addWithLink: "객실·링크 추가",
    edit: "객실 연결 수정",
    editNamed: "{{code}} 수정",
    code: "채널 객실명",
    codeHint: "채널의 예약 내용에 적히는 객실 이름이나 코드입니다.",
    room: "우리 객실",
    wrongRoom:
      "예약이 엉뚱한 객실로 들어오나요? ‘수정’에서 객실을 바꾸면 남은 예약도 함께 옮겨집니다.",
    correction: {
      moves: {
        title: "남은 예약을 {{to}} 객실로 옮길까요?",
        message:
          "‘{{code}}’ 이름으로 {{from}} 객실에 들어온 남은 예약과 앞으로 올 예약이 {{to}} 객실로 갑니다. 지난 예약은 그대로입니다. 빈방이 없으면 중복 예약으로 표시됩니다.",
        confirm: "저장하고 옮기기",
      },
      notARoom: {
        title: "‘{{code}}’ 상품은 객실이 아닌가요?",
        message:
          "앞으로 이 상품의 예약은 목록에 넣지 않습니다. 문자나 파일로 {{from}} 객실에 들어온 남은 예약은 바로 취소하지 않고 ‘확인할 일’에서 여쭙니다.",
        confirm: "객실 아님으로 저장",
      },
      toRoom: {
        title: "이 상품의 예약을 {{to}} 객실에 넣을까요?",
        message:
          "그동안 목록에서 뺐던 ‘{{code}}’ 예약과 앞으로 올 예약이 {{to}} 객실로 들어갑니다.",
        confirm: "저장하고 넣기",
      },
      dropsLink: "달력 링크는 지워지고, 링크로 들어온 예약은 그대로 남습니다.",
    },
    remove: "연결 삭제",
    askRemove: "‘{{code}}’ 연결을 삭제할까요?",
    removeMeans:
      "이미 들어온 예약은 그대로입니다. 주고받던 달력 링크는 끊기고, 이 이름의 새 예약은 ‘확인할 일’에서 기다립니다.",
  },
  export: {
    title: "{{channel}} 자동 방막기",
    delay:
      "{{channel}}에서는 우리 링크를 1~3시간에 한 번만 읽어 가므로, 그사이에 같은 방이 팔릴 수 있습니다. 성수기 날짜는 채널에서도 직접 막아 주세요.",
    linkOf: "{{room}} 내보내기 링크",
    read: "{{channel}}에서 {{age}} 읽어 갔습니다",
    read_long_ago: "{{channel}}에서 {{age}}에 읽은 뒤로 읽어 가지 않습니다",
    unread: "{{channel}}에서 아직 읽어 가지 않았습니다",
    renewMeans:
      "지금 링크는 바로 막힙니다. {{channel}}에 새 링크를 넣기 전까지는 다른 곳에서 팔린 날짜가 막히지 않습니다.",
  },
  local: {
    title: "외부에서 접속할 수 없는 주소입니다",
    export:
      "{{channel}}에서 읽을 수 없으니 방막기는 직접 해 주세요. 서버를 설치한 분께 공개 주소(PUBLIC_URL) 설정을 요청하세요.",
    forwarding:
      "휴대폰이 서버와 같은 와이파이에 있을 때만 문자가 들어옵니다. 서버를 설치한 분께 공개 주소(PUBLIC_URL) 설정을 요청하세요.",
  },
  renew: {
    label: "재발급",
    ask: "주소를 새로 발급할까요?",
    done: "재발급했습니다. 새 주소를 복사해 주세요",
  },
  sync: {
    now: "지금 동기화",
    done: "동기화 완료: {{changes}}",
    recent: "최근 동기화",
    schedule: "5분마다 가져오고, 실패하면 15분 뒤에 다시 시도합니다.",
    nothingNew: "바뀐 내용 없음",
    created: "새 예약 {{count}}건",
    updated: "변경 {{count}}건",
    cancelled: "취소 {{count}}건",
    inbox: "확인할 일 {{count}}건",
    times: "{{count}}회 연속",
  },
  rates: {
    ask: "몇 월 정산부터 적용할까요?",
    always: "모든 달 {{percent}}%",
    until: "{{month}}까지 {{percent}}%",
    from: "{{month}}부터 {{percent}}%",
    replaces: "{{month}}부터로 정해 둔 {{percent}}%는 없어집니다.",
    kept: "연결을 해제하기 전의 수수료는 {{percent}}%입니다. 바꾸면 이번 달부터 적용되고, 지난 정산은 그대로입니다.",
  },
  settings: {
    title: "채널 설정",
    edit: "수수료·업체 코드",
    pause: "일시 중지",
    pauseAsk: "{{channel}} 연동을 잠시 멈출까요?",
    pauseMeans:
      "다시 시작할 때까지 예약이 목록에 들어오지 않습니다. 채널에서의 판매는 계속됩니다.",
    resume: "다시 시작",
    disconnect: "연결 해제",
    disconnectAsk: "{{channel}} 연결을 해제할까요?",
    disconnectMeans:
      "예약과 정산 내역은 남고, 객실 연결과 링크는 지워집니다. 채널에서의 판매는 계속됩니다.",
    disconnected: "{{channel}} 연결을 해제했습니다",
  },
  ways: {
    messages: "문자·메일 자동으로 받기",
    messagesMean:
      "메일함을 연결하거나 예약 문자를 전달해 두면 이름과 금액까지 저절로 들어옵니다.",
    file: "엑셀 파일 가져오기",
    fileMeans: "이미 받아 둔 예약을 엑셀이나 CSV 파일로 한 번에 넣습니다.",
    pasteMeans: "자동으로 들어오지 않는 것은 복사해서 붙여 넣으세요.",
  },
  errors: {
    ...mailboxErrors,
    channel_connected: "이미 연결한 채널입니다",
    link_needs_room: "달력 링크를 넣으려면 객실을 골라 주세요",
    room_code_taken: "다른 객실에 연결된 이름입니다",
    link_in_use: "이미 ‘{{externalRoomCode}}’에 연결한 링크입니다",
  },
};
