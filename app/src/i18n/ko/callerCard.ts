export const callerCard = {
  setting: '전화 올 때 명함 표시',
  intro:
    '내가 볼 수 있는 명함의 번호로 전화가 오면 이름, 회사, 직함을 보여 줘요. 걸려 온 번호는 휴대폰 밖으로 나가지 않아요.',
  notWorking: '권한이 없어 아직 표시되지 않아요.',
  partly: '권한이 모자라 일부 전화에는 표시되지 않아요.',
  review: '권한 보기',
  allow: '허용',
  allowed: '허용됨',
  screening: {
    name: '발신자 정보 앱 (필수)',
    why: '한 앱만 맡을 수 있어서 쓰던 스팸 차단 앱을 대신해요. 전화를 차단하지는 않아요.',
  },
  overlay: { name: '다른 앱 위에 표시', why: '수신 화면 위에 명함을 띄워요.' },
  notifications: { name: '알림', why: '잠금 화면에서는 알림으로 보여 줘요.' },
  contacts: { name: '연락처', why: '연락처에 저장된 번호로 온 전화에도 표시해요.' },
};
