export interface Customer {
  name: string;
  companyName: string;
  dept: string;
  title: string;
  mobile: string;
  email: string;
  address: string;
  web: string;
}

const PEOPLE = `한서윤 seoyun.han, 오지훈 jihoon.oh, 신유나 yuna.shin, 문채원 chaewon, 배준서 junseo.bae, 윤재희 jh.yoon,
  임태오 taeo.lim, 강다인 dain.kang, 서은호 eunho, 조아린 arin.cho, 권시우 siwoo.kwon, 남궁민재 minjae, 홍소율 soyul.hong,
  류건우 gunwoo.ryu, 안지안 jian.ahn, 전하준 hajun, 고나은 naeun.ko, 양도현 dohyun.yang, 손예나 yena.son, 백승우 sw.baek,
  허윤슬 yunseul, 노현서 hyunseo.noh, 심주원 juwon.shim, 하채은 chaeeun.ha, 곽민성 ms.kwak, 성다온 daon.sung,
  차우진 woojin.cha, 주서아 seoa.joo, 우태민 taemin.woo, 구하린 harin.koo, 민지호 jiho.min, 진수빈 subin.jin,
  엄준영 jy.eom, 채가온 gaon.chae, 원시윤 siyun.won, 천보라 bora.chun, 방선우 sunwoo, 공유빈 yubin.kong,
  현정우 jungwoo.hyun, 변라희 rahee`;

const COMPANIES = [
  ['(주)가람솔테크', 'garamsol', '서울시 성동구'],
  ['(주)별하물류', 'byeolha', '인천시 연수구'],
  ['(주)미르내건설', 'mirnae', '서울시 서초구'],
  ['(주)온새미디자인', 'onsaemi', '서울시 마포구'],
  ['(주)다솜결식품', 'dasomgyeol', '경기도 이천시'],
  ['(주)늘품소재', 'neulpum', '대전시 유성구'],
  ['(주)해솔빛에너지', 'haesolbit', '울산시 남구'],
  ['(주)라온결제약', 'raongyeol', '충북 청주시'],
  ['(주)도담길무역', 'dodamgil', '부산시 중구'],
  ['(주)바람결미디어', 'baramgyeol', '서울시 강남구'],
  ['(주)한울빛정밀', 'hanulbit', '경남 창원시'],
] as const;

const DEPARTMENTS = [
  '구매팀',
  '운영본부',
  '기술영업팀',
  '브랜드실',
  '해외영업팀',
  '경영지원실',
  '사업개발팀',
];
const TITLES = ['과장', '이사', '차장', '실장', '팀장', '대리', '부장', '책임', '매니저'];

export const cycle = <Item>(items: readonly Item[], index: number): Item =>
  items[index % items.length] as Item;

/** Forty invented people, whose numbers and domains reach nobody. */
export const CUSTOMERS: Customer[] = PEOPLE.split(/,\s+/).map((person, index) => {
  const [name = '', mailbox] = person.split(' ');
  const [companyName, domain, district] = cycle(COMPANIES, index);
  return {
    name,
    companyName,
    dept: cycle(DEPARTMENTS, index),
    title: cycle(TITLES, index),
    mobile: `010-0${123 + index * 21}-${4567 + index * 113}`,
    email: `${mailbox}@${domain}.example.com`,
    address: `${district} 예시로 ${12 + (index % COMPANIES.length) * 7}, ${2 + (index % 9)}층`,
    web: `${domain}.example.com`,
  };
});
