export const privacy = {
  ko: {
    '처리하는 정보와 목적': [
      '본인과 소속 회사를 확인하기 위해 휴대폰 번호, 이름, 사업자등록번호, 팀과 역할을 처리합니다.',
      '명함을 읽고 보관하고 공유하기 위해 이용자가 올린 명함 사진과 그 내용, 메모, 태그, 직접 고른 연락처를 처리합니다. 게시글, 댓글, 파일은 받는 사람에게 보여 주기 위해 보관합니다. 이 자료는 소속 회사를 대신해 처리합니다.',
      '부정 이용을 막기 위해 접속 주소별 요청 횟수를 세고, 내보내기와 권한 변경은 누가 언제 했는지 기록합니다. 광고나 판매에는 어떤 정보도 쓰지 않습니다.',
    ],
    '볼 수 있는 사람': [
      '명함 전체는 등록한 사람과 공유받은 동료가 봅니다. 그 밖의 직원에게는 이름과 회사명만 보입니다. 회사 관리자와 관리자가 API 키를 준 시스템은 나만 보기로 저장한 것을 포함해 회사의 모든 명함과 메모를 볼 수 있습니다.',
      '이용자의 이름, 팀, 휴대폰 번호는 사내 주소록에 나옵니다. 내 명함은 검색을 허용했을 때만 다른 회사의 이용자가 찾을 수 있습니다.',
      '게시글은 쓴 사람과 받는 사람만 봅니다. 익명 게시판의 작성자는 서버에 저장되지만 관리자에게도 표시되지 않습니다.',
    ],
    '외부로 보내는 정보': [
      '사업자등록번호는 상태 조회를 위해 국세청에, 휴대폰 번호는 인증번호 발송을 위해 운영자가 계약한 문자 발송 업체에 보냅니다. 명함을 이메일로 보내면 운영자의 메일 서버를 거칩니다. 명함 인식은 서비스의 서버 안에서만 이루어집니다.',
    ],
    '보관 기간과 파기': [
      '삭제한 명함은 바로 숨겨지고 30일 뒤 내용, 변경 기록, 사진이 파기됩니다. 버린 촬영본과 첨부하지 않은 파일은 하루 뒤 파기됩니다.',
      '계정을 삭제하면 휴대폰 번호와 내 명함을 파기합니다. 이름과 고객 명함은 인수인계를 위해 회사에 남습니다. 회사를 닫으면 30일 뒤 그 회사의 자료를 모두 파기합니다.',
    ],
    '기기 권한과 저장': [
      '카메라, 사진, 연락처, 알림, 통화 중 명함 표시 권한은 모두 선택 사항이며, 허용하지 않아도 나머지 기능을 쓸 수 있습니다.',
      '오프라인에서도 쓸 수 있도록 명함 사본과 아직 보내지 못한 작업을 기기에 저장합니다. 명함 사본은 로그아웃할 때 지웁니다. 브라우저에서는 로그인 유지용 쿠키 하나만 사용합니다.',
    ],
    '권리와 문의': [
      '이용자와 명함에 적힌 분은 정보의 출처 확인, 열람, 정정, 삭제, 처리 정지를 요구할 수 있습니다. 명함을 보관한 회사의 관리자나 이 서비스의 운영자에게 요청해 주세요.',
      '계정은 앱이나 PC 서비스의 내 정보 › 계정 삭제에서 직접 삭제할 수 있습니다.',
    ],
  },
  en: {
    'What we handle, and why': [
      'To verify you and your company, we handle your mobile number, name, business registration number, team and role.',
      'To read, keep and share cards, we handle the card photos that you upload, their details, memos and tags, and the contacts that you pick. Posts, comments and files are kept to show them to their recipients. We handle this material on behalf of your company.',
      'To prevent abuse we count requests by network address, and record who exported data or changed a permission, and when. Nothing is sold or used for advertising.',
    ],
    'Who can see it': [
      'A card is seen in full by its owner and the colleagues it is shared with. Other staff see only its name and company. Your company’s admins, and systems that they give an API key, can read all of its cards and memos, private ones included.',
      'Your name, team and mobile number appear in your company’s directory. Users at other companies can find your own card only if you make it searchable.',
      'A post is seen only by its author and recipients. On the anonymous board the author is stored on the server but shown to nobody, admins included.',
    ],
    'What leaves the service': [
      'The business number goes to the National Tax Service to check its status. Your mobile number goes to the operator’s text-message provider to deliver your code. A card that you e-mail passes through the operator’s mail server. Cards are read on the service’s own servers.',
    ],
    'How long it is kept': [
      'A deleted card is hidden at once, and its details, history and photos are erased after 30 days. Discarded captures and files that were never attached are erased after a day.',
      'Deleting your account erases your mobile number and your own card. Your name and the customer cards stay with the company for handover. All of a closed company’s data is erased after 30 days.',
    ],
    'Permissions and your device': [
      'Camera, photos, contacts, notifications and the card shown during a call are all optional. The rest of the app works without them.',
      'So that it works offline, the app keeps copies of cards and your unsent work on your device. The copies are cleared when you sign out. In a browser we set one cookie, which keeps you signed in.',
    ],
    'Your rights': [
      'You, and anyone named on a card, may ask where their data came from, and ask to see, correct or erase it or to stop its use. Contact the admin of the company that holds the card, or the operator of this service.',
      'You can delete your account yourself, in the app or the PC service, under Me › Delete account.',
    ],
  },
};
