export default {
  kinds: {
    overbooked: "중복 예약",
    close_by_hand: "방막기",
    unmapped_room: "객실 확인",
    unreadable: "읽기 실패",
    held: "보류",
    missing: "사라진 예약",
    ambiguous: "같은 예약?",
    still_listed: "취소 확인",
    closed_nights: "막힌 날짜",
    unpaid: "미입금",
    restored: "백업 복원",
  },
  filter: "종류",
  emptyTitle: "확인할 일이 없습니다",
  empty:
    "중복 예약, 직접 막아야 할 날짜, 읽지 못한 문자가 생기면 여기에 모아 드립니다.",
  noneOfThese: "여기는 모두 처리했습니다.",
  showAll: "남은 {{count}}건 모두 보기",
  showMore: "더 보기 ({{count}}건 남음)",
  pasteShort: "붙여넣기",
  settled: "처리했습니다",
  oneMoreQuestion: "확인할 일이 하나 더 생겼습니다",
  noName: "이름 미확인",
  bookingNumber: "예약번호 {{externalId}}",
  originalText: "받은 원문",
  someChannel: "이 채널",
  sent: "{{channel}}에서 온 내용",
  ownRow: "예약 장부에 적힌 내용",
  read: "읽어 낸 내용",
  messageKinds: { booked: "새 예약", changed: "변경", cancelled: "취소" },
  nightsHeld: "두 번 팔리지 않도록, 답하실 때까지 잡아 둡니다.",
  nightsNotHeld: "잡아 두지 않은 날짜라 지금도 판매될 수 있습니다.",
  cancel: {
    one: "예약 취소",
    short: "예약 취소",
    all: "{{count}}건 모두 취소",
    ask: "이 예약({{guest}})을 취소할까요?",
    askMany: "예약 {{count}}건을 모두 취소할까요?",
    next: "다음 손님",
    askReported: {
      title: "이 예약을 취소할까요?",
      message: "그 날짜는 다시 판매됩니다. 기록은 남습니다.",
      confirmLabel: "예약 취소",
      cancelLabel: "돌아가기",
    },
    onlyHere:
      "그 날짜는 다시 판매됩니다. 채널에서는 취소되지 않으니 채널에서도 꼭 확인하세요.",
    tellGuest: "손님께 자동으로 안내되지 않습니다. 먼저 연락해 주세요.",
    done: "취소했습니다. 기록은 남아 있습니다",
  },
  discard: {
    label: "버리기",
    ask: "이 내용을 버릴까요?",
    means:
      "예약 목록은 그대로입니다. 실제 예약이라면 목록에서 빠지게 되니 한 번 더 확인하세요.",
  },
  ignoreCancellation: {
    label: "취소하지 않기",
    ask: "이 취소를 무시할까요?",
    means: "예약은 그대로 남고, 그 날짜도 계속 잡아 둡니다.",
  },
  ignoreChange: {
    label: "바꾸지 않기",
    ask: "이 변경을 무시할까요?",
    means:
      "예약 목록은 그대로입니다. 객실이나 날짜가 실제로 바뀌었어도 목록에는 반영되지 않습니다.",
  },
  overbooked: {
    title: "{{date}} {{room}} 예약이 겹쳤습니다",
    message:
      "객실 수보다 예약이 많습니다. 한 팀을 다른 객실로 옮기거나 취소해 주세요. 손님과 채널에는 따로 알려야 합니다.",
    cameLater: "나중에 들어온 예약",
    move: "빈 객실로 옮기기",
    moveShort: "빈 객실로 옮기기",
    pickRoom:
      "숙박 기간 내내 비어 있는 객실입니다. 채널에는 전달되지 않으니 손님께 따로 알려 주세요.",
    moved: "{{room}} 객실로 옮겼습니다",
    moveAnyway: "그래도 옮기기",
    noFreeRoom: "이 날짜에는 일행이 들어갈 빈 객실이 없습니다",
    closure: "{{dates}} 판매를 막아 둔 객실입니다",
    askOwnBlock: {
      title: "이 날짜에 오는 손님이 없나요?",
      message: "채널에서 들어온 이 건을 예약에서 뺍니다.",
      confirmLabel: "제가 막은 날짜예요",
    },
    ownBlock: "손님이 아니라 제가 막은 날짜예요",
    ownBlockMeans:
      "채널에서 직접 막으신 날짜일 때 고르세요. 나중에 들어온 예약을 목록에서 빼며, 되돌릴 수 있습니다.",
  },
  restored: {
    title: "{{time}} 상태로 되돌렸습니다",
    message:
      "백업을 복원했습니다. 캘린더 링크와 메일함은 자동으로 다시 읽습니다. 나머지는 직접 확인해 주세요.",
    bookings:
      "그 뒤에 전화, 현장, 문자로 받은 예약과 변경, 취소는 다시 입력해 주세요.",
    members:
      "직원과 비밀번호는 복원 직전 그대로입니다. 명단이 맞는지 봐 주세요.",
    links:
      "새로 발급한 주소는 그대로입니다. 그 뒤에 추가하거나 바꾼 채널과 객실 연결은 다시 해 주세요.",
    oldMembers:
      "직원과 비밀번호도 백업 때로 돌아갔습니다. 그 뒤에 그만둔 직원은 다시 내보내 주세요.",
    oldLinks:
      "비밀 주소도 백업 때로 돌아갔습니다. 새로 발급했던 주소는 다시 발급하고, 추가했던 링크는 다시 연결해 주세요.",
    lost: "목록에 없거나 객실·날짜가 다른 예약",
    openStaff: "직원 보기",
    openChannels: "채널 보기",
    checked: "확인했습니다",
    checkedMeans: "이 안내는 다시 볼 수 없습니다.",
  },
  unpaid: {
    title: "{{guest}} 손님, {{amount}} 미입금",
    message:
      "{{date}}까지 입금하기로 한 예약입니다. 정하실 때까지 객실은 잡아 둡니다.",
    paid: "입금됐어요",
    paidMeans: "전액이든 예약금이든 받은 만큼 기록하고, 예약은 그대로 둡니다.",
    extend: "더 기다리기",
    extendMeans: "입금 기한을 새로 정합니다. 그날도 지나면 다시 알려 드립니다.",
    newDate: "새 입금 기한",
    extended: "{{guest}} 손님의 입금을 {{date}}까지 기다립니다",
    cancelMeans: "그 날짜는 다시 판매되고 기록은 남습니다.",
  },
  missing: {
    title: "{{channel}} 달력에서 예약 {{count}}건이 사라졌습니다",
    message:
      "취소됐을 수도, 채널 오류일 수도 있습니다. 답하시기 전에는 취소하지 않으니 {{channel}}에서 확인해 주세요.",
    keep: "예약 유지",
    keepAll: "모두 유지",
    keepMeans: "예약은 목록에 그대로 남고, 객실도 계속 잡아 둡니다.",
    cancelMeans:
      "그 날짜는 다시 판매되고 기록은 남습니다. {{channel}}에서는 취소되지 않습니다.",
    checkedIn:
      "이미 입실한 손님은 취소할 수 없습니다. 나가셨다면 체크아웃해 주세요.",
    feed_emptied: {
      message:
        "달력이 통째로 비었습니다. 채널 오류로 그럴 때가 있어 취소하지 않았고, 다시 나타나면 저절로 정리됩니다. {{channel}}에서 확인해 주세요.",
    },
    no_stays: {
      message:
        "달력의 예약이 한꺼번에 모두 없어졌습니다. 취소보다는 채널 오류로 보여 그대로 두었습니다. {{channel}}에서 확인해 주세요.",
    },
    mass: {
      message:
        "달력의 예약 대부분이 한꺼번에 없어졌습니다. 취소보다는 채널 오류로 보여 그대로 두었습니다. {{channel}}에서 확인해 주세요.",
    },
    under_export: {
      message:
        "이 날짜가 찼다고 {{channel}}에 알려 둔 상태입니다. 그러면 자기 손님을 달력에서 빼는 채널이 있어, 손님은 그대로 오실 수 있습니다. {{channel}}에서 확인해 주세요.",
    },
    blinking: {
      message:
        "전에도 사라졌다 돌아온 적이 있는 예약인데, 이번에는 한참 동안 보이지 않습니다. 아직 취소하지 않았으니 {{channel}}에서 확인해 주세요.",
    },
    dropped: {
      message:
        "손님이 이미 와 계실 수 있거나, 전에 유지하셨는데도 계속 보이지 않는 예약입니다. 그래서 취소하지 않고 여쭙니다. {{channel}}에서 확인해 주세요.",
    },
    partly_reopened: {
      title: "{{channel}}에서 예약의 일부 날짜가 다시 열렸습니다",
      message:
        "나머지 날짜는 아직 막혀 있지만, 우리 쪽에서 막았거나 다른 손님이 예약해서일 수도 있습니다. 숙박일을 줄인 것인지 취소한 것인지 {{channel}}에서 확인해 주세요.",
      keep: "남은 날짜만 유지",
      keepMeans:
        "아직 막혀 있는 날짜만 예약으로 남기고, 열린 날짜는 다시 판매합니다.",
    },
    dates_differ: {
      title: "{{channel}} 달력에 이 예약의 날짜가 다 나오지 않습니다",
      message:
        "문자나 파일로 받은 날짜 중에 달력에는 비어 있는 날이 있습니다. 변경되거나 취소됐을 수 있으니 {{channel}}에서 확인해 주세요.",
    },
    not_in_order: {
      title: "{{channel}} 예약에서 이 객실이 빠졌습니다",
      message:
        "가장 최근에 온 내용에 이 객실이 없거나, 그 상품을 ‘객실 아님’으로 바꾸셨습니다. 아직 취소하지 않았으니 {{channel}}에서 확인해 주세요.",
    },
  },
  unmapped: {
    title: "‘{{code}}’ 상품은 어느 객실인가요?",
    message:
      "{{channel}}에서 온 {{count}}건이 기다리고 있습니다. 객실을 고르면 그 객실로 들어가고, 다음부터는 묻지 않습니다.",
    mapped: "‘{{code}}’ 상품을 {{room}} 객실에 연결했습니다",
    addRoom: "객실 추가",
    askNotARoom: "‘{{code}}’ 상품은 객실이 아닌가요?",
    notARoomMeans:
      "바비큐나 대여 물품일 때 골라 주세요. 앞으로 이 상품의 예약은 목록에 넣지 않습니다. 채널 화면에서 되돌릴 수 있습니다.",
  },
  stillListed: {
    cancelled: {
      title: "취소한 예약이 {{channel}}에는 남아 있습니다",
      message:
        "{{channel}} 달력에는 이 날짜가 아직 예약으로 나옵니다. 어느 손님인지 채널에서 확인하세요.",
    },
    returned: {
      title: "{{channel}}에서 풀렸던 날짜가 다시 찼습니다",
      message:
        "달력에서 빠져 취소된 예약인데, 한 시간 넘게 지나 같은 날짜가 다시 찼습니다. 같은 손님인지 {{channel}}에서 확인하세요.",
    },
    news: {
      title: "취소된 예약의 소식이 {{channel}}에서 왔습니다",
      message:
        "여기서는 취소된 예약인데, {{channel}}에서는 손님이 오는 것으로 보냈습니다. 채널에서 확인하세요.",
    },
    restore: "같은 손님, 예약 되살리기",
    restoreMeans: "이름, 결제, 메모 그대로 예약이 다시 확정됩니다.",
    newGuest: "새 손님이에요",
    newGuestMeans: "이 날짜에 새 예약을 넣고, 이전 예약은 취소로 둡니다.",
    dismiss: "취소로 두기",
    dismissMeans: "오는 손님이 없는 것으로 보고, 이 날짜를 다시 판매합니다.",
  },
  closedNights: {
    title: "이 날짜에 {{room}} 손님이 있나요?",
    message:
      "{{channel}}에서 이 날짜가 막혔습니다. 달력만으로는 팔린 것인지 직접 막으신 것인지 알 수 없습니다.",
    book: "네, 예약으로 넣기",
    bookMeans:
      "이 날짜가 {{channel}} 예약으로 들어갑니다. 손님 이름은 나중에 채울 수 있습니다.",
    dismiss: "아니요, 막아 둔 날짜예요",
    dismissMeans:
      "{{channel}}에서 직접 막은 날로 표시합니다. 여기서는 예약을 받을 수 있습니다.",
    long: {
      message:
        "{{channel}}에서 30박 넘게 한꺼번에 막혔습니다. 대개는 직접 막으신 경우지만 장기 숙박일 수도 있습니다.",
    },
    beside_closure: {
      message:
        "{{channel}}에서 길게 막혀 있던 기간에 이 날짜가 더해졌습니다. 달력만으로는 팔린 것인지 직접 막으신 것인지 알 수 없습니다.",
    },
    under_closure: {
      message:
        "{{channel}}에서 길게 막혀 있던 기간이 풀렸는데 이 날짜만 남았습니다. 손님이 있을 수 있습니다.",
    },
    lingering: {
      message:
        "여기서는 다시 빈방이 됐고 {{channel}}에서도 그 내용을 읽어 갔는데, 아직 막혀 있습니다. 그사이 팔렸을 수 있습니다.",
    },
    block_changed: {
      message:
        "직접 막은 날로 표시하셨던 기간이 {{channel}}에서 달라졌습니다. 손님이 예약했을 수 있습니다.",
    },
    vacated: {
      message:
        "예약이 다른 날짜나 객실로 옮겨 갔는데, 한 시간이 지나도 {{channel}}에서는 원래 날짜가 막혀 있습니다. 새 손님이 예약했을 수 있습니다.",
    },
    copy: {
      title: "{{channel}}에서 {{room}} 객실이 또 팔렸나요?",
      message:
        "찼다고 알려 준 바로 그 날짜가 {{channel}} 달력에 막힌 것으로 나옵니다. 우리가 막은 날짜를 그대로 보여 주는 것일 수도, 그쪽 손님이 따로 있는 것일 수도 있습니다. {{channel}}에 예약이 있는지 확인해 주세요.",
      book: "네, 손님이 따로 있어요",
      bookMeans:
        "{{channel}} 예약을 하나 더 넣습니다. 빈방이 없으면 중복 예약으로 표시됩니다.",
      dismiss: "아니요, 우리가 막은 날짜예요",
      dismissMeans:
        "예약을 넣지 않습니다. 우리가 막은 날짜를 그대로 보여 주는 채널로 기억하고, 다시 묻지 않습니다.",
    },
    other_channel: {
      title: "다른 손님인가요, {{other}} 예약과 같은 건가요?",
      message:
        "새로 연결한 {{channel}} 달력에 아래 예약과 똑같은 날짜가 있습니다. 두 사이트가 서로의 달력을 가져오고 있는 것 같습니다.",
      unlinkTitle: "두 사이트의 연결을 끊어 주세요",
      unlink:
        "{{channel}}, {{other}} 두 곳에서 각각 가져온 달력 목록을 열어, 상대 사이트의 달력은 지우고 우리 달력만 남겨 주세요.",
      book: "다른 손님, 예약으로 넣기",
      bookMeans:
        "{{channel}} 예약을 하나 더 넣습니다. 빈방이 없으면 중복 예약으로 표시됩니다.",
      dismiss: "같은 예약이에요",
      dismissMeans: "예약을 더 넣지 않고, {{other}} 예약만 그대로 둡니다.",
    },
    evening: {
      title: "오늘 밤 {{room}} 손님이 있나요?",
      message:
        "{{channel}}에서 오후 5시 이후에 오늘 밤이 막혔습니다. 당일 예약일 수도, 그날 판매가 끝난 것일 수도 있습니다.",
      dismiss: "아니요, 오늘은 없어요",
      dismissMeans:
        "오늘 밤 예약을 받을 수 있습니다. 다음에 또 막히면 다시 여쭙니다.",
      always: "아니요, 매일 저녁 막혀요",
      alwaysMeans:
        "오늘 밤 예약을 받을 수 있고, 앞으로는 묻지 않습니다. 저녁에 들어온 당일 예약은 문자나 메일로만 알 수 있습니다.",
    },
    longer_on_link: {
      title: "이 손님이 이 날짜에도 묵나요?",
      message:
        "{{channel}} 달력에는 문자로 받은 것보다 숙박일이 더 많습니다. {{channel}}에서 날짜를 확인해 주세요.",
      book: "네, 달력의 날짜로 바꾸기",
      bookMeans: "예약 날짜를 달력에 나온 대로 바꿉니다.",
      dismiss: "아니요, 지금 날짜가 맞아요",
      dismissMeans: "예약은 그대로 두고, 이 날짜는 다시 판매합니다.",
    },
    two_links: {
      title: "이 예약이 {{room}} 객실도 쓰나요?",
      message:
        "아래 예약이 {{channel}}의 달력 두 곳에 나옵니다. 객실을 둘 잡았거나 옮기는 중일 수도, 같은 달력이 두 번 연결된 것일 수도 있습니다.",
      book: "네, 예약 하나 더 넣기",
      bookMeans: "{{room}} 객실에 예약을 하나 더 넣습니다.",
      dismiss: "아니요, 객실은 하나예요",
      dismissMeans: "예약은 그대로 두고, 객실을 더 잡아 두지 않습니다.",
    },
  },
  ambiguous: {
    title: "어느 예약의 내용인가요?",
    message:
      "{{channel}}에서 온 내용이 이미 있는 예약의 것일 수 있습니다. 맞는 예약을 고르면 두 번 넣지 않고 그 예약에 반영합니다.",
    join: "이 예약이에요",
    newStay: "모두 아니에요, 새 예약으로 넣기",
    newStayMeans: "별도의 예약으로 목록에 넣습니다.",
    cancellation: {
      title: "어느 예약이 취소됐나요?",
      message:
        "{{channel}}에서 온 취소에 맞는 예약이 여러 건입니다. 고르신 예약만 취소하고, 그 전에는 취소하지 않습니다.",
      join: "이 예약이 취소됐어요",
    },
    edited_row: {
      title: "고친 예약인가요, 새 예약인가요?",
      message:
        "장부의 한 줄이 이미 있는 예약과 비슷합니다. 그 예약을 장부에서 고치신 것일 수도, 다른 예약일 수도 있습니다.",
      join: "같은 예약이에요, 고치기",
      newStay: "새 예약이에요",
    },
    channel_stay: {
      title: "장부의 이 손님이 채널 예약의 손님인가요?",
      message:
        "장부의 한 줄이 이름 없이 들어온 채널 예약과 날짜가 겹칩니다. 같은 손님이면 두 번 넣지 않고 그 예약에 장부 내용을 채웁니다.",
      join: "네, 같은 손님이에요",
      newStay: "아니요, 다른 손님이에요",
    },
    which_guest: {
      title: "{{channel}} 달력에 나온 손님은 누구인가요?",
      message:
        "같은 날짜의 예약이 여러 건인데 달력에는 이름 없이 한 건만 나옵니다. 고르신 예약은 앞으로 이 달력을 따라가고, 나머지는 그대로 둡니다.",
    },
  },
  change: {
    shorten_checked_in: {
      title: "입실한 손님의 숙박일이 줄었다고 합니다",
      message:
        "{{channel}}에서 온 숙박일이 지금 예약보다 적습니다. 아직 줄이지 않았으니 손님께 확인해 보세요.",
      apply: "숙박일 줄이기",
      ask: "숙박일을 줄일까요?",
      applyMeans: "채널의 날짜로 바꾸고, 빠지는 날짜는 다시 판매합니다.",
    },
    change_unsure: {
      title: "어느 날짜와 객실이 맞나요?",
      message:
        "{{channel}}에서 온 변경이 파일이나 다른 문자의 내용과 다른데, 어느 쪽이 최신인지 확실하지 않습니다. {{channel}}에서 확인해 주세요.",
      apply: "받은 내용으로 바꾸기",
      ask: "예약을 바꿀까요?",
      applyMeans: "예약을 받은 내용대로 옮기고, 비는 날짜는 다시 판매합니다.",
    },
    dismiss: "지금 예약 그대로 두기",
    dismissMeans: "이 변경은 반영하지 않고, 지금 날짜를 계속 잡아 둡니다.",
  },
  held: {
    unverified_sender: {
      title: "{{channel}}에서 보낸 메일이 맞나요?",
      message:
        "보낸 곳을 확인할 수 없어 아직 반영하지 않았습니다. 채널에서 예약을 먼저 확인하세요.",
    },
    channel_paused: {
      title: "{{channel}} 연동이 멈춰 있습니다",
      message:
        "중지한 동안 들어온 내용입니다. 연동을 다시 시작하면 반영됩니다.",
    },
    channel_not_connected: {
      title: "{{channel}} 연결이 필요합니다",
      message: "연결하지 않은 채널의 예약이라 아직 목록에 넣지 않았습니다.",
    },
    cancel_unsure: {
      title: "이 예약이 취소된 게 맞나요?",
      message:
        "{{channel}}에서 취소가 왔지만, 이 예약의 취소인지 또는 가장 최근 내용인지 확실하지 않습니다. 채널에서 먼저 확인하세요.",
    },
    cancel_checked_in: {
      title: "이미 입실한 손님의 취소가 들어왔습니다",
      message:
        "아직 취소하지 않았습니다. 손님이나 {{channel}}에 확인해 보세요.",
    },
    apply: "맞아요, 반영하기",
    applyMeans: "예약을 목록에 넣거나, 이미 있으면 내용을 고칩니다.",
    applyNow: "이 건만 반영하기",
    applyNowMeans: "이 건만 목록에 반영하고, 연동은 멈춘 채로 둡니다.",
    applyCancellation: "취소 반영하기",
    applyCancellationMeans: "예약을 취소하고, 그 날짜는 다시 판매합니다.",
    replacement: "대신 들어온 예약",
    applyReplacement: "새 예약으로 바꾸기",
    applyReplacementMeans: "이전 예약은 취소하고 새 예약을 넣습니다.",
    connectMeans: "연결하면 기다리던 내용이 바로 반영됩니다.",
    openChannel: "채널 열기",
    openChannelMeans: "거기서 다시 시작하면 기다리던 내용이 모두 반영됩니다.",
  },
  byHand: {
    close: "{{channel}}에서 방을 막아 주세요",
    reopen: "{{channel}}에서 방을 다시 열어 주세요",
    mixed: "{{channel}}에 막을 날짜와 다시 열 날짜가 있습니다",
    counts: "{{channel}} 잔여 수량을 맞춰 주세요",
    refresh: "{{channel}}에서 달력을 새로고침해 주세요",
    behind: "반영 전",
    message: "파트너센터나 사장님 앱에서 직접 바꾼 뒤 완료를 눌러 주세요.",
    paused: "연동을 멈춰도 {{channel}}에서는 방이 계속 팔립니다.",
    causes: {
      never_read:
        "{{channel}}에서 우리 달력 링크를 한 번도 읽어 가지 않았습니다. 그쪽에 링크를 등록하고 새로고침을 누르거나, 직접 바꿔 주세요.",
      not_read_lately:
        "{{channel}}에서 우리 달력 링크를 6시간 넘게 읽어 가지 않았습니다. 그쪽 달력 연동 화면에서 새로고침을 눌러 주세요.",
      not_read_yet:
        "{{channel}}에 아직 반영되지 않았습니다. 그쪽 달력 연동 화면에서 새로고침을 눌러 주세요.",
      pushes_fail:
        "{{channel}}에 잔여 객실이 전달되지 않아 계속 다시 보내고 있습니다.",
    },
    goesByItself:
      "반영되면 저절로 사라집니다. ‘직접 완료’는 손으로 직접 바꾼 날짜에만 눌러 주세요.",
    openCalendar: "채널 달력 열기",
    openSite: "파트너센터 열기",
    rooms: "객실",
    tasks: {
      close: "{{room}} 막기",
      reopen: "{{room}} 다시 열기",
      count: "{{room}} 잔여 {{available}}개로 맞추기",
    },
    recheck: "완료한 뒤 예약이나 취소가 있어 다시 확인해야 합니다",
    closedByHand: "직접 막은 날짜라 직접 열어야 합니다",
    done: "완료",
    doneByHand: "직접 완료",
    shownDone: "위 {{count}}건 완료",
    shownDoneByHand: "위 {{count}}건 직접 완료",
    later: "그 뒤 날짜 {{count}}건은 앞의 날짜를 마치면 이어서 나옵니다.",
    askAll: "{{channel}}에서 {{count}}건을 모두 바꾸셨나요?",
    allMeans:
      "화면에 보이지 않는 날짜까지 완료로 바뀌고, 다시 알려 드리지 않습니다.",
    allDone: "{{count}}건 모두 완료",
  },
  unreadable: {
    title: "예약 내용을 다 읽지 못했습니다",
    day_use: { title: "대실 예약이 들어왔습니다" },
    too_many_guests: { title: "객실을 몇 개 예약한 건가요?" },
    bare_change: {
      title: "{{channel}}에서 예약이 변경됐습니다",
      message:
        "무엇이 바뀌었는지는 적혀 있지 않습니다. {{channel}}에서 그 예약을 확인해 주세요. 답하시기 전까지 예약 목록은 그대로입니다.",
      fillIn: "바뀐 내용 입력",
      fillInMeans: "바뀐 뒤의 객실과 날짜를 입력합니다.",
    },
    learns:
      "채워 주신 내용으로 이 문자 읽는 법을 배웁니다. 원문에 적힌 그대로 입력해 주세요.",
    textAgain: "여기서 원문 보기",
    fillIn: "채워서 등록하기",
    fillInMeans: "빠진 내용을 채우면 예약 목록에 반영됩니다.",
    answersMean:
      "저장하면 적으신 대로 예약 목록에 반영됩니다. 버리면 예약 목록은 그대로입니다.",
    calendarText: "채널 달력의 원문",
    channelId: "채널",
    kind: "구분",
    externalId: "예약번호",
    externalIdHint: "적어 두면 나중에 오는 변경·취소가 이 예약에 반영됩니다.",
    roomId: "객실",
    roomHint: "원문의 객실: {{code}}",
    units: "객실·침대 수",
    unitsHint: "일행이 예약한 개수입니다. 인원은 나눠서 넣습니다.",
    checkIn: "입실일",
    checkOut: "퇴실일",
    guestName: "예약자",
    guestPhone: "연락처",
    adults: "성인",
    children: "아동",
    amount: "금액",
    save: {
      booked: "예약 등록",
      changed: "변경 반영하기",
      cancelled: "취소 반영하기",
    },
    needsChannel:
      "이 내용을 보낸 채널을 먼저 연결해 주세요. 예약은 그 채널 이름으로 들어갑니다.",
  },
  confirmLayout: {
    label: "내용 확인",
    title: "이렇게 읽었는데 맞나요?",
    message:
      "전에 채워 주신 문자와 같은 형식입니다. 한 번만 확인해 주시면 다음부터는 자동으로 반영합니다.",
    right: "맞아요",
    correct: "고치기",
    correctMeans: "잘못 읽은 곳을 고쳐서 저장합니다.",
    finish: "확인하고 채우기",
    finishMeans: "객실이나 채널을 아직 모릅니다. 골라서 저장해 주세요.",
  },
  layout: {
    learnt: "다음에 같은 형식의 문자가 오면 미리 채워 드립니다.",
    confirmed: "이제부터 같은 형식의 문자는 자동으로 반영합니다.",
    reread: "기다리던 문자 {{count}}건을 다시 읽었습니다.",
  },
  reasons: {
    confirm_layout:
      "전에 채운 문자와 같은 형식으로 읽었습니다. 한 번만 확인이 필요합니다.",
    too_many_guests:
      "객실 정원보다 인원이 많은데, 파일에 객실이나 침대 수가 적혀 있지 않습니다.",
    no_layout: "처음 보는 형식입니다.",
    no_kind: "예약인지 취소인지 분명하지 않습니다.",
    no_id: "예약번호를 찾지 못했습니다.",
    damaged_id: "엑셀에서 예약번호 뒷자리가 잘렸습니다.",
    no_channel: "어느 채널에서 온 메시지인지 적혀 있지 않습니다.",
    no_room: "객실을 찾지 못했습니다.",
    unknown_room: "등록되지 않은 객실입니다.",
    no_dates: "입실일이나 퇴실일을 찾지 못했습니다.",
    bad_dates: "입실일과 퇴실일이 맞지 않습니다.",
    ambiguous_dates: "날짜가 두 가지로 읽힙니다.",
    bad_amount: "금액을 읽지 못했습니다.",
    unknown_status: "예약 상태에 처음 보는 말이 적혀 있습니다.",
    bad_event: "채널 달력의 일정 하나가 깨져 있습니다.",
    repeating_event: "반복 일정의 규칙을 읽을 수 없습니다.",
    bad_booking: "예약 피드에서 온 내용에 잘못된 값이 있습니다.",
    day_use:
      "숙박이 없어 목록에 넣지 않았습니다. 확인 후 버리시거나, 객실을 잡아 두려면 1박으로 등록하세요.",
  },
  paste: {
    title: "예약 문자를 붙여 넣으세요",
    intro:
      "채널에서 온 문자, 알림톡, 메일을 복사해 오세요. 여러 건을 한꺼번에 넣어도 되고, 같은 문자를 또 넣어도 중복되지 않습니다.",
    fromClipboard: "복사한 내용 가져오기",
    noClipboard:
      "복사한 내용을 가져오지 못했습니다. 입력 칸에 직접 붙여 넣어 주세요.",
    messages: "문자 내용",
    channel: "채널",
    channelHint: "문자에 채널 이름이 없을 때만 고르세요.",
    automatic: "자동으로 찾기",
    read: "예약 읽어 오기",
    again: "더 붙여넣기",
    foundNothing:
      "예약 내용을 찾지 못했습니다. 문자를 첫 줄부터 끝까지 모두 복사해 주세요.",
    total: "문자 {{count}}건을 읽었습니다",
    isCancellation: "취소 문자",
    noChannel: "채널 모름",
    open: "예약 보기",
    openRoom: "{{number}}번째 객실 예약 보기",
    settle: "지금 처리하기",
    ownerSettles: "사장님께 확인을 요청해 두었습니다.",
    outcomes: {
      created: "새 예약",
      updated: "변경",
      cancelled: "취소",
      unchanged: "이미 반영됨",
      inbox: "확인 필요",
      ignored: "건너뜀",
    },
    reasons: {
      inbox: "아직 목록에 넣지 않았습니다.",
      unmapped_room: "어느 객실인지 골라야 목록에 들어갑니다.",
      channel_not_connected: "채널을 연결해야 목록에 들어갑니다.",
      channel_paused: "채널 연동이 멈춰 있어 보류했습니다.",
      ambiguous: "맞는 예약이 여러 건입니다.",
      cancel_unsure: "어느 예약의 취소인지 확실하지 않습니다.",
      cancel_checked_in: "이미 입실한 손님의 취소입니다.",
      shorten_checked_in: "이미 입실한 손님의 숙박일이 줄어드는 내용입니다.",
      change_unsure:
        "먼저 받은 내용과 날짜가 다른데, 어느 쪽이 최신인지 확실하지 않습니다.",
      still_listed: "여기서는 취소된 예약입니다. 다시 살아났을 수 있습니다.",
      read_since: "나중에 가져온 파일로 이미 반영된 예약입니다.",
      cancelled_before: "목록에 없는 예약이라 취소할 것이 없습니다.",
      cancelled_since: "그 뒤에 취소된 예약입니다.",
      not_a_booking: "예약 내용이 아니라서 저장하지 않았습니다.",
      not_a_room: "객실이 아닌 상품으로 지정돼 있습니다.",
    },
  },
  errors: {
    item_settled: "이미 처리된 건입니다",
    action_not_offered: "지금은 그렇게 처리할 수 없습니다",
    guest_has_arrived: "이미 입실한 손님입니다",
    already_cancelled: "이미 취소된 예약입니다",
    too_many_messages: "한 번에 {{limit}}건까지 붙여 넣을 수 있습니다",
  },
};
