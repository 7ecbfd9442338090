import type { ErrorCode } from '@inyeon/contract';

export const errors = {
  invalid_input: {
    title: '입력한 내용을 저장할 수 없어요',
    hint: '빠졌거나 너무 긴 항목이 없는지 확인해 주세요.',
  },
  unauthenticated: { title: '로그인이 풀렸어요', hint: '휴대폰 번호를 다시 인증해 주세요.' },
  forbidden: { title: '권한이 없어요', hint: '필요하면 회사 관리자에게 요청해 주세요.' },
  not_found: { title: '찾을 수 없어요', hint: '삭제되었거나 나에게 공유되지 않은 항목이에요.' },
  user_changed: { title: '계정이나 회사가 바뀌었어요', hint: '지금 회사를 확인하고 다시 시도해 주세요.' },
  body_too_large: { title: '한 번에 보내기에는 너무 많아요', hint: '내용을 줄이거나 나누어 보내 주세요.' },
  rate_limited: { title: '요청이 너무 잦아요', hint: '{{resumesAt}} 이후에 다시 시도해 주세요.' },
  internal: { title: '문제가 생겼어요', hint: '잠시 후 다시 시도해 주세요.' },
  unavailable: { title: '서버에 연결할 수 없어요', hint: '인터넷 연결을 확인하고 다시 시도해 주세요.' },
  invalid_phone: {
    title: '휴대폰 번호가 아니에요',
    hint: '010-1234-5678처럼 입력하고, 해외 번호는 +국가번호로 시작해 주세요.',
  },
  wrong_code: { title: '인증번호가 맞지 않아요', hint: '{{attemptsLeft}}번 더 입력할 수 있어요.' },
  code_expired: { title: '인증번호가 만료됐어요', hint: '인증번호를 다시 받아 주세요.' },
  too_many_attempts: {
    title: '입력 기회 {{codeAttempts}}번을 모두 썼어요',
    hint: '인증번호를 다시 받아 주세요.',
  },
  sms_failed: { title: '문자를 보내지 못했어요', hint: '번호를 확인하고 잠시 후 다시 시도해 주세요.' },
  invalid_biz_no: {
    title: '올바른 사업자등록번호가 아니에요',
    hint: '사업자등록증의 숫자 10자리를 확인해 주세요.',
  },
  business_not_active: {
    title: '영업 중인 사업자가 아니에요',
    hint: '폐업한 사업자등록번호로는 가입할 수 없어요.',
  },
  business_not_registered: {
    title: '국세청에 등록되지 않은 번호예요',
    hint: '번호를 확인해 주세요. 새 사업자는 조회까지 며칠 걸릴 수 있어요.',
  },
  registry_unavailable: { title: '지금은 국세청에 조회할 수 없어요', hint: '잠시 후 다시 시도해 주세요.' },
  already_joined: { title: '이미 소속된 회사가 있어요', hint: '지금 회사에서 나간 뒤에 가입할 수 있어요.' },
  not_approved: { title: '아직 승인되지 않았어요', hint: '회사 관리자에게 승인을 요청해 주세요.' },
  suspended: { title: '이용이 정지된 계정이에요', hint: '회사 관리자에게 문의해 주세요.' },
  last_admin: { title: '관리자가 한 명은 있어야 해요', hint: '다른 직원을 먼저 관리자로 지정해 주세요.' },
  last_user: { title: '회사의 마지막 사용자예요', hint: '계속하려면 회사를 닫아야 해요.' },
  biz_no_taken: { title: '이미 쓰이는 사업자등록번호예요', hint: '아직 등록하지 않은 번호를 입력해 주세요.' },
  name_taken: { title: '이미 있는 이름이에요', hint: '다른 이름을 입력해 주세요.' },
  wrong_status: { title: '이 직원의 상태가 바뀌었어요', hint: '목록을 확인하고 다시 시도해 주세요.' },
  lead_needs_team: { title: '팀장은 팀이 있어야 해요', hint: '먼저 팀을 정해 주세요.' },
  headquarters_only: { title: '본사에서만 바꿀 수 있어요', hint: '본사 관리자에게 요청해 주세요.' },
  too_many_add_ons: {
    title: '바로가기가 가득 찼어요',
    hint: '{{addOns}}개까지 둘 수 있어요. 하나를 먼저 빼 주세요.',
  },
  file_too_large: { title: '파일이 너무 커요', hint: '{{fileMegabytes}}MB 이하인 파일을 골라 주세요.' },
  image_too_large: {
    title: '사진이 너무 커요',
    hint: '{{photoMegabytes}}MB, {{photoMegapixels}}메가픽셀 이하인 사진을 골라 주세요.',
  },
  not_an_image: {
    title: '사진을 열 수 없어요',
    hint: '손상되지 않은 JPEG, PNG, WebP, HEIC 파일을 골라 주세요.',
  },
  recognition_limit: {
    title: '시간당 {{recognitionsPerHour, number}}장을 채웠어요',
    hint: '{{resumesAt}}에 다시 시작해요.',
  },
  batch_full: {
    title: '한 번에 {{batchPhotos}}장까지 찍을 수 있어요',
    hint: '완료를 누르고 새로 촬영해 주세요.',
  },
  capture_finished: { title: '이미 처리한 명함이에요', hint: '저장했다면 명함첩에서 볼 수 있어요.' },
  duplicate: {
    title: '이미 저장된 명함이 있어요',
    hint: '기존 명함을 확인하고 어떻게 저장할지 골라 주세요.',
  },
  name_required: { title: '이름이나 회사가 필요해요', hint: '둘 중 하나는 입력해 주세요.' },
  not_owner: { title: '등록한 사람만 할 수 있어요', hint: '명함을 등록한 동료에게 요청해 주세요.' },
  already_decided: { title: '이미 처리된 요청이에요', hint: '목록에서 결과를 확인해 주세요.' },
  not_a_vcard: { title: '파일에 연락처가 없어요', hint: '연락처 앱에서 내보낸 .vcf 파일을 골라 주세요.' },
  too_many_contacts: {
    title: '연락처가 너무 많아요',
    hint: '{{importContacts, number}}개 이하로 나누어 가져와 주세요.',
  },
  images_only: {
    title: '익명 글에는 사진만 첨부할 수 있어요',
    hint: '문서와 명함은 글쓴이를 드러낼 수 있으니 빼 주세요.',
  },
  mail_failed: { title: '이메일을 보내지 못했어요', hint: '주소를 확인하고 잠시 후 다시 시도해 주세요.' },
} satisfies Record<ErrorCode, { title: string; hint: string }>;
