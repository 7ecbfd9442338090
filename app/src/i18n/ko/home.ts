export const home = {
  verified: '사업자 인증 완료',
  points: '{{points, number}} P',
  search: '명함 검색',
  capture: '명함 촬영',
  byHand: '직접 입력',
  import: '가져오기',
};
