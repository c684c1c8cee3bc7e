export default {
  title: "시작 준비",
  brief: "시작 준비",
  steps: {
    rooms: {
      title: "객실 등록하기",
      why: "객실이 있어야 예약을 받습니다",
    },
    channel: {
      title: "첫 채널 연결하기",
      why: "채널 예약이 목록에 들어옵니다",
    },
    mailbox: {
      title: "메일함 연결하기",
      why: "예약 메일을 알아서 읽습니다",
    },
    alert: {
      title: "알림 받아 보기",
      why: "중복 예약을 놓치지 않습니다",
    },
  },
  done: "완료",
  skipped: "건너뜀",
  skip: "건너뛰기",
  skipNamed: "{{title}} 건너뛰기",
  close: "그만 보기",
};
