export default {
  synced: { last: "마지막 동기화 {{age}}" },
  sync_waiting: { fact: "첫 동기화를 기다리는 중입니다" },
  sync_late: {
    last: "마지막 동기화 {{age}}",
    advice: "5분마다 가져와야 정상입니다. ‘지금 동기화’를 눌러 주세요.",
  },
  sync_failing: {
    fact: "예약을 가져오지 못하고 있습니다",
    last: "마지막 동기화 {{age}}",
    advice: "해결될 때까지 새 예약은 채널에서 직접 확인해 주세요.",
  },
  mail: { fact: "메일로 자동으로 들어옵니다", last: "마지막 메일 {{age}}" },
  mail_failing: {
    fact: "메일함을 읽지 못하고 있습니다",
    last: "마지막 메일 {{age}}",
  },
  forwarded: {
    fact: "문자로 자동으로 들어옵니다",
    last: "마지막 문자 {{age}}",
  },
  forwarder_silent: {
    fact: "휴대폰에서 문자가 넘어오지 않습니다",
    last: "마지막 문자 {{age}}",
    advice: "문자 전달 앱이 켜져 있는지 보고, 내 번호로 문자를 보내 보세요.",
  },
  paste_needed: {
    fact: "예약이 자동으로 들어오지 않습니다",
    last: "마지막 문자·메일 {{age}}",
    advice: "그때그때 붙여 넣거나, 메일함 연결 또는 문자 전달을 해 두세요.",
  },
  no_message: {
    fact: "첫 예약 문자·메일을 기다리는 중입니다",
    advice:
      "메일함 연결이나 문자 전달을 해 두세요. 자동으로 들어오기 전까지는 붙여 넣어 주세요.",
  },
  no_link: {
    fact: "달력 링크가 없고, 자동으로 들어오는 메일도 없습니다",
    advice: "객실 링크를 넣거나, 예약 메일과 앱 알림을 받도록 설정해 주세요.",
  },
  paused: {
    fact: "예약을 가져오지 않고, 들어온 문자는 ‘확인할 일’에 보관합니다",
    last: "마지막 수신 {{age}}",
  },

  to_close: { fact: "막아야 할 날짜 {{count}}건이 아직 판매 중입니다" },
  to_reopen: { fact: "다시 열어야 할 날짜가 {{count}}건 있습니다" },
  still_selling: {
    fact: "연동을 멈춰도 채널에서는 계속 팔립니다",
    advice: "다시 시작하거나, 팔린 날짜를 채널에서 직접 막아 주세요.",
  },
  no_rooms: {
    fact: "연결한 객실이 없어 팔린 날짜가 막히지 않습니다",
    advice: "이 채널에서 파는 객실을 연결해 주세요.",
  },
  pushed: {
    fact: "팔린 날짜와 요금을 바로 보냅니다",
    last: "마지막 전송 {{age}}",
  },
  push_waiting: { fact: "첫 전송을 기다리는 중입니다" },
  push_failing: {
    fact: "팔린 날짜를 보내지 못하고 있습니다",
    last: "마지막 전송 {{age}}",
    advice: "해결될 때까지 채널에서 직접 막아 주세요.",
  },
  read: { last: "채널이 우리 달력을 {{age}} 읽어 갔습니다" },
  unread: {
    fact: "채널이 우리 달력을 아직 읽어 가지 않았습니다",
    advice:
      "객실마다 내보내기 링크를 채널에 넣어 주세요. 그 전까지는 직접 막아야 합니다.",
  },
  read_long_ago: {
    last: "채널이 우리 달력을 {{age}}에 읽은 뒤로 읽지 않습니다",
    advice:
      "채널의 달력 연동에서 새로고침을 누르고, 우리 링크가 그대로 있는지 확인해 주세요.",
  },
  by_hand: { fact: "직접 막는 방식입니다", last: "마지막 완료 {{age}}" },
};
