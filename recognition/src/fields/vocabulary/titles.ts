import { anyOf } from './words';

/** Small practices name themselves after these: 행복공인중개사. */
const PROFESSION_WORDS = '공인중개사 중개사 법무사 세무사 회계사 노무사 관세사 행정사 건축사 변리사';
export const PROFESSION = anyOf(PROFESSION_WORDS);

/** Titles that also end ordinary words (포장이사, 산업연구원), so only a modifier may be joined to them. */
export const RANK_WORDS = `
  회장 사장 대표 대표이사 대표자 전무 상무 이사 이사장 감사 고문 상무보 이사대우 부장대우 부장 차장 과장 대리 계장 주임 사원 인턴
  수석 책임 선임 전임 연구원 연구위원 전문위원 위원 위원장 프로 리드 파트너 총괄 담당 기사 기장 반장 직장 조장 공장장 점장 점주 경영주
  본부장 부문장 사업부장 실장 센터장 지점장 지사장 지부장 지회장 소장 연구소장 팀장 파트장 그룹장 국장 처장 단장 관장 원장 병원장
  사무장 사무국장 사무처장 사무총장 상담실장 현장소장 편집장 주방장 조합장 협회장 법인장 총재 총무 간사 비서 행장
  주무관 사무관 서기관 이사관 주사 주사보 서기 연구관 연구사 장학사 장학관 조사관 수사관 감독관 담당관 심의관 정책관 보좌관
  비서관 전문관 행정관 장관 차관 청장 구청장 시장 군수 도지사 읍장 면장 동장 의원 국회의원 시의원 구의원 도의원 의장 대사 영사
  순경 경장 경사 경위 경감 경정 총경 경무관 치안감 서장 대장 형사 소방사 소방교 소방장 소방위 소방경 소방령 소방정
  소위 중위 대위 소령 중령 대령 준장 총장 학장 학과장 학부장 교장 교감 교사 조교 박사과정 석사과정 석박사통합과정 검사 판사 기자 작가 감독
  목사 전도사 장로 신부 주지 의사 약사 약국장 코치 사범 셰프 쉐프 오너 마스터 행원 심사역 조사역 심사원 상담원 지배인 조리장 주재원 특파원 논설위원 학예사 사서
  농장주 코디 지국장 지역장 교육장 부서장 셀장 랩장 검사역 전문역 운용역 자문역 상담역 통역사 번역가 실무관 주임교사 수간호사
  하사 중사 원사 준위 중대장 대대장 선교사 권사 집사 수녀 스님
  ${PROFESSION_WORDS}
  代表理事 代表取締役 取締役 代表 會長 会長 社長 理事 部長 次長 課長 係長 主任 敎授 教授 董事长 总经理 经理 总监
`;
export const RANK = anyOf(RANK_WORDS);

/** Titles that stay titles whatever is joined before them: 헤어디자이너, 보험설계사. */
export const OCCUPATION_WORDS = `
  매니저 디자이너 엔지니어 컨설턴트 디렉터 플래너 코디네이터 마케터 에디터 큐레이터 프로듀서 아티스트 스타일리스트 플로리스트
  애널리스트 에반젤리스트 카피라이터 일러스트레이터 크리에이터 퍼블리셔 리크루터 리서처 스페셜리스트 사이언티스트 테라피스트 아키텍트 어드바이저 트레이너 바리스타 파티시에 소믈리에 포토그래퍼 카마스터
  딜러 리더 개발자 편집자 기획자 책임자 관리자 창업자 교수 강사 변호사
  중개보조원 감정평가사 손해사정사 설계사 상담사 지도사 관리사 복지사 치료사 간호사 위생사 영양사 안경사 한의사 수의사 아나운서
`;
export const OCCUPATION = anyOf(OCCUPATION_WORDS);

export const TITLE_MODIFIER = anyOf(`
  부 총 팀 대표 공동 각자 명예 수석 책임 선임 전임 주임 총괄 상임 비상임 사외 전무 상무 담당 담임 겸임 초빙 객원 석좌 특임 자문
  전문 위촉 파트너 소속 공인 개업 시니어 주니어 영업 기술 관리 재무 기획 생산 경영 연구 업무 공사 진료 간호 행정 운영 교육 홍보
  마케팅 프로덕트 프로젝트 소프트웨어 백엔드 프론트엔드 데이터 브랜드 콘텐츠 크리에이티브 아트 헤어 오너 박사후
  교무 총무 품질 구매 자재 설계 공무 정비 판매 분양 상담 편집 취재 촬영 사진 보육 임상 외래 집행 상근 등기 운전
  프리랜서 테크 퍼스널 비주얼 그래픽 세일즈 서비스 웨딩 네일 지방 사회복지 시설 세무 전산 보건 공업 농업 환경
`);

/** Degrees and licences, which stand in for a title only on a card that has none. */
export const KOREAN_CREDENTIAL = anyOf('박사 석사 학사 전문의 인정의 기술사 기능장 명장');
export const LATIN_CREDENTIAL = anyOf(
  'Ph.D Ph._D PhD M.D MBA CPA CFA CFP AFPK PMP P.E D.D.S DDS Esq MSc M.Sc LL.M BSc BEng CEng J.D RN FACS FACC MRICS FRICS ACCA FCA CISSP',
);

export const TITLE_INITIALS = anyOf(`
  CEO C.E.O CTO CFO COO CMO CIO CSO CPO CCO CDO CRO CISO CHRO V.P VP SVP EVP AVP GM TL MC SM PM PO PD PL MD AE FC FP RC PB LP FSR RM CD AD
`);

export const LATIN_TITLE_MODIFIER = anyOf(
  'senior junior general vice deputy managing regional operating financial technical account project creative',
);

export const LATIN_TITLE = anyOf(`
  president chairman chairwoman chair founder cofounder owner partner principal director manager officer executive head lead
  leader chief supervisor coordinator administrator assistant associate secretary representative specialist consultant
  advisor adviser analyst strategist planner engineer developer programmer architect designer scientist researcher fellow
  technician professor lecturer instructor teacher dean student candidate attorney lawyer counsel counselor counsellor
  solicitor barrister accountant auditor controller treasurer broker agent realtor buyer trader banker editor reporter
  journalist writer producer photographer artist stylist chef barista coach trainer therapist physician surgeon dentist
  pharmacist nurse recruiter marketer evangelist advocate ambassador attache consul inspector surveyor curator pastor
  intern staff expert proprietor superintendent foreman estimator underwriter actuary appraiser paralegal notary economist
  interpreter translator illustrator copywriter publisher correspondent merchandiser practitioner veterinarian electrician
  detective sergeant lieutenant captain colonel commander commissioner mayor senator minister registrar librarian clerk trainee
  mgr asst exec
  directeur directrice responsable gérant gérante ingénieur chargé chargée avocat avocate gerente directora direttore
`);

/** Medical specialities, and the last parts of German titles, which are written as one word. */
export const LATIN_TITLE_ENDING = `(?:${anyOf('ologist iatrist trician dontist metrist')}|${anyOf(
  'leiter führer fuhrer inhaber ingenieur berater anwalt anwält referent prokurist vorstand techniker entwickler bearbeiter',
)}(?:in)?)`;
