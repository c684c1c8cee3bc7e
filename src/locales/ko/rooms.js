export default {
  emptyTitle: "등록된 객실이 없습니다",
  empty:
    "판매하는 객실을 등록해 주세요. 같은 타입의 방이 여러 개면 한 번에 등록할 수 있습니다.",
  add: "객실 추가",
  edit: "객실 수정",
  name: "객실 이름",
  nameHint: "채널에 올린 이름과 같으면 예약이 자동으로 연결됩니다.",
  basePrice: "1박 기본 요금",
  units: "객실 수",
  unitsHint:
    "객실 수는 하룻밤에 팔 수 있는 이 타입의 방 개수이고, 요금과 인원은 방 하나 기준입니다. 도미토리는 침대 수를 적고 인원을 1명으로 해 주세요.",
  maxGuests: "최대 인원",
  perNight: " / 1박",
  guestCount: "최대 {{count}}명",
  deleteNamed: "{{name}} 삭제",
  deleteTitle: "{{name}} 객실을 삭제할까요?",
  deleteMessage:
    "지난 예약과 정산 내역은 남습니다. 채널 연결은 끊어지니 채널에서도 판매를 중지해 주세요.",
  deleted: "객실을 삭제했습니다",
  close: "방 막기",
  closeNamed: "{{name}} 방 막기",
  closedFrom: "막기 시작하는 날",
  closedTo: "다시 파는 날",
  closeHint: "{{nights}} 동안 예약을 받지 않습니다",
  closedUnit: "막을 곳",
  byCount: "번호 지정 안 함",
  unitClosed: "번호 {{unit}}",
  closedFor: "{{nights}} 막음",
  note: "메모",
  noteExample: "보일러 수리, 가족 방문",
  reopen: "다시 열기",
  reopenTitle: "이 날짜를 다시 판매할까요?",
  nextStep:
    "객실을 모두 등록했다면 채널을 연결해 보세요. 채널 예약이 목록에 함께 들어옵니다.",
  connect: "채널 연결하기",
  more: "독채 판매, 호수·침대 번호 설정",
  moreNames: "호수·침대 번호 설정",
  room: {
    count: "{{count}}실",
    toClose: "막을 객실 수",
    howMany: "객실 수",
    which: "호수",
    left: "{{count}}실 남음",
    onlyLeft: "{{count}}실만 남음",
  },
  bed: {
    count: "침대 {{count}}개",
    toClose: "막을 침대 수",
    howMany: "침대 수",
    which: "침대 번호",
    left: "{{count}}개 남음",
    onlyLeft: "{{count}}개만 남음",
  },
  house: {
    label: "독채",
    switch: "독채로 판매",
    hint: "독채가 팔리면 포함된 방이 모두 막히고, 방이 하나라도 팔리면 독채가 막힙니다.",
    rooms: "포함되는 객실",
    unitsHint: "독채는 하루에 한 팀만 받습니다.",
    includes: "{{names}} 포함",
    partOf: "{{names}}에 포함된 객실",
    through: { stay: "{{room}} 예약 있음", closure: "{{room}} 막아 둠" },
    because: {
      stay: "그날 {{room}} 예약이 있어 함께 막혔습니다.",
      closure: "그날 {{room}} 객실을 막아 두어 함께 막혔습니다.",
    },
    alsoCloses: "이 기간에는 {{names}}도 함께 막힙니다.",
  },
  names: {
    label: "번호나 이름",
    hint: "201, 202처럼 쉼표나 줄바꿈으로 나누거나 1~40, A1~A8처럼 범위로 적어 주세요. 예약마다 하나씩 배정됩니다.",
    renameHint:
      "번호를 그 자리에서 고쳐 쓰면 배정된 예약도 새 번호를 따라갑니다.",
    through: "~",
    read: "{{count}}개: {{names}}",
    tooMany: "{{limit}}개까지만 적을 수 있습니다",
    changesUnits: "저장하면 객실 수가 {{from}}개에서 {{to}}개로 바뀝니다.",
    unitsHint:
      "객실 수는 적어 둔 번호의 개수에 맞춰집니다. 요금과 인원은 방이나 침대 하나 기준입니다.",
  },
  form: {
    any: "자동 배정",
    allUnits: "{{count}}개 중에서 고르기",
    assigned:
      "지금 배정: {{names}}. 입실 전에는 바뀔 수 있으니, 고정하려면 번호를 골라 주세요.",
    livesIn: "손님이 {{names}}에 묵고 있어 그대로 유지됩니다.",
    drops:
      "유지: {{names}} · 제외: {{dropped}}. 다르게 하려면 남길 번호를 골라 주세요.",
    clashes:
      "{{names}}에 다른 손님과 겹치는 날이 있습니다. 그대로 저장한 뒤 한 팀을 옮겨도 됩니다.",
    restAssigned: "나머지 {{count}}개는 자동으로 배정됩니다.",
    oneStayEach: "채널 예약은 방이나 침대마다 한 건씩 등록됩니다.",
    tooFew: "{{date, day}}에는 {{units}}개가 남아 있지 않습니다",
    movesKept:
      "중간에 방을 옮기는 예약이고, 여기에는 처음 묵는 객실이 나옵니다. 다른 객실을 고르면 전체 기간이 그 객실로 바뀝니다. 일부만 바꾸려면 예약 화면에서 방을 옮겨 주세요.",
    movesEnd: "저장하면 중간에 옮기지 않고, 전체 기간을 {{room}}에서 묵습니다.",
  },
  errors: {
    too_many_chosen:
      "{{units}}개까지만 고를 수 있습니다. 뺄 번호를 눌러 주세요.",
    chosen_is_taken:
      "{{names}}: 이 기간에 비어 있지 않은 날이 있습니다. 다른 번호나 자동 배정을 골라 주세요.",
    includes_itself: "이 독채가 들어 있는 독채는 포함할 수 없습니다",
    whole_house_units: "독채는 객실 수가 1이고, 번호를 붙일 수 없습니다",
    unit_names_count: "번호는 객실 수만큼 적거나 모두 비워 주세요",
    unit_in_use:
      "{{unit}}에는 {{date, day}}에 손님이 있거나 막아 둔 날이 있습니다. 먼저 손님을 옮기거나 다시 열어 주세요.",
    unit_taken: "번호 {{unit}}: {{date, day}}에 예약이 있거나 막혀 있습니다",
    unknown_unit: "{{unit}}: 이 객실에 없는 번호입니다",
    room_name_taken: "같은 이름의 객실이 이미 있습니다",
    too_few_units: "{{date, day}}에 예약되었거나 막아 둔 방이 이보다 많습니다",
    room_has_reservations:
      "남은 예약이 있는 객실입니다. 예약을 먼저 옮기거나 취소해 주세요.",
  },
};
