export default {
  tagline: "모든 채널의 예약을 한곳에서",
  server: "서버 주소",
  serverHint: "PC 화면의 설정에서 확인할 수 있습니다",
  serverFromLink:
    "링크에 담긴 서버 주소는 {{server}} 입니다. 우리 숙소 주소가 맞을 때만 로그인하세요.",
  linkForOtherServer:
    "다른 서버({{linked}})의 링크입니다. 지금은 {{server}} 서버에 로그인되어 있습니다. 바꾸려면 설정에서 로그아웃한 뒤 다시 열어 주세요.",
  email: "이메일",
  password: "비밀번호",
  passwordHint: "{{min}}자 이상",
  forgot: "비밀번호 찾기",
  reset: {
    intro:
      "로그인할 때 쓰는 이메일을 입력하면 비밀번호를 새로 정하는 링크를 보내 드립니다.",
    send: "링크 받기",
    sentTitle: "메일함을 확인해 주세요",
    sent: "{{email}} 주소로 가입한 계정이 있으면 곧 링크가 도착합니다. 1시간 동안 한 번만 쓸 수 있습니다. 스팸함도 확인해 주세요.",
    notCome: "메일이 오지 않으면",
    noMail: "이 서버는 메일로 링크를 보낼 수 없습니다",
    whomToAsk: [
      "직원: 사장님께 ‘직원’ 화면의 비밀번호 재설정 링크를 보내 달라고 하세요.",
      "사장님: 서버를 설치한 분께 “guesthouse reset-password 이메일주소”를 실행해 달라고 하세요.",
    ],
    chooseFor:
      "{{email}} 계정의 비밀번호를 바꿉니다. 다른 기기에서는 로그아웃됩니다.",
    save: "저장하고 로그인",
    askAgain: "새 링크 받기",
    back: "로그인으로 돌아가기",
  },
  haveAccount: "이미 계정이 있습니다",
  alreadySignedIn:
    "지금 {{email}} 계정으로 로그인되어 있습니다. 이 링크를 쓰려면 설정에서 로그아웃한 뒤 다시 열어 주세요.",
  signUpLink: "초대 링크 또는 첫 설정 링크",
  signUpIntro: {
    firstOwner: "사장님 계정을 만듭니다. 직원은 나중에 초대할 수 있습니다.",
    invited: "예약 관리에 초대받으셨습니다. 사용할 비밀번호를 정해 주세요.",
    noLink:
      "사장님이 보낸 초대 링크나, 서버를 처음 켤 때 나오는 링크가 필요합니다.",
  },
  setupIntro: "저장하면 객실을 등록합니다. 나중에 설정에서 바꿀 수 있습니다.",
  property: {
    name: "숙소 이름",
    checkInTime: "입실 시간",
    checkOutTime: "퇴실 시간",
    currency: "통화",
    timeZone: "시간대",
    times: "입실 {{checkInTime}} · 퇴실 {{checkOutTime}}",
    edit: "숙소 정보 수정",
  },
  currency: {
    search: "통화 이름이나 코드로 찾기",
    noMatch: "찾는 통화가 없습니다. USD처럼 영문 코드로 찾아 보세요.",
    madeUp: "없는 통화({{value}})로 되어 있습니다. 쓰시는 통화를 골라 주세요.",
    ask: "통화를 바꿀까요? ({{currency}})",
    means:
      "요금과 할인은 환율로 계산하지 않고 숫자 그대로 둡니다({{before}} → {{after}}). 요금을 받아 가는 채널에도 그대로 전달됩니다.",
    rounded: "남는 소수점은 반올림합니다.",
    agree: "통화 바꾸기",
  },
  roles: { owner: "사장님", staff: "직원" },
  title: "내 계정",
  language: "언어",
  changePassword: "비밀번호 변경",
  currentPassword: "현재 비밀번호",
  newPassword: "새 비밀번호",
  passwordChanged: "비밀번호를 바꿨습니다. 다른 기기에서는 로그아웃됩니다.",
  phone: {
    title: "휴대폰에서 쓰기",
    opens: "휴대폰 카메라로 QR 코드를 찍으세요",
    app: "앱으로 열기",
    browser: "브라우저로 열기",
    appHelp:
      "서버 주소가 입력된 채로 앱이 열립니다. 휴대폰에 앱이 없다면 ‘브라우저로 열기’를 고르세요.",
    browserHelp:
      "따로 설치하지 않아도 됩니다. 로그인한 뒤 브라우저 메뉴에서 ‘홈 화면에 추가’를 누르세요.",
    code: "QR 코드",
  },
  serverIsLocal:
    "“localhost”는 휴대폰에서 열리지 않습니다. 이 컴퓨터의 네트워크 주소나 서버의 공개 주소를 쓰세요.",
  serverChange: "다른 서버를 쓰려면 로그아웃한 뒤 그 주소를 입력하세요.",
  signOut: "로그아웃",
  staff: {
    invite: "초대",
    inviteTitle: "직원 초대",
    role: "권한",
    can: {
      staff: "예약을 보고 수정합니다. 정산·통계·할인은 볼 수 없습니다.",
      owner: "직원과 정산을 포함해 모든 내용을 보고 바꿀 수 있습니다.",
    },
    you: "나",
    invited: "초대 중",
    expired: "링크 만료",
    validUntil: "{{time}}까지 가입할 수 있습니다",
    link: "초대 링크",
    linkTitle: "이 링크를 보내 주세요",
    linkHelp:
      "{{email}} 님께 카카오톡이나 문자로 보내세요. 7일 동안 한 번만 쓸 수 있고, 이 화면을 나가면 다시 볼 수 없습니다.",
    mailed: "이메일로도 보내고 있습니다.",
    newLink: "링크 다시 만들기",
    passwordLink: "비밀번호 재설정 링크",
    passwordLinkHelp:
      "{{email}} 님께만 보내세요. 이 링크로 새 비밀번호를 정합니다. 1시간 동안 한 번만 쓸 수 있고, 이 화면을 나가면 다시 볼 수 없습니다.",
    makeOwner: "사장님으로 변경",
    makeStaff: "직원으로 변경",
    changeRoleTitle: "{{email}} 님을 {{role}} 권한으로 바꿀까요?",
    changeRole: "권한 변경",
    roleChanged: "권한을 바꿨습니다",
    remove: "삭제",
    removeTitle: "{{email}} 님을 삭제할까요?",
    removeMessage:
      "바로 로그아웃되고 계정이 삭제됩니다. 그동안 입력한 예약은 그대로 남습니다.",
    removeInviteMessage: "보낸 초대 링크는 더 이상 쓸 수 없습니다.",
    removed: "삭제했습니다",
    alone: "함께 예약을 받을 분을 초대하세요. 직원에게 매출은 보이지 않습니다.",
  },
  errors: {
    wrong_sign_in: "이메일 또는 비밀번호가 맞지 않습니다",
    wrong_password: "현재 비밀번호가 맞지 않습니다",
    link_expired:
      "이미 사용했거나 기간이 지난 링크입니다. 새 링크를 받아 주세요.",
    invite_for_another: "초대받은 이메일 주소와 다릅니다",
    sign_up_closed:
      "초대 링크나 서버가 알려 준 링크가 있어야 가입할 수 있습니다",
    email_taken: "이미 가입된 이메일입니다",
    no_property: "먼저 숙소를 등록해 주세요",
    has_property: "이미 숙소가 등록된 계정입니다",
    currency_has_prices: "통화를 바꿔도 요금은 환율로 계산되지 않습니다",
    currency_in_use: "예약이 있으면 통화를 바꿀 수 없습니다",
    already_member: "이미 등록된 직원입니다",
    not_active_staff:
      "비밀번호 재설정 링크는 가입을 마친 직원에게만 만들어 줄 수 있습니다",
    last_owner: "사장님 권한이 한 명은 있어야 합니다",
  },
};
