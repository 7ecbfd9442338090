export const me = {
  company: '회사',
  settings: '설정',
  about: '정보',
  account: '계정',
  appearance: '화면 모드',
  appearances: { system: '시스템', light: '밝게', dark: '어둡게' },
  language: '언어',
  legal: { terms: '이용약관', privacy: '개인정보 처리방침' },
  version: '버전',
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    text: '휴대폰 번호를 인증하면 다시 들어올 수 있어요.',
  },
  deleteAccount: {
    action: '계정 삭제',
    title: '계정을 삭제할까요?',
    text: '휴대폰 번호와 내 명함이 지워지고 되돌릴 수 없어요. 저장한 고객 명함은 인수인계를 위해 회사에 남아요.',
    done: '계정을 삭제했어요',
  },
  closeCompany: {
    title: '회사도 함께 닫혀요',
    text: '회사의 마지막 사용자예요. 계정을 삭제하면 명함, 게시글, 파일을 더는 열 수 없고 {{days}}일 뒤에 모두 지워져요. 필요한 명함은 먼저 내보내 주세요.',
    export: '명함 먼저 내보내기',
    confirm: '회사를 닫고 계정 삭제',
  },
};
