export const terms = {
  ko: {
    서비스: [
      '이 서비스는 명함을 인식해 보관하고 동료와 공유하는 기능과 게시판, 자료실, 사내 주소록을 제공합니다. 서비스를 이용하면 이 약관이 적용됩니다.',
    ],
    '계정과 회사': [
      '본인의 휴대폰 번호와 실제 소속된 회사의 사업자등록번호로만 가입해야 합니다.',
      '회사를 처음 등록한 사람이 관리자가 되어 직원을 승인하거나 정지합니다. 권한 없이 등록한 사실이 확인되면 운영자는 그 번호의 등록을 해제할 수 있습니다.',
    ],
    '올린 자료': [
      '올린 자료의 권리는 이용자와 소속 회사에 있으며, 운영자는 서비스 제공에 필요한 범위에서만 이를 처리합니다.',
      '저장한 고객 명함은 회사의 자료입니다. 관리자가 열람하거나 내보낼 수 있고, 이용자가 떠나면 다른 직원에게 넘길 수 있습니다.',
    ],
    '금지 행위': [
      '정당하게 받지 않은 개인정보를 올리거나, 명함을 받은 목적과 다르게 쓰거나, 원치 않는 광고를 보내서는 안 됩니다.',
      '익명 게시판을 포함해 어디에도 남을 괴롭히거나 법을 어기는 내용을 올려서는 안 됩니다. 이런 내용은 회사 관리자나 운영자에게 알려 주세요. 위반하면 이용이 정지될 수 있습니다.',
    ],
    '서비스의 한계': [
      '명함 인식 결과는 틀릴 수 있으니 저장하기 전에 확인해 주세요. 점검이나 장애로 서비스가 잠시 멈출 수 있습니다. 바로가기로 연결되는 외부 앱과 웹 페이지에는 그 제공자의 약관이 적용됩니다.',
    ],
    '이용 종료와 준거법': [
      '언제든 계정을 삭제해 이용을 끝낼 수 있습니다. 다른 직원이 있는 회사의 유일한 관리자는 먼저 후임 관리자를 지정해야 합니다.',
      '이 약관에는 대한민국 법이 적용됩니다.',
    ],
  },
  en: {
    'The service': [
      'This service reads business cards, keeps them and shares them with colleagues, and offers boards, a forms library and a staff directory. These terms apply when you use it.',
    ],
    'Accounts and companies': [
      'Enter only with your own mobile number and the business number of a company that you belong to.',
      'The first person to register a company becomes its admin, who approves and suspends staff. The operator may release a number that was registered without authority.',
    ],
    'What you upload': [
      'You and your company keep the rights to it. The operator handles it only as far as the service needs.',
      'Customer cards that you save are company records. Admins can read and export them, and hand them to a colleague when you leave.',
    ],
    'What you must not do': [
      'Do not upload personal data that you were not rightly given, use a card for a purpose that it was not given for, or send unwanted advertising.',
      'Do not post anything that harasses others or breaks the law, on the anonymous board or elsewhere. Report such content to your admin or the operator. A breach can lead to suspension.',
    ],
    'Limits of the service': [
      'A card can be misread, so check it before saving. Maintenance or faults may interrupt the service. Outside apps and pages that a shortcut opens have their own terms.',
    ],
    'Leaving, and the law that applies': [
      'You can leave at any time by deleting your account. The only admin of a company with other staff must first name another.',
      'These terms are governed by the law of the Republic of Korea.',
    ],
  },
};
