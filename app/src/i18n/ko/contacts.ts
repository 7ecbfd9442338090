export const contacts = {
  saved: '{{name}} 님을 연락처에 저장했어요',
  updated: '{{name}} 님의 연락처를 새로 고쳤어요',
  downloaded: '{{name}} 님의 연락처 파일을 내려받았어요',
  withoutImage: '명함 사진은 불러오지 못해 빠졌어요.',
  failed: '연락처에 저장하지 못했어요',
  failedHint: '명함은 그대로 있어요. 잠시 뒤 다시 시도해 주세요.',
  needsAccess: '연락처에 저장하려면 연락처 접근을 허용해 주세요.',
  allowSaving: '연락처 접근 허용',
  allow: '허용하기',
};
