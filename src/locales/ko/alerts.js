export default {
  title: "알림",
  emptyTitle: "아직 알림이 없습니다",
  empty: "채널에서 예약이 들어오거나 바뀌거나 취소되면 여기에 알려 드립니다.",
  choose: "알림 설정",
  open: "보기",
  dismiss: "알림 닫기",
  titles: {
    booked: "새 예약이 들어왔습니다",
    changed: "예약이 변경되었습니다",
    cancelled: "예약이 취소되었습니다",
    bulk: "예약 여러 건이 들어왔습니다",
    overbooked: "중복 예약이 생겼습니다",
    unplaced: "확인할 예약이 있습니다",
    channel_error: "예약을 가져오지 못하고 있습니다",
    close_by_hand: "채널에서 방을 막아 주세요",
  },
  from: {
    booked: "{{channel}}에서 새 예약이 들어왔습니다",
    changed: "{{channel}}에서 예약이 변경되었습니다",
    cancelled: "{{channel}}에서 예약이 취소되었습니다",
    bulk: "{{channel}}에서 예약 여러 건이 들어왔습니다",
    overbooked: "{{channel}}에서 온 예약이 다른 예약과 겹칩니다",
    unplaced: "{{channel}}에서 온 예약을 확인해 주세요",
    channel_error: "{{channel}}에서 예약을 가져오지 못하고 있습니다",
    close_by_hand: "{{channel}}에서 방을 막아 주세요",
  },
  advice: {
    overbooked: "빈 객실로 옮기거나 채널에서 취소해 주세요.",
    unplaced: "사장님의 ‘확인할 일’에 들어 있습니다.",
    channel_error: "기존 예약은 그대로이고, 자동으로 다시 시도합니다.",
    close_by_hand: "아직 막지 않은 날짜는 ‘확인할 일’에 있습니다.",
  },
  counts: {
    booked: "새 예약 {{count}}건",
    changed: "변경 {{count}}건",
    cancelled: "취소 {{count}}건",
  },
  andMore: "외 {{count}}건",
  moreAlerts: "알림이 {{count}}건 더 있습니다",
  toggles: {
    booked: "새 예약",
    changed: "예약 변경",
    cancelled: "예약 취소",
    overbooked: "중복 예약",
    unplaced: "확인이 필요한 예약",
    channel_error: "채널 오류",
    close_by_hand: "직접 막아야 할 날짜",
    mail: "급한 알림은 이메일로도 받기",
  },
  permission: {
    ask: "알림을 허용하면 다른 일을 하는 중에도 예약 소식을 받을 수 있습니다.",
    allow: "알림 허용",
    denied: {
      browser:
        "이 브라우저에서 알림이 차단되어 있습니다. 주소창 왼쪽 아이콘을 눌러 허용해 주세요.",
      phone: "이 앱의 알림이 꺼져 있습니다. 휴대폰 설정에서 켜 주세요.",
    },
    unsupported: {
      browser:
        "지금 브라우저에서는 알림을 띄울 수 없습니다. https:// 주소로 접속해야 하고, 아이폰은 홈 화면에 추가해야 합니다.",
      phone:
        "안드로이드용 Expo Go에서는 알림을 띄울 수 없습니다. 빌드한 앱을 설치해 주세요.",
    },
    openSettings: "휴대폰 설정 열기",
  },
  cutOff: "앱을 닫아 둔 동안에는 알림을 받을 수 없습니다.",
  cutOffNoMail:
    "앱을 닫아 둔 동안에는 알림을 받을 수 없습니다. 급한 알림을 이메일로 받으려면 메일함을 연결해 주세요.",
  connectMailbox: "메일함 연결",
  sending: {
    label: "내 메일 계정으로 보내기",
    offHint:
      "켜 두면 앱을 닫아도 급한 알림을 메일로 받습니다. 정산서, 직원 초대, 비밀번호 재설정 메일도 {{from}} 주소에서 보냅니다.",
    onHint:
      "급한 알림, 정산서, 직원 초대, 비밀번호 재설정 메일을 {{from}} 주소에서 보냅니다.",
    checking: "테스트 메일을 보내는 중입니다…",
    failed: "테스트 메일을 보내지 못했습니다",
    failing: "마지막 메일을 보내지 못했습니다",
    typeServer: "서버 직접 입력",
    title: "보내는 메일 서버",
    intro: "쓰시는 메일의 도움말에서 ‘SMTP’를 찾으면 나옵니다.",
    host: "SMTP 서버",
    port: "포트",
    portHint: "보통 465 또는 587",
    from: "보내는 주소",
    password: "앱 비밀번호",
    passwordHint: "메일함을 연결할 때 넣은 비밀번호",
    turnOn: "테스트하고 켜기",
  },
  background:
    "앱을 닫아 두면 휴대폰이 허용할 때만 확인합니다. 빠르면 15분마다, 늦으면 몇 시간이 걸립니다.",
  test: {
    here: "테스트 알림 보내기",
    mail: "테스트 메일 보내기",
    title: "테스트 알림",
    body: "이 기기에서 알림을 받을 수 있습니다.",
    shown:
      "테스트 알림을 보냈습니다. 보이지 않으면 방해 금지 모드를 확인해 주세요.",
    notShown: "이 기기에서 알림이 허용되어 있지 않습니다",
    mailed: "{{email}} 주소로 테스트 메일을 보냈습니다",
  },
};
