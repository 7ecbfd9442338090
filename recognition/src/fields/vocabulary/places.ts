import type { CountryCode } from '@inyeon/contract';
import { anyOf } from './words';

/** Provinces and metropolitan cities, by old, new and short names, under their telephone area code. */
export const PROVINCES_BY_AREA_CODE: Record<string, string> = {
  '02': '서울특별시 서울시 서울',
  '031': '경기도 경기',
  '032': '인천광역시 인천시 인천',
  '033': '강원특별자치도 강원도 강원',
  '041': '충청남도 충남',
  '042': '대전광역시 대전시 대전',
  '043': '충청북도 충북',
  '044': '세종특별자치시 세종시 세종',
  '051': '부산광역시 부산시 부산',
  '052': '울산광역시 울산시 울산',
  '053': '대구광역시 대구시 대구',
  '054': '경상북도 경북',
  '055': '경상남도 경남',
  '061': '전라남도 전남',
  '062': '전남광주통합특별시 광주광역시 광주시 광주',
  '063': '전북특별자치도 전라북도 전북',
  '064': '제주특별자치도 제주도 제주',
};
export const PROVINCE_WORDS = Object.values(PROVINCES_BY_AREA_CODE).join(' ');
export const PROVINCE = anyOf(PROVINCE_WORDS);

const withEnding = (ending: string, stems: string): string => stems.replace(/[가-힣]+/g, `$&${ending}`);

/** Those whose name no other city uses. */
export const SEOUL_DISTRICT_WORDS = withEnding(
  '구',
  '종로 용산 성동 광진 동대문 중랑 성북 강북 도봉 노원 은평 서대문 마포 양천 구로 금천 영등포 동작 관악 서초 강남 송파 강동',
);

export const DISTRICT_WORDS = [
  SEOUL_DISTRICT_WORDS,
  withEnding(
    '구',
    `중 강서 동 서 남 북 영도 부산진 동래 해운대 사하 금정 연제 수영 사상 수성 달서 미추홀 연수 남동 부평 계양 제물포 영종 검단 광산 유성
    대덕 장안 권선 팔달 영통 수정 중원 분당 만안 동안 원미 소사 오정 상록 단원 덕양 일산동 일산서 처인 기흥 수지 상당 서원 흥덕
    청원 동남 서북 완산 덕진 의창 성산 마산합포 마산회원 진해`,
  ),
  withEnding(
    '시',
    `수원 성남 의정부 안양 부천 광명 평택 동두천 안산 고양 과천 구리 남양주 오산 시흥 군포 의왕 하남 용인 파주 이천 안성 김포 화성
    양주 포천 여주 춘천 원주 강릉 동해 태백 속초 삼척 청주 충주 제천 천안 공주 보령 아산 서산 논산 계룡 당진 전주 군산 익산 정읍
    남원 김제 목포 여수 순천 나주 광양 포항 경주 김천 안동 구미 영주 영천 상주 문경 경산 창원 마산 진주 통영 사천 김해 밀양 거제
    양산 제주 서귀포`,
  ),
  withEnding(
    '군',
    `기장 달성 군위 강화 옹진 울주 연천 가평 양평 홍천 횡성 영월 평창 정선 철원 화천 양구 인제 고성 양양 보은 옥천 영동 증평 진천
    괴산 음성 단양 금산 부여 서천 청양 홍성 예산 태안 완주 진안 무주 장수 임실 순창 고창 부안 담양 곡성 구례 고흥 보성 화순 장흥
    강진 해남 영암 무안 함평 영광 장성 완도 진도 신안 의성 청송 영양 영덕 청도 고령 성주 칠곡 예천 봉화 울진 울릉 의령 함안 창녕
    남해 하동 산청 함양 거창 합천`,
  ),
].join(' ');

export interface Country {
  code: CountryCode;
  callingCode: string;
  domain: string;
  /** The country's names and its chief cities, as addresses in Latin letters give them. */
  places: string;
}

const country = (code: CountryCode, callingCode: string, places: string): Country => ({
  code,
  callingCode,
  domain: code === 'GB' ? 'uk' : code.toLowerCase(),
  places: anyOf(places),
});

