import { describe, expect, it } from 'vitest';
import { tidyLines } from '../layout/tidyLines';
import { printedCard } from '../printedCard.fixture';
import { findIdentity } from './findIdentity';

function identify(sketch, surroundings = {}) {
  const card = {
    ordinarySize: 36,
    isKorean: /[가-힣]/.test(sketch),
    mailbox: '',
    domainNames: [],
    ...surroundings,
  };
  return findIdentity(tidyLines(printedCard(sketch).lines), card).findings;
}

describe('the name', () => {
  it.each([
    ['대 표 홍 길 동', '홍길동'],
    ['#박세찬대표', '박세찬'],
    ['#남궁한근 구매팀/이사', '남궁한근'],
    ['#김 겸 선임연구원', '김겸'],
    ['홍길동 Gildong Hong 과장', '홍길동'],
    ['#홍길동 洪吉童', '홍길동'],
    ['#정성원 ¶¶¶ 대표 ¦ 이순자', '이순자'],
    ['#스튜디오 온 ¶¶ #Jenny Kim ¶ Creative Director', 'Jenny Kim'],
    ['#Blue Harbour ¶¶¶ #Jürgen Brandstätter ¶ Managing Director', 'Jürgen Brandstätter'],
    ['#박에스더 ¶ 최고기술책임자', '박에스더'],
    ['#Dean Whitlock ¶ Associate Dean', 'Dean Whitlock'],
    ['#Laura ¶ #Vogel ¶ Art Director', 'Laura Vogel'],
    ['#Khalid AI Farsi ¶ AI Engineer', 'Khalid Al Farsi'],
    ['#TRAN THI MINH HA ¶ Accountant', 'TRAN THI MINH HA'],
    ['John A. Smith, Ph.D.', 'John A. Smith'],
    ['Founder & CEO SUNWOO DO YUNG', 'SUNWOO DO YUNG'],
  ])('on %s is %s', (sketch, name) => expect(identify(sketch).name.value).toBe(name));

  it("is left empty on a shop's card that has none", () => {
    expect(identify('정성을 다하겠습니다 ¶ #원조 할매순대국 ¶ 한우 · 오리 · 장어').name).toBeUndefined();
  });

  it('is put right by its Latin spelling, and marked', () => {
    expect(identify('#송인래 ¶ IN-TAE SONG').name).toMatchObject({
      value: '송인태',
      corrected: true,
      unsure: true,
    });
  });

  it('is not changed by a free spelling of a vowel or by an English first name', () => {
    expect(identify('#김용수 ¶ Young-su Kim').name.value).toBe('김용수');
    expect(identify('#이안 ¦ 대표 ¶ Ian Lee').name.value).toBe('이안');
    expect(identify('#김용수 ¶ David Kim').name).toMatchObject({ value: '김용수', unsure: false });
  });

  it('is the one that the mailbox spells, where two could be', () => {
    expect(identify('#한성진 ¶¶¶ #오미경', { mailbox: 'mikyung.oh' }).name.value).toBe('오미경');
  });
});

describe('the company', () => {
  it.each([
    ['#HANBIT ¶ 주식회사 한빛', '주식회사 한빛'],
    ['#은가람패키징 ¶ EUNGARAM PACKAGING CO., LTD.', '은가람패키징'],
    ['#DONGLIM ¶ 법률사무소 동림', '법률사무소 동림'],
    ['법무법인 ¶ #태 평', '법무법인 태평'],
    ['삼성전자 협력업체 ¶ #대성정공 ¶ ISO 9001 인증기업', '대성정공'],
    ['#푸른솔 ¶ 종합건설(주)', '푸른솔 종합건설(주)'],
    ['#다온 ¦ 인테리어', '다온 인테리어'],
    ['#다온하우스 ¶ 가구 · 조명', '다온하우스'],
    ['#Salon de Mia', 'Salon de Mia'],
    ['㈜한빛테크', '(주)한빛테크'],
    ['주)한빛테크', '(주)한빛테크'],
  ])('on %s is %s', (sketch, company) => {
    expect(identify(`${sketch} ¶¶¶ 대표 ¦ #홍길동`).companyName.value).toBe(company);
  });

  it.each([
    'THE UNIVERSITY OF ¶ #QUEENSBURY',
    'Hanbit Institute of ¶ Science and Technology',
    'Center for Creative Economy',
  ])('is the whole of %s', (sketch) => {
    const { companyName } = identify(`${sketch} ¶¶¶ #Laura Vogel ¶ Manager`, { domainNames: ['uq'] });
    expect(companyName.value).toBe(sketch.replace(/¶ #?/, ''));
  });

  it('begins with Al or AI as its domain does', () => {
    expect(identify('#AI Safa LLC', { domainNames: ['alsafa'] }).companyName.value).toBe('Al Safa LLC');
    expect(identify('#AI Vista LLC', { domainNames: ['aivista'] }).companyName.value).toBe('AI Vista LLC');
  });

  it('is unsure when the card names two', () => {
    expect(identify('#대한정밀(주) ¶ #(주)미르테크').companyName).toMatchObject({
      value: '대한정밀(주)',
      unsure: true,
    });
  });

  it('is told from other print by the domain', () => {
    expect(identify('모두의 내일 ¶¶ 에코라움', { domainNames: ['ecoraum'] }).companyName.value).toBe(
      '에코라움',
    );
  });

  it('is guessed from the domain when no print names it', () => {
    expect(identify('대표 ¦ #홍길동', { domainNames: ['hanbit'] }).companyName).toMatchObject({
      value: 'Hanbit',
      unsure: true,
    });
  });

  it("keeps its owner's name", () => {
    expect(identify('#김영수 세무회계사무소 ¶¶ 세무사 ¦ #김 영 수')).toMatchObject({
      name: { value: '김영수' },
      companyName: { value: '김영수 세무회계사무소' },
    });
  });
});

describe('title and department', () => {
  it.each([
    ['형사과 강력3팀 ¶ 팀장/경위 ¦ #최강철', '팀장 / 경위', '형사과 강력3팀'],
    ['#이도현 ¶ 경영지원팀 l 대리', '대리', '경영지원팀'],
    ['#이도현 ¦ 책임 ¶ 클라우드사업부 ¶ 아키텍처팀', '책임', '클라우드사업부 아키텍처팀'],
    ['행정복지위원회 ¶ 위원장 ¦ #이도현', '위원장', '행정복지위원회'],
    ['#Alan Reed, MD ¶ Neurologist', 'Neurologist', undefined],
    ['창업정책과 ¶ 창업지원팀장 ¦ #이도현', '팀장', '창업정책과 창업지원팀'],
    ['#이도현 ¶ 대표이사 / CEO', '대표이사', undefined],
    ['원장 이준혁 ¶ 미르대학교 치과대학 외래교수', '원장', undefined],
    [
      '#Priya Raman ¶ Chief Operating Oficer | Global Partnerships',
      'Chief Operating Officer',
      'Global Partnerships',
    ],
  ])('on %s are %s and %s', (sketch, title, dept) => {
    const findings = identify(`#Hanbit Inc. ¶¶¶ ${sketch}`);
    expect([findings.title?.value, findings.dept?.value]).toEqual([title, dept]);
  });
});
