import { anyOf } from './words';

export type NumberLabel = 'mobile' | 'direct' | 'phone' | 'switchboard' | 'fax';

/** Without their dots and spaces, in lower case. */
export const NUMBER_LABELS: Record<NumberLabel, string> = {
  mobile: `m h c hp cp mp mo mb mob mobile mobil mobilephone cel cell cellphone cellular handy handphone portable port gsm móvil movil celular
    whatsapp wechat zalo
    휴대폰 휴대전화 핸드폰 손전화 이동전화 모바일 휴대 携帯 携带 手机`,
  direct: 'd dir did dd dl direct directline directdial durchwahl 직통 연구실 직통전화 직통번호 直通',
  phone: `t p o ph tel te1 tei phone telephone telefon tél fon office ofice work voice call telp tlf
    전화 전화번호 사무실 연락처 일반 국선 교무실 의원실 종무소 회사 매장 유선 일반전화 電話 电话`,
  switchboard: `main tollfree hotline home appointments reservations 대표 대표전화 대표번호 고객센터 콜센터 고객상담 상담 상담전화 상담문의 문의 문의전화 예약
    예약문의 예약전화 주문 주문전화 자택 사택 공장 행정실 응급실`,
  fax: 'f fx fax efax telefax facsimile 팩스 펙스 택스 백스 팍스 팩스번호 팩시밀리 전송 모사전송 전자팩스 웹팩스 传真',
};

export const EMAIL_LABEL = anyOf(
  'e-mail e_mail e.mail e·mail e-mai1 e-maii e-mall emall emai1 mail 이메일 전자우편 메일',
);
export const WEB_LABEL = anyOf('homepage home_page website web_site web url home 홈페이지 웹사이트 누리집');
export const ADDRESS_LABEL = anyOf('address addr add 주소 도로명 지번');

export const HEAD_OFFICE = anyOf('본사 본점 본원 본부 head_office headquarters hq');
export const OTHER_OFFICE = anyOf(
  '공장 지사 지점 연구소 사무소 사무실 영업소 물류센터 매장 전시장 쇼룸 factory plant branch office',
);

/** A label that was read apart from what it labels. */
export const LABEL_ALONE = new RegExp(
  `^[[(]?(?:${[EMAIL_LABEL, WEB_LABEL, ADDRESS_LABEL, HEAD_OFFICE, anyOf('공장 office factory tel fax mobile 전화 팩스 휴대폰')].join('|')})[ .:)\\]]*$`,
  'i',
);
