import { anyOf } from './words';

/** Endings that make a name an organisation's beyond doubt. */
export const INSTITUTION_WORDS = `
  대학교 고등학교 중학교 초등학교 유치원 어린이집 학원 교습소 아카데미 병원 의료원 의원 한의원 치과 내과 외과 안과 피부과 이비인후과
  산부인과 소아과 클리닉 약국 요양원 보건소 시청 구청 군청 도청 교육청 지원청 경찰청 경찰서 소방서 세무서 우체국 법원 검찰청 국세청
  관세청 조달청 특허청 국회 의회 주민센터 행정복지센터 공사 공단 진흥원 연구원 기술원 개발원 평가원 정보원 관리원 교육원 시험원 문화원
  재단 협회 학회 연합회 중앙회 협의회 위원회 조합 상공회의소 테크노파크 복지관 박물관 미술관 도서관 교회 성당 사무소 법률사무소
  세무회계 공인중개사사무소 부동산 은행 농협 수협 신협 새마을금고 증권 생명 화재 손해보험 보험 해상 캐피탈 자산운용 자동차 신문
  신문사 일보 방송 안경원
`;
export const INSTITUTION = anyOf(INSTITUTION_WORDS);

/** Words that firms and shops put in their names, and also in their lists of wares. */
export const TRADE_WORDS = `
  산업 공업 기업 실업 상사 상회 물산 통상 무역 유통 물류 운수 해운 항공 건설 토건 건업 건축 개발 전자 전기 전력 통신 정밀 기계 기공
  금속 철강 제철 화학 소재 섬유 제약 식품 푸드 농산 수산 축산 농원 농장 에너지 바이오 메디칼 메디컬 테크 텍 테크놀로지 시스템 시스템즈
  솔루션 솔루션즈 소프트 네트웍스 엔지니어링 이엔지 이앤씨 코리아 그룹 홀딩스 파트너스 인터내셔널 글로벌 컴퍼니 랩스 웍스 벤처스
  커머스 패키징 미디어 엔터테인먼트 커뮤니케이션 디자인 기획 인쇄 광고 출판 스튜디오 갤러리 공방 인테리어 가구 조명 설비 철물 공구
  모터스 렌터카 렌트카 카센터 공업사 타이어 여행사 투어 호텔 리조트 펜션 웨딩 플라워 꽃집 화원 헤어 미용실 살롱 네일 뷰티 안경
  카페 커피 베이커리 제과 떡집 식당 가든 횟집 갈비 국밥 치킨 피자 분식 반점 주점 포차 한우 정육점 마트 백화점 스토어 샵 세탁
  피트니스 필라테스 요가 태권도 체육관 골프 익스프레스 컨설팅 금융 카드 라이프 텔레콤 화장품 코스메틱 사진관
  순대국 해장국 감자탕 설렁탕 칼국수 막국수 삼계탕 보쌈 족발 냉면 곱창 열쇠 광택 정공 중기 샷시
`;
export const TRADE = anyOf(TRADE_WORDS);

export const LATIN_INSTITUTION = anyOf(`
  university college institute academy school hospital clinic bank ministry embassy agency association foundation council
  chamber authority museum law_firm law_office law_offices company
`);

export const LATIN_TRADE = anyOf(`
  group holdings partners associates ventures capital securities insurance industries industrial industry international global
  systems solutions technologies technology tech software networks labs electronics electric energy engineering construction
  machinery precision materials chemical chemicals steel motors medical pharma bio biotech analytics logistics shipping
  trading commerce packaging foods consulting media studio studios design works hotel resort travel realty properties cafe
  coffee bakery restaurant kitchen salon hair beauty flower dental fitness shop store korea
  therapeutics pharmaceuticals biosciences robotics semiconductor aerospace automotive marine textiles enterprises investments
  architects advisors consultants contractors builders plumbing roofing landscaping catering printing photography productions
  books gym pilates yoga
`);
