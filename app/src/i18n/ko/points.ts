export const points = {
  title: '내 포인트',
  balance: '보유 포인트',
  rate: '회사에 없던 명함을 등록할 때마다 {{points}}포인트가 쌓여요.',
  noRate: '지금은 회사에서 포인트를 주지 않아요.',
  ledger: '내역',
  credited: '새 명함 등록',
  reversed: '명함 삭제',
  unnamedCard: '삭제된 명함',
  empty: '아직 포인트 내역이 없어요',
};
