import { anyOf } from './words';

const BANK = anyOf(
  '국민 신한 우리 하나 농협 기업 수협 신협 우체국 새마을금고 새마을 카카오뱅크 토스뱅크 케이뱅크 은행',
);
const REGISTER = anyOf(
  '사업자 법인등록 등록번호 등록_No 허가번호 면허 신고번호 인가번호 고유번호 통신판매 계좌 입금 특허_제',
);
const LATIN_REGISTER = anyOf(
  'VAT IBAN UEN ABN EIN GST USt HRB DRE NMLS Lic License Licence Reg Registration Account_No A/C IVA SIRET KvK MST NPWP TIN ACN NPI Tax_ID Tax_Code Company_No',
);

/** The police, the forces and utilities have networks of their own, which no outside telephone reaches. */
const PRIVATE_LINE = anyOf('군 군전화 군선 경비 경비전화 사선 철도전화 행정전화');

/** Stands directly before a number that is nobody's telephone. */
export const BEFORE_OTHER_NUMBER = new RegExp(
  `(?:${BANK}(?:은행)?|(?<![가-힣])${PRIVATE_LINE}|${REGISTER}[가-힣 ]{0,6}|\\b${LATIN_REGISTER}\\.?(?: ?No)?)[ .:#)\\]]*$`,
  'i',
);

/** Introduces an account on a messenger or a social network. */
export const MESSENGER = new RegExp(
  `${anyOf('카카오톡 카톡 인스타그램 인스타 페이스북 트위터 텔레그램 유튜브 블로그')}|\\b${anyOf(
    'kakaotalk kakao instagram insta facebook twitter telegram youtube wechat skype linkedin blog',
  )}\\b(?![.]\\w)`,
  'i',
);

/** Certificates, memberships and partners: they name an organisation that is not the card's. */
export const ENDORSEMENT = new RegExp(
  `${anyOf(`
    인증 지정 선정 수상 협력업체 협력사 협력병원 제휴 등록업체 회원사 정회원 공식 특허_제 벤처기업 중소기업 우수기업 강소기업
    사회적기업 여성기업 전문기업 전문업체 이노비즈 메인비즈 출신 졸업 역임 (전) 前
  `)}(?![가-힣]*(?:원|공단|은행|회)$)|\\bI[S5][O0]\\b|\\bI[S5][O0] ?\\d|(?:inn[o0]|main).?biz|haccp|certified|authori[sz]ed|member of|(?:official|gold|premier) partner`,
  'i',
);

/** Opening hours, accounts and other notices. */
export const NOTICE = new RegExp(
  `\\d:\\d\\d|\\d{3}-\\d\\d|${anyOf(`
    영업시간 진료시간 운영시간 상담시간 휴무 휴진 평일 공휴일 연중무휴 계좌 예금주 사업자 등록번호 문의 환영 가능 무료 취급 품목 배달 각종
  `)}`,
);

/** The grammar of a sentence, which a name does not have. */
export const SENTENCE = new RegExp(
  [
    '(?:니다|세요|해요|어요|는다|한다|하자)[.!]?$',
    '[가-힣](?:을|를|하는|되는|있는|없는|드는|가는|주는|여는|위한|에서|으로|에게|까지|처럼) ',
    '[가-힣]{2}(?:(?<!전문)의|와|는) [가-힣]',
    '함께|전문$|[가-힣], ?[가-힣]|[!?"]',
    `\\b${anyOf('your our for with every beyond better best since provider')}\\b.|^we | (?:to|is|it|in) [a-z]{6}`,
  ].join('|'),
  'i',
);
