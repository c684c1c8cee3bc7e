export default {
  form: {
    view: "보기",
    free: "빈방",
    freeRooms: "{{total}}개 중 {{count}}개 가능",
    pickRoom: "객실을 골라 주세요",
    pickAnotherRoom: "저장하지 못했습니다. 다른 객실을 골라 주세요.",
    pickOther: "다른 객실이나 날짜를 골라 주세요.",
    refused: "저장하지 못했습니다. 다른 객실이나 날짜를 골라 주세요.",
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
        title: "{{date}}에는 이 객실 예약이 마감되었습니다",
        message:
          "그대로 저장할 수 있습니다. 같은 예약이 이름 없이라도 이미 들어와 있으면 그 예약을 채우고, 아니면 중복 예약으로 표시됩니다.",
      },
      doubt: {
        title: "{{date}}은 확인 중인 날짜입니다",
        message:
          "‘확인할 일’에 있는 내용이 바로 이 예약일 수 있습니다. 그대로 저장할 수 있습니다.",
      },
    },
  },
  elsewhere: {
    bothKept:
      "아래 변경도, 내가 입력한 내용도 그대로 남습니다. 확인하고 다시 저장해 주세요.",
    pick: "양쪽에서 서로 다르게 고친 곳이 {{count}}군데 있습니다. 남길 쪽을 고르고 다시 저장해 주세요. 나머지는 모두 그대로 남습니다.",
    cancelled:
      "이 예약은 그사이 취소되었습니다. 저장해도 취소가 풀리지는 않습니다.",
    locked:
      "{{part}}: 이제 채널에서 받은 내용을 따르므로, 입력한 내용({{value}})은 저장하지 않습니다.",
    which: "{{part}}: 남길 쪽",
    part: { dates: "날짜", place: "객실", party: "인원", payment: "결제" },
    side: {
      mine: "내가 입력한 내용",
      theirs: "먼저 저장된 내용",
      once: "같은 돈 (한 번만 기록)",
      both_memo: "둘 다 남기기",
      both: "둘 다 받음 (합계)",
    },
  },
  redo: {
    title: "{{guest}} 예약에 적용할까요?",
    changed: "그사이 바뀐 내용",
    left: "적용할 내용",
    barred: "이제는 적용할 수 없는 내용",
    apply: "적용",
    saveAndApply: "저장하고 적용",
    onlyEdit: "입력한 내용만 저장",
    whichMoney: "이 예약에 따로 기록된 금액이 있습니다. 같은 돈인가요?",
    sameMoney: "같은 돈: 한 번만 기록",
    moreMoney: "다른 돈: 더해서 기록",
    totals: "받은 금액 합계 {{paid}}",
    totalsRefunded: "받은 금액 합계 {{paid}}, 환불 {{refunded}}",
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
  offline: { age: "{{age}} 기준", waiting: "보낼 변경 {{count}}건" },
  notSaved: {
    label: "저장 안 됨",
    reminder: "다시 저장해야 할 예약이 {{count}}건 있습니다",
    moveAgain: "객실 다시 고르기",
    move: "객실 이동: {{place}}",
    moveFrom: "{{date}}부터 객실 이동: {{place}}",
    nothingLeft: "직접 되돌린 변경이라 다시 저장할 내용이 없습니다.",
    paid: "{{amount}} 받음",
    refunded: "{{amount}} 환불",
    barred: "이제는 적용할 수 없습니다. {{reason}}",
    nowStatus: "지금은 ‘{{status}}’ 상태입니다",
    doneElsewhere: "다른 곳에서 이미 처리해서 다시 저장할 내용이 없습니다.",
    freeFirst: "그 날짜를 먼저 비운 뒤 다시 적용하거나, 버려 주세요.",
    gone: "이 예약이 서버에 남아 있지 않습니다",
    refusedAgain:
      "이번에도 저장하지 못했습니다. 목록에서 이유를 확인해 주세요.",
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
};
