export default {
  none: "없음",
  channel: "채널",
  someChannel: "채널",
  removedRoom: "삭제된 객실",
  unnamedGuest: "이름 미확인",
  aboutAmount: "약 {{amount}}",
  netAmount: "{{amount}} (입금가)",
  call: "{{guest}}에게 전화",
  queued: "이 기기에 보관했습니다. 연결되면 바로 보냅니다.",
  keptHere: "연결되면 보냅니다.",
  alreadyListed: "이미 목록에 있는 예약({{guest}})이라 새로 넣지 않았습니다.",
  alreadyCancelled:
    "이미 취소된 예약({{guest}})이라 객실을 잡지 않았습니다. 채널에서 확인해 주세요.",
  noRooms: "예약을 받으려면 객실부터 등록해 주세요.",
  noRoomsForStaff: "아직 등록된 객실이 없습니다. 사장님께 요청해 주세요.",
  addRoom: "객실 등록",
  field: {
    source: "예약 경로",
    roomId: "객실",
    units: "객실·침대 수",
    unit: "호수",
    unitNames: "호수·침대",
    releasedFrom: "다시 판매",
    checkIn: "입실일",
    checkOut: "퇴실일",
    guestName: "예약자",
    guestPhone: "연락처",
    adults: "성인",
    children: "아동",
    amount: "금액",
    paidAmount: "받은 금액",
    paymentMethod: "결제 수단",
    discountId: "할인",
    externalId: "예약번호",
    soldVia: "판매처",
    channelId: "채널",
    requests: "손님 요청사항",
    memo: "메모",
    status: "상태",
  },
  payment: {
    cash: "현금",
    card: "카드",
    transfer: "계좌이체",
    channel: "채널 결제",
  },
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
  flag: {
    overbooked: "중복 예약",
    unitClash: "호수 겹침",
    pending: "확정 대기",
    missing: "채널에서 사라짐",
    unconfirmed: "전송 대기",
  },
  flagMeans: {
    unitClash:
      "같은 호수(침대)에 다른 손님이 배정된 날이 있습니다. 한 팀을 다른 곳으로 옮겨 주세요.",
    overbooked:
      "객실 수보다 예약이 많거나 독채 예약과 겹치는 날이 있습니다. 한 팀은 객실을 옮기거나 취소해야 합니다.",
    pending:
      "{{channel}}에서 아직 확정되지 않았습니다. 입금을 기다리는 경우가 많습니다. 그동안 객실은 잡아 둡니다.",
    missing:
      "{{channel}} 달력에서 이 예약이 사라졌습니다. 취소됐을 수도, 채널 오류일 수도 있습니다. 그동안 객실은 잡아 둡니다.",
    unconfirmed:
      "마지막으로 바꾼 내용이 아직 이 기기에만 있습니다. 연결되면 서버에서 확인한 뒤 저장합니다.",
  },
  move: {
    checked_in: "체크인",
    checked_out: "체크아웃",
    cancelled: "예약 취소",
    no_show: "노쇼 처리",
  },
  moved: {
    checked_in: "체크인했습니다: {{guest}}",
    checked_out: "체크아웃했습니다: {{guest}}",
    cancelled: "예약을 취소했습니다: {{guest}}",
    no_show: "노쇼로 처리했습니다: {{guest}}",
  },
  done: { checked_in: "체크인 완료", checked_out: "체크아웃 완료" },
  ask: {
    keep: "돌아가기",
    cancel: {
      title: "예약을 취소할까요?",
      message: "{{guest}}, {{dates}}. 객실은 다시 판매됩니다.",
    },
    cancelChannel: {
      title: "예약을 취소할까요?",
      message:
        "{{guest}}, {{dates}}. {{channel}}에서는 취소되지 않으니 그쪽에서도 꼭 취소해 주세요. 객실은 다시 판매됩니다.",
    },
    noShow: {
      title: "노쇼로 처리할까요?",
      message:
        "{{guest}}, {{dates}} 예약입니다. 예약 날짜와 금액은 그대로 남습니다.",
    },
    checkIn: {
      title: "{{guest}} 손님도 체크인할까요?",
      message:
        "{{dates}} 예약입니다. 방금 다른 예약을 처리하셔서 한 번 더 여쭙니다.",
    },
    checkOut: {
      title: "{{guest}} 손님을 지금 체크아웃할까요?",
      message: "{{dates}} 예약입니다. 두 번 눌렸을 수 있어 한 번 더 여쭙니다.",
    },
    earlyCheckIn: {
      title: "입실일 전인데 체크인할까요?",
      message: "{{guest}}, {{dates}} 예약입니다.",
    },
    earlyCheckOut: {
      title: "퇴실일 전인데 체크아웃할까요?",
      message:
        "{{guest}}, {{dates}} 예약입니다. 예약 날짜와 금액은 그대로 남습니다.",
    },
    release: {
      title: "남은 날짜를 다시 판매할까요?",
      message: "{{means}} 예약 날짜와 금액은 그대로 남습니다.",
    },
    undo: {
      title: "{{what}} 되돌릴까요?",
      message: "{{guest}}, {{dates}}. ‘{{status}}’ 상태로 돌아갑니다.",
    },
    undoFreed: {
      title: "{{what}} 되돌릴까요?",
      message:
        "{{guest}}, {{dates}}. 객실이 아직 비어 있으면 다시 잡고 ‘{{status}}’ 상태로 돌아갑니다.",
    },
  },
  release: {
    action: "남은 날짜 다시 판매",
    confirm: "{{nights}} 다시 판매",
    with: {
      checked_out: "체크아웃하고 남은 {{nights}} 다시 판매",
      no_show: "노쇼 처리하고 남은 {{nights}} 다시 판매",
    },
    without: {
      checked_out: "체크아웃만 하고 자리는 잡아 두기",
      no_show: "노쇼 처리만 하고 자리는 잡아 두기",
    },
    means: "{{date}}부터 다시 판매됩니다.",
    onChannel:
      "{{channel}}에는 팔린 날짜로 남으니, 그쪽에서도 팔려면 {{channel}}에서 예약을 변경해 주세요.",
    keepMeans: "이 자리는 남은 날짜에도 팔지 않습니다. 나중에 풀 수 있습니다.",
    done: "남은 날짜는 다시 판매합니다.",
    from: "{{date}}부터 다시 판매",
    nights: "{{date}}부터",
  },
  undo: {
    action: {
      checked_in: "체크인 되돌리기",
      checked_out: "체크아웃 되돌리기",
      cancelled: "취소 되돌리기",
      no_show: "노쇼 되돌리기",
    },
    what: {
      checked_in: "체크인을",
      checked_out: "체크아웃을",
      cancelled: "예약 취소를",
      no_show: "노쇼 처리를",
    },
    done: {
      checked_in: "체크인을 되돌렸습니다: {{guest}}",
      checked_out: "체크아웃을 되돌렸습니다: {{guest}}",
      cancelled: "취소한 예약을 되살렸습니다: {{guest}}",
      no_show: "노쇼 처리를 되돌렸습니다: {{guest}}",
    },
    notDone: "되돌리지 못했습니다",
    anyway: "그래도 되돌리기",
    refused: {
      room_full:
        "그사이 {{date, day}}에 {{room}} 객실이 찼습니다. 그날 객실을 먼저 비워 주세요.",
      changed_elsewhere: "그사이 예약 내용이 바뀌었습니다. 먼저 확인해 주세요.",
      cancelled_on_channel:
        "{{channel}}에서도 취소된 예약입니다. 손님이 오신다면 새로 등록해 주세요.",
    },
  },
  units: {
    unassigned: "미배정",
    someUnassigned: "미배정 {{count}}",
    unassignedMeans:
      "숙박 기간 내내 비는 호수(침대)가 없습니다. ‘객실 이동’에서 중간부터 옮기거나, 고정된 다른 손님을 옮겨 주세요.",
    from: "{{date}}부터 {{place}}",
    then: "이동 후",
    pickOther: "다른 호수 고르기",
  },
  moving: {
    action: "객실 이동",
    title: "객실 이동",
    confirm: "옮기기",
    anyway: "그래도 옮기기",
    keeps: "날짜와 금액은 그대로입니다.",
    keepsOnChannel:
      "날짜와 금액은 그대로이고, {{channel}}에는 전달되지 않습니다.",
    nights: "옮길 기간",
    whole: "전체 기간",
    part: "중간부터",
    firstNight: "옮기는 날",
    replaces: "{{date}}에 잡아 둔 이동({{place}})은 없어집니다.",
    to: "옮길 객실",
    full: "{{date}} 마감",
    tooFew: "{{date}} 빈자리 부족 ({{units}}개 필요)",
    sameRoom: "같은 객실, 다른 번호",
    holds: "최대 {{most}}명",
    tooSmall: "최대 {{most}}명인데 일행은 {{party}}명",
    noneFree: "이 기간 내내 비어 있는 객실이 없습니다.",
    howMany: "객실·침대 수",
    anyUnit: "자동 배정",
    pickUnits:
      "{{units}}개까지 고를 수 있고, 고르지 않으면 자동으로 배정됩니다.",
    swapUnits: "뺄 번호를 누른 다음 새 번호를 눌러 주세요.",
    givesWay: "지금 {{names}}에 배정된 예약은 다른 번호로 옮겨집니다.",
    done: "객실을 옮겼습니다: {{guest}} → {{place}}",
    doneFrom: "{{date}}부터 객실을 옮깁니다: {{guest}} → {{place}}",
  },
  drop: {
    action: "하나 빼기",
    title: "예약에서 하나를 뺄까요?",
    means: "뺀 자리는 숙박 기간 내내 다시 판매됩니다.",
    meansFrom: "뺀 자리는 {{date}}부터 다시 판매됩니다.",
    which: "뺄 번호",
    amountStays:
      "금액은 그대로입니다. 일부를 돌려주려면 ‘수정’에서 금액을 바꿔 주세요.",
    done: "하나를 뺐습니다. 남은 예약: {{left}}",
  },
  clash: {
    sharing:
      "{{room}} 예약과 {{others}} 예약은 같은 공간을 써서 같은 날 함께 받을 수 없습니다.",
    closure: "{{dates}} {{room}} 판매를 막아 두어 이 객실도 막혀 있습니다",
    pickRoomFrom:
      "{{date}}부터 비어 있는 객실입니다. 그 전날까지는 그대로 둡니다. 채널에는 전달되지 않으니 손님께 따로 알려 주세요.",
    movePart: "중간부터 옮기기",
  },
  detail: {
    stay: "예약 정보",
    payment: "결제",
    history: "변경 내역",
    owed: "받을 금액",
    discounted: "금액에 반영됨",
    netMeans: "채널 수수료를 이미 뺀 금액입니다.",
    locked:
      "날짜처럼 {{channel}}에서 받은 내용은 그쪽에서만 바꿀 수 있습니다. 빠진 내용은 ‘수정’에서 채울 수 있습니다.",
    byHand:
      "직접 입력한 예약입니다. {{channel}}에서 받은 내용은 아직 없습니다.",
    addNights: "숙박 연장",
    toInbox: "확인하러 가기",
    tellOwner: "사장님께 알려 주세요.",
  },
  feed: {
    title: "한 팀의 예약이 맞나요?",
    why: "{{channel}} 달력은 마감된 날짜만 알려 줍니다. 실제와 다르면 바로잡아 주세요.",
    split: {
      action: "두 팀으로 나누기",
      date: "두 번째 팀 입실일",
      confirm: "나누기",
      done: "두 예약으로 나눴습니다",
    },
    join: {
      before: "앞 예약과 합치기",
      after: "뒤 예약과 합치기",
      title: "예약을 합칠까요?",
      message: "{{dates}} 예약과 합쳐 한 팀의 예약으로 만듭니다.",
      confirm: "합치기",
      done: "한 예약으로 합쳤습니다",
    },
    ownBlock: {
      action: "내가 막은 날",
      title: "손님이 없는 날인가요?",
      message:
        "{{dates}}, 이 기간을 더는 예약으로 세지 않고, 여기서는 빈방으로 바뀝니다.",
      confirm: "내가 막은 날로 처리",
    },
  },
  ownBlock: {
    label: "직접 막은 날",
    title: "{{channel}}에서 직접 막은 날",
    means:
      "손님 없이 채널에서만 막아 둔 날짜입니다. 여기서는 객실을 차지하지 않아 예약을 받을 수 있습니다.",
    forStaff:
      "사장님이 {{channel}}에서 막아 둔 날짜입니다. 여기서는 객실을 차지하지 않아 예약을 받을 수 있습니다.",
    undo: "예약으로 되돌리기",
    undoMeans:
      "실제로는 손님이 오나요? 되돌리면 이 날짜가 {{channel}} 예약으로 들어갑니다.",
    ended: "날짜가 지났거나 {{channel}}에서 풀려, 지금은 막은 날이 아닙니다.",
    marked: "직접 막은 날로 처리했습니다",
    undone: "예약으로 되돌렸습니다",
  },
  inputs: {
    title: "이 예약으로 받은 원문",
    route: {
      message: "문자·메일",
      file: "채널 파일의 행",
      feed: "예약 피드",
      list: "예약 장부의 행",
      hand: "직접 입력",
    },
    wrongRoom: "객실이 틀렸나요? 객실 연결 고치기",
  },
  form: {
    view: "보기",
    free: "빈방",
    freeRooms: "{{total}}개 중 {{count}}개 가능",
    allRooms: "객실 {{count}}개 모두 보기",
    pickChannel: "예약이 들어온 채널을 골라 주세요.",
    pickRoom: "객실을 골라 주세요",
    pickOther: "다른 객실이나 날짜를 골라 주세요.",
    refused: "저장하지 못했습니다. 다른 객실이나 날짜를 골라 주세요.",
    roomPrice: "객실 요금",
    usePrice: "계산된 요금 {{amount}} 적용",
    estimate:
      "예상 금액입니다. 직접 입력하지 않으면 연결된 뒤 다시 계산합니다.",
    checkedOnDevice:
      "이 기기에 보관된 예약으로 확인했습니다. 연결되면 다시 확인합니다.",
    notChecked:
      "이 날짜의 예약은 기기에 없습니다. 연결되면 빈방인지 확인합니다.",
    locked:
      "객실과 날짜처럼 {{channel}}에서 받은 내용은 바꿀 수 없습니다. 빠진 내용만 채워 주세요.",
    byHand:
      "직접 입력한 예약입니다. {{channel}}에서 내용을 받기 전까지는 고칠 수 있습니다.",
    whichChannel: "어느 채널인가요?",
    externalIdHint:
      "적어 두면 나중에 오는 문자가 이 예약에 정확히 반영됩니다. 없으면 객실, 날짜, 이름으로 찾습니다.",
    soldFor: "금액은 채널에서 판매된 금액입니다. 모르면 비워 두세요.",
    soldOver: {
      full: {
        title: "{{date}}에는 이 객실이 다 찼습니다",
        message:
          "그대로 저장할 수 있습니다. 같은 예약이 이름 없이라도 이미 들어와 있으면 그 예약을 채우고, 아니면 중복 예약으로 표시됩니다.",
      },
      doubt: {
        title: "{{date}}은 확인 중인 날짜입니다",
        message:
          "‘확인할 일’에 있는 내용이 바로 이 예약일 수 있습니다. 그대로 저장할 수 있습니다.",
      },
    },
    yoursKept: "입력한 내용은 그대로 있습니다. 확인하고 다시 저장해 주세요.",
  },
  warning: {
    too_many_guests:
      "최대 {{maxGuests}}명 객실입니다. 그대로 저장할 수는 있습니다.",
    open_question:
      "{{channel}}에서 온 내용 중 아직 확인하지 않은 것이 이 날짜와 겹칠 수 있습니다. 그대로 저장할 수는 있습니다.",
    closed_on_channel:
      "{{channel}}에서 손님 없이 막아 둔 날짜가 들어 있습니다. 그대로 저장할 수는 있습니다.",
  },
  doubt: {
    label: "확인 중",
    title: "이미 팔렸을 수 있는 날짜입니다",
    cause: {
      closed_nights:
        "{{channel}}에서 이 날짜가 막혔는데, 손님이 있는지는 아직 모릅니다.",
      still_listed: "여기서는 취소된 예약이 {{channel}}에는 남아 있습니다.",
      returned:
        "{{channel}}에서 풀렸던 날짜가 다시 찼습니다. 같은 손님인지 새 손님인지는 아직 모릅니다.",
      unmapped_room:
        "{{channel}}에서 처음 보는 객실 이름으로 예약이 왔습니다. 이 객실로 보입니다.",
      unreadable: "{{channel}}에서 예약이 왔지만 내용을 다 읽지 못했습니다.",
      ambiguous:
        "{{channel}}에서 온 예약이 새 예약인지, 이미 있는 예약인지 아직 모릅니다.",
      change_unsure:
        "{{channel}}에서 날짜 변경이 왔는데, 가장 최근 내용인지 확실하지 않습니다.",
      other: "{{channel}}에서 온 예약이 확인을 기다리고 있습니다.",
    },
    mayBeSold: "{{date}}, {{channel}}에서 팔렸을 수 있습니다",
    refused:
      "저장하지 않았습니다. {{date}}, {{channel}}에서 팔렸을 수 있습니다",
    open: "확인하러 가기",
    askOwner: "사장님께 확인을 요청해 두었습니다. 예약 전에 여쭤봐 주세요.",
    answerLater: "서버에 다시 연결되면 ‘확인할 일’에서 답할 수 있습니다.",
    bookAnyway: "그래도 예약",
    count: "팔렸을 수 있어 잡아 둔 날짜 {{count}}건",
  },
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
  offline: { age: "{{age}} 기준", waiting: "보낼 변경 {{count}}건" },
  notSaved: {
    label: "저장 안 됨",
    reminder: "다시 저장해야 할 예약이 {{count}}건 있습니다",
    moveAgain: "객실 다시 고르기",
    move: "객실 이동: {{place}}",
    moveFrom: "{{date}}부터 객실 이동: {{place}}",
    nothingLeft: "직접 되돌린 변경이라 다시 저장할 내용이 없습니다.",
    rebook: "다시 예약",
    review: "확인하고 저장",
    applyAgain: "다시 적용",
    discard: "버리기",
    discardTitle: "저장 안 된 내용을 버릴까요?",
    discardMessage:
      "{{guest}} 예약에 입력한 내용을 이 기기에서 지웁니다. 서버에 있는 내용은 그대로입니다.",
  },
  signOut: {
    title: "아직 보내지 못한 변경이 {{count}}건 있습니다",
    message:
      "다른 기기에서는 보이지 않고, 그사이 객실이 팔릴 수 있습니다. 이 기기에서 다시 로그인할 때까지 보관해 둡니다.",
    confirm: "그래도 로그아웃",
    stay: "로그인 유지",
  },
  history: {
    by: { system: "자동", import: "예약 장부 가져오기" },
    created: "예약 접수: {{facts}}",
    status: "상태 변경: {{from}} → {{to}}",
    changed: "{{field}} 변경: {{from}} → {{to}}",
    set: "{{field}} 입력: {{to}}",
    cleared: "{{field}} 삭제: {{from}}",
    overbooked: { on: "다른 예약과 겹쳤습니다", off: "중복 예약이 풀렸습니다" },
    pending: { on: "채널의 확정을 기다립니다", off: "확정 대기가 끝났습니다" },
    missing: {
      on: "채널 달력에서 사라졌습니다",
      off: "사라짐 표시를 해제했습니다",
    },
    unitClash: {
      on: "다른 손님과 호수가 겹쳤습니다",
      off: "호수 겹침이 풀렸습니다",
    },
    unitPinned: {
      on: "직접 배정해서 자동으로 바뀌지 않습니다",
      off: "자동 배정으로 바꿨습니다",
    },
    movedWhole: "전체 기간 이동: {{from}} → {{to}}",
    moveMade: "{{date}}부터: {{place}}",
    moveGone: "{{date}} 객실 이동 취소: {{place}}",
    released: {
      on: "{{date}}부터 남은 날짜를 다시 판매합니다",
      off: "{{date}}부터 남은 날짜를 다시 잡았습니다",
    },
    amountIsNet: {
      on: "수수료를 뺀 금액으로 바뀌었습니다",
      off: "수수료를 포함한 금액으로 바뀌었습니다",
    },
  },
  note: {
    other: "예약 정보가 바뀌었습니다",
    vanished: "채널 달력에서 빠진 예약입니다.",
    returned: "채널 달력에 다시 나타났습니다.",
    nights_reopened: "채널에서 이 날짜를 다시 열었습니다.",
    split: "한 예약을 둘로 나눴습니다.",
    joined: "두 예약을 하나로 합쳤습니다.",
    own_block: "손님이 아니라 직접 막은 날이었습니다.",
    taken_over: "손님 정보가 담긴 예약이 이 날짜를 넘겨받았습니다.",
    replaced: "예약 {{externalId}} 건으로 바뀌었습니다.",
    replaces: "예약 {{externalId}} 건을 대신합니다.",
    restored: "예약을 되살렸습니다.",
    moved: "객실을 옮겼습니다. 날짜와 금액은 그대로입니다.",
    undone: "바로 전 처리를 되돌렸습니다.",
    foreign_amount: "채널이 다른 통화로 금액을 보냈습니다: {{amount}}",
    imported: "파일에서 가져왔습니다.",
  },
  errors: {
    release_too_early:
      "체크아웃하거나 노쇼로 처리한 뒤에 다시 판매할 수 있습니다",
    not_movable: "취소된 예약은 옮길 수 없습니다",
    move_outside_stay: "{{date, day}}은 이제 이 예약의 숙박일이 아닙니다",
    nothing_to_undo: "여기서 직접 바꾼 상태가 아니라 되돌릴 수 없습니다",
    cancelled_on_channel:
      "채널에서도 취소된 예약입니다. 손님이 오신다면 새로 등록해 주세요",
    set_by_channel: "채널에서 받은 내용이라 여기서는 바꿀 수 없습니다",
    not_from_closed_nights:
      "이제는 나누거나 합치거나 막은 날로 바꿀 수 없는 예약입니다",
    cancel_of_listed:
      "이미 목록에 있던 예약이라 취소하지 않았습니다. 손님이 정말 오지 않을 때만 다시 적용해 주세요",
    number_taken: "이 예약번호의 예약이 이미 있습니다",
    status_move: "지금 예약 상태에서는 할 수 없습니다",
    no_show_too_early: "노쇼는 입실일이 지난 뒤에 처리할 수 있습니다",
  },
};
