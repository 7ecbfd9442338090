import { anyOf } from './words';

/** Units whose head is named by adding 장: 기술영업본부장 is the 본부장 of 기술영업본부. */
export const HEADED_UNIT = anyOf('본부 부문 사업부 실 센터 지점 지사 지부 연구소 팀 파트 그룹 국 처 단');

export const KOREAN_UNIT = anyOf(`
  팀 본부 부문 사업부 사업단 사업소 사업국 파트 센터 연구소 연구실 지점 지사 지부 지회 지국 분회 지역단 추진단 지원단 영업소 출장소 대리점 전시장 학과 학부
  대학원 대학 전공 협력단 사무국 사무처 지구대 파출소 수사대 담당 담당관 담당관실 스쿼드 유닛 部 課 TF TFT Team Lab
`);

/** These end many other words too, so they name a department only beside a person or after a line of work. */
export const LOOSE_KOREAN_UNIT = anyOf('부 과 실 국 처 단 계 반 그룹 랩 셀 점');

export const LINE_OF_WORK_WORDS = `
  영업 마케팅 기획 전략 개발 연구 기술 생산 품질 관리 경영 지원 인사 총무 재무 회계 재경 구매 자재 물류 홍보 법무 감사 설계 공무
  사업 운영 디자인 서비스 고객 교육 행정 정책 복지 경제 예산 수사 형사 교통 안전 정보 보안 환경 건축 시설 금융 투자 심사 보상
  제작 편집 진흥 협력 혁신 솔루션 플랫폼 컨설팅 해외 국내 R&D
  수출 무역 판매 제조 공정 정비 자금 원무 간호 비서 민원 세무 문화 관광 체육 도시 주택 토목 전산 업무 급여 사회 보도 광고
`;
export const LINE_OF_WORK = anyOf(LINE_OF_WORK_WORDS);

export const LATIN_UNIT = anyOf(`
  team department dept division div center centre lab laboratory office group unit section branch bureau headquarters hq
  part faculty practice squad tribe
`);

export const LATIN_LINE_OF_WORK = anyOf(`
  sales marketing engineering operations finance accounting resources development research r&d planning strategy purchasing
  procurement production manufacturing quality assurance affairs relations communications support success service legal
  compliance administration management business export logistics design technology product corporate overseas
  platform infrastructure security partnerships acquisition banking audit advisory exports supply_chain
`);
