export const shareRequests = {
  title: '공유 요청',
  waiting: '답을 기다리는 공유 요청',
  ask: '공유 요청',
  askFor: '{{name}} 공유 요청',
  asked: '요청 보냄',
  tray: { waiting: '받은 요청', answered: '답한 요청', sent: '보낸 요청' },
  askedBy: '{{name}} 님이 요청',
  approve: '승인',
  refuse: '거절',
  state: { open: '기다리는 중', approved: '승인됨', refused: '거절됨' },
  decided: { approved: '{{name}} 님에게 공유했어요', refused: '{{name}} 님의 요청을 거절했어요' },
  empty: { waiting: '답할 요청이 없어요', answered: '답한 요청이 없어요', sent: '보낸 요청이 없어요' },
  emptyHint: {
    received: '동료가 내 명함을 요청하면 여기에서 답할 수 있어요.',
    sent: '팀이나 회사 명함첩에서 잠긴 명함을 요청해 보세요.',
  },
};
