import { expect, it } from 'vitest';
import { printedLine } from '../printedCard.fixture';
import { phrasesOf } from './phrases';

it.each([
  ['구매팀/이사', 'dept 구매팀; title 이사'],
  ['해외영업2팀수석연구원', 'dept 해외영업2팀; title 수석연구원'],
  ['과장 영업본부 국내영업팀', 'title 과장; dept 영업본부 국내영업팀'],
  ['기술영업본부장', 'dept 기술영업본부; title 본부장'],
  ['영업부장', 'title 영업부장'],
  ['부지점장', 'title 부지점장'],
  ['형사과 강력2팀 경위', 'dept 형사과 강력2팀; title 경위'],
  ['대표원장 / 정형외과 전문의', 'title 대표원장; credential 정형외과 전문의'],
  ['한빛대학교 기계공학부 조교수', 'organisation 한빛대학교; dept 기계공학부; title 조교수'],
  ['(주)한빛 게임사업본부', 'organisation (주)한빛; dept 게임사업본부'],
  ['한빛생명강남지점', 'organisation 한빛생명; dept 강남지점'],
  ['한국산업연구원', 'organisation 한국산업연구원'],
  ['한빛환경공단', 'organisation 한빛환경공단'],
  ['행복공인중개사', 'organisation 행복공인중개사'],
  ['대표 공인중개사', 'title 대표 공인중개사'],
  ['한솔 포장이사', 'other 한솔 포장이사'],
  ['민사 · 형사 · 가사', 'remark 민사; remark 형사; remark 가사'],
  ['고객과 함께하는 기업', 'remark 고객과 함께하는 기업'],
  ['Vice President SCM Team', 'title Vice President; dept SCM Team'],
  ['인사·총무팀 대리', 'dept 인사·총무팀; title 대리'],
  ['영업본부·마케팅팀', 'dept 영업본부; dept 마케팅팀'],
  ['Sales Director, EMEA', 'title Sales Director, EMEA'],
  ['Sales Department No.2', 'dept Sales Department No.2'],
  ['Vertriebsleiterin | Dermatologist', 'title Vertriebsleiterin; title Dermatologist'],
  ['Marsh, Okoro & Lind, P.C.', 'organisation Marsh, Okoro & Lind, P.C.'],
  ['Partner, Okoro & Lind LLP', 'title Partner; organisation Okoro & Lind LLP'],
  ['Fairview Police Department', 'organisation Fairview Police Department'],
  ['PT. Sinar Jaya', 'organisation PT. Sinar Jaya'],
  ['Hanbit (Thailand) Co., Ltd.', 'organisation Hanbit (Thailand) Co., Ltd.'],
  ['Software Engineer at Lumi', 'title Software Engineer; organisation Lumi'],
  ['Attorney at Law', 'title Attorney at Law'],
  ['지방사회복지주사보', 'title 지방사회복지주사보'],
  ['Sales Team Leader', 'title Sales Team Leader'],
  ['Co-Founder & CEO, Ph.D.', 'title Co-Founder & CEO; credential Ph.D.'],
  ['Hanbit Design Co., Ltd.', 'organisation Hanbit Design Co., Ltd.'],
])('parts %s into: %s', (line, phrases) => {
  expect(phrasesOf(printedLine(line)).map(({ kind, piece }) => `${kind} ${piece.text}`)).toEqual(
    phrases.split('; '),
  );
});