export const COUNTRIES = [
  country('KR', '82', 'Korea Seoul Busan Incheon Daegu Daejeon Gwangju Ulsan Sejong Gyeonggi Jeju'),
  country('US', '1', 'USA U.S.A United_States New_York San_Francisco Los_Angeles Chicago Seattle Boston'),
  country('CA', '1', 'Canada Toronto Vancouver Montreal Ontario'),
  country('GB', '44', 'UK U.K United_Kingdom England Scotland London Manchester Edinburgh'),
  country(
    'DE',
    '49',
    'Germany Deutschland Berlin München Munich Hamburg Frankfurt Stuttgart Köln Düsseldorf',
  ),
  country('FR', '33', 'France Paris Lyon Cedex'),
  country('NL', '31', 'Netherlands Amsterdam Rotterdam'),
  country('BE', '32', 'Belgium Brussels'),
  country('CH', '41', 'Switzerland Zürich Zurich Geneva'),
  country('AT', '43', 'Austria Wien Vienna'),
  country('IT', '39', 'Italy Italia Milano Milan Roma'),
  country('ES', '34', 'Spain España Madrid Barcelona'),
  country('SE', '46', 'Sweden Stockholm'),
  country('NO', '47', 'Norway Oslo'),
  country('DK', '45', 'Denmark Copenhagen'),
  country('FI', '358', 'Finland Helsinki'),
  country('IE', '353', 'Ireland Dublin'),
  country('PL', '48', 'Poland Warsaw'),
  country('RU', '7', 'Russia Moscow'),
  country('TR', '90', 'Turkey Türkiye Istanbul'),
  country('AE', '971', 'UAE U.A.E United_Arab_Emirates Dubai Abu_Dhabi'),
  country('IN', '91', 'India Mumbai Delhi Bangalore Bengaluru Chennai Hyderabad Pune Kolkata Gurgaon Noida'),
  country('JP', '81', 'Japan Tokyo Osaka Yokohama Nagoya'),
  country('HK', '852', 'Hong_Kong Kowloon'),
  country('TW', '886', 'Taiwan Taipei'),
  country('CN', '86', 'China Beijing Shanghai Shenzhen Guangzhou'),
  country('SG', '65', 'Singapore'),
  country('MY', '60', 'Malaysia Kuala_Lumpur Selangor'),
  country('TH', '66', 'Thailand Bangkok'),
  country('VN', '84', 'Viet_nam Ha_noi Ho_Chi_Minh'),
  country('ID', '62', 'Indonesia Jakarta'),
  country('PH', '63', 'Philippines Manila Makati'),
  country('AU', '61', 'Australia Sydney Melbourne Brisbane NSW'),
  country('NZ', '64', 'New_Zealand Auckland'),
  country('MX', '52', 'Mexico México'),
  country('BR', '55', 'Brazil Brasil São_Paulo'),
  country('ZA', '27', 'South_Africa Johannesburg Cape_Town'),
];

/** What a title may be limited to: "Sales Director, EMEA". */
export const TERRITORY = anyOf(
  'APAC EMEA LATAM MENA ANZ DACH Asia Asia_Pacific Asia-Pacific Europe Americas North_America',
);

const AMERICAN_STATE = anyOf(`
  Alabama Alaska Arizona Arkansas California Colorado Connecticut Delaware Florida Georgia Hawaii Idaho Illinois Indiana Iowa
  Kansas Kentucky Louisiana Maine Maryland Massachusetts Michigan Minnesota Mississippi Missouri Montana Nebraska Nevada
  New_Hampshire New_Jersey New_Mexico New_York Carolina Dakota Ohio Oklahoma Oregon Pennsylvania Rhode_Island Tennessee Texas
  Utah Vermont Virginia Washington Wisconsin Wyoming D.C
`);

/** Postcodes whose shape alone tells the country. */
export const POSTCODE_SHAPES: Partial<Record<CountryCode, RegExp>> = {
  US: new RegExp(`(?:\\b[A-Z]{2}|, ?[A-Z][A-Za-z]|${AMERICAN_STATE})[., ]{0,2}\\d{5}(?:-\\d{4})?\\b`),
  AU: /\b(?:NSW|VIC|QLD|WA|SA|TAS|ACT|NT),? ?\d{4}\b/,
  GB: /\b[A-Z]{1,2}\d[A-Z\d]? ?[\dO][A-Z]{2}\b/,
  CA: /\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b/,
};

export const LATIN_STREET = anyOf(`
  street st road rd avenue ave boulevard blvd lane ln drive dr way parkway pkwy highway hwy place pl square sq court ct
  crescent terrace quay close circle broadway rue via calle avenida jalan jl box postfach
  route freeway expressway turnpike pike trail loop mews wharf gardens parade esplanade marg nagar soi viale piazza rua chemin
`);
export const LATIN_BUILDING = anyOf(
  'floor fl suite ste room rm unit level building bldg tower towers plaza house block',
);
/** Sites that stand in for a street. */
export const LATIN_ESTATE = `${anyOf('industrial business science technology tech trading office retail free')} ${anyOf(
  'park estate zone area complex',
)}`;
export const KOREAN_BUILDING = anyOf(
  '빌딩 타워 프라자 플라자 지식산업센터 오피스텔 상가 아파트 밸리 회관 스퀘어 단지 캠퍼스 시티 타운 파크 본관 별관 신관 청사 비즈센터 보육센터 벤처관 공학관 연구관 협력관 캐슬 폴리스 팰리스 B/D',
);
