export const forwarding = {
  title: "문자",
  intro:
    "야놀자, 여기어때 등은 예약을 문자로 보냅니다. 휴대폰이 문자를 이 주소로 전달하게 해 두세요. 예약 문자만 저장하고, 인증번호 같은 다른 문자는 남기지 않습니다.",
  address: "문자 전달 주소",
  last: "마지막 문자 {{age}}",
  nothingYet: "아직 받은 문자가 없습니다",
  renewMeans:
    "지금 주소는 바로 막힙니다. 휴대폰에 새 주소를 넣어야 예약 문자가 다시 들어옵니다.",
  phone: "설정할 휴대폰",
  android: {
    name: "안드로이드",
    steps: [
      "MacroDroid처럼 문자를 웹 주소(웹훅)로 전달해 주는 앱을 설치하세요.",
      "‘예약’이 들어간 문자가 오면 그 내용을 위 주소로 보내게 하세요. 방식은 POST, 형식은 일반 텍스트입니다.",
      "앱이 꺼지지 않게 배터리 절전 대상에서 빼 주세요.",
      "내 번호로 ‘예약’이라고 문자를 보내 보세요. 도착하면 위에 표시됩니다.",
    ],
  },
  ios: {
    name: "아이폰",
    steps: [
      "단축어 앱 > 자동화에서 ‘메시지’를 고르고, 포함할 내용은 ‘예약’, 실행은 ‘즉시 실행’으로 하세요.",
      "‘URL 콘텐츠 가져오기’ 동작에 위 주소를 넣고, 메소드를 POST로 바꾸세요.",
      "요청 본문(JSON)에 text라는 텍스트 필드를 추가하고, 값은 ‘단축어 입력’을 고르세요.",
      "내 번호로 ‘예약’이라고 문자를 보내 보세요. 도착하면 위에 표시됩니다.",
    ],
  },
};

export const mailbox = {
  title: "메일",
  intro:
    "네이버 예약, 에어비앤비 등은 예약을 메일로 보냅니다. 최근 {{days}}일치를 읽은 뒤 새 메일이 올 때마다 가져옵니다. 예약 메일만 저장하고, 메일함은 건드리지 않습니다.",
  connect: "메일함 연결",
  status: { connected: "연결됨", connecting: "연결 중", error: "접속 실패" },
  lookingBack: "최근 {{days}}일치 메일을 읽는 중입니다",
  lastBooking: "마지막 예약 메일 {{age}}",
  noBookingYet: "첫 예약 메일을 기다리는 중입니다",
  provider: "메일 서비스",
  providers: {
    naver: {
      name: "네이버",
      steps: [
        "네이버 메일 > 환경설정 > POP3/IMAP 설정에서 IMAP을 ‘사용함’으로 바꾸세요.",
        "네이버 보안 설정 > 2단계 인증에서 애플리케이션 비밀번호를 만드세요.",
      ],
    },
    gmail: {
      name: "Gmail",
      steps: [
        "구글 계정에서 2단계 인증을 켜세요.",
        "구글 계정에서 ‘앱 비밀번호’를 검색해 새로 만드세요.",
      ],
    },
    daum: {
      name: "다음",
      steps: [
        "다음 메일 > 환경설정 > IMAP/POP3에서 IMAP을 ‘사용함’으로 바꾸세요.",
        "계정 보안 설정에서 앱 비밀번호를 만드세요.",
      ],
    },
    other: { name: "직접 입력" },
  },
  host: "IMAP 서버",
  port: "포트",
  secure: "SSL 사용",
  username: "메일 주소 또는 아이디",
  password: "앱 비밀번호",
  folder: "메일함 이름",
  folderHint: "비워 두면 받은메일함을 읽습니다.",
  test: "연결 확인",
  testPassed: "잘 연결됩니다. 메일이 {{count}}통 있습니다",
  askDisconnect: "메일함 연결을 해제할까요?",
  disconnectMeans:
    "예약 메일이 더는 자동으로 들어오지 않습니다. 이미 들어온 예약은 그대로입니다.",
};

export const mailboxErrors = {
  mailbox_sign_in:
    "메일 아이디나 비밀번호가 맞지 않습니다. IMAP을 켜고 앱 비밀번호를 넣어 주세요",
  mailbox_not_found: "이런 이름의 메일 서버가 없습니다",
  mailbox_unreachable:
    "메일 서버가 응답하지 않습니다. 서버 이름과 포트를 확인해 주세요",
  mailbox_certificate: "메일 서버의 보안 인증서를 믿을 수 없습니다",
  mailbox_encryption:
    "암호화 연결이 되지 않아 비밀번호를 보내지 않았습니다. SSL과 993 포트를 써 주세요",
  mailbox_folder: "이런 이름의 메일함이 없습니다",
  mailbox_private_host: "내부망에 있는 메일 서버에는 연결할 수 없습니다",
};
