import calendar from "./deskCalendar.js";
import form from "./deskForm.js";
import list from "./deskList.js";
import money from "./deskMoney.js";

export default {
  ...calendar,
  ...form,
  ...list,
  money,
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
    refundedAmount: "환불한 금액",
    paymentMethod: "결제 수단",
    payBy: "입금 기한",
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
      message: "{{dates}} 예약입니다. 두 번 눌렸을 수 있어 한 번 더 여쭙니다.",
    },
    checkOut: {
      title: "{{guest}} 손님을 지금 체크아웃할까요?",
      message: "{{dates}} 예약입니다. 두 번 눌렸을 수 있어 한 번 더 여쭙니다.",
    },
    owingCheckIn: {
      title: "{{guest}} 체크인",
      message: "{{place}}",
    },
    owingCheckOut: {
      title: "{{guest}} 체크아웃",
      message: "{{place}}",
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
    mayBeTwo:
      "캘린더에는 이어진 두 예약이 하나로 보일 수 있으니, 그 날짜에 오는 다른 손님이 없는지 먼저 확인해 주세요.",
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
      "금액은 그대로입니다. 일부를 돌려주려면 ‘수정’에서 금액을 낮춘 뒤 환불을 기록해 주세요.",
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
    discountId: { on: "할인을 적용했습니다", off: "할인이 빠졌습니다" },
    channelId: {
      on: "판매한 채널의 예약으로 옮겼습니다",
      off: "채널 예약에서 뺐습니다",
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
    unknown: "처리하지 못했습니다. 계속되면 앱을 업데이트해 주세요",
    refund_over_paid: "받은 금액보다 많이 환불할 수는 없습니다",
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
