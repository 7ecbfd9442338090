export const directory = {
  search: '이름, 팀, 전화번호 검색',
  call: '{{name}} 님에게 전화',
  save: '{{name}} 님을 연락처에 저장',
  intro: {
    title: '회사 소개',
    send: '소개 보내기',
    edit: '소개 글 쓰기',
    empty: '아직 회사 소개가 없어요',
    emptyText: '관리자가 소개 글을 쓰면 읽고 고객에게 보낼 수 있어요.',
  },
};
