import { describe, expect, it } from 'vitest';
import { printedCard } from '../printedCard.fixture';
import { findAddresses } from './findAddresses';

const addressesOn = (sketch) => findAddresses(printedCard(sketch).lines).found.map(({ value }) => value);

describe('findAddresses', () => {
  it.each([
    '(04524) 서울특별시 중구 ¶ 세종대로 110, ¶ 한빛빌딩 3층',
    '경기 김포시 양촌읍 학운리 123-4번지 (우 10048)',
    '서울 서초구 서초대로 250 (서초동, ¶ 스타갤러리)',
    '서울특별시금천구가산디지털1로186',
    '12F, 273 Teheran-ro 68-gil, ¶ Gangnam-gu, ¶ Seoul 06291, Korea',
    'One Market Plaza, Suite 400 ¶ San Francisco, CA 94105',
    'Am Kirchberg 4, 89503 Heidenheim',
    'Zum Hohen Feld 3 a ¶ D-49084 Osnabrück',
    'De Run 4312 ¶ 5503 LN Veldhoven ¶ The Netherlands',
    'Two Kendall Square ¶ Cambridge, Massachusetts 02139',
    '4410 Route 9 South ¶ Freehold, NJ 07728',
    'Unit 7, Severn Business Park ¶ Shrewsbury ¶ Shropshire SY1 4NU',
    'The Old Dairy, Church Lane ¶ Little Tew ¶ Chipping Norton ¶ Oxfordshire ¶ OX7 4JE',
    'Plot 18, MIDC, Bhosari, ¶ Nashik - 422 010',
    '88 Elm ¶ Northampton, MA 01060',
    '인천 남동구 남동서로 22 ¶ 남동공단 86B 3L',
    '대전 유성구 테크노2로 187 ¶ 미건월드 2차 B-315',
    'Office 305, Marina Plaza ¶ P.O. Box 4410, Dubai',
    '40 Hay St ¶ Subiaco WA 6008',
    'Hamnplan 9 ¶ 753 19 Uppsala, Sweden',
    'Prosta 51 ¶ 00-838 Warszawa',
    '대전 유성구 대학로 99 ¶ 본부동 2층',
  ])('reads %s whole', (sketch) => expect(addressesOn(sketch)).toEqual([sketch.replaceAll(' ¶', '')]));

  it.each([
    'A. 서울 중구 세종대로 110',
    '서율 중구 세종대로 110',
    '서울 중구 세종대로 110 ¶ 군 975-6780',
    '[본사] 서울 중구 세종대로 110',
    '(주)한빛 | 서울 중구 세종대로 110',
    '서울 중구 세종대로 110 사업자번호 124-81-00998',
    '서울특별시 중구청 ¶ 서울 중구 세종대로 110 ¶ 벤처기업 인증 제2024-15호',
  ])('takes only the address from %s', (sketch) =>
    expect(addressesOn(sketch)).toEqual(['서울 중구 세종대로 110']),
  );

  it('does not take a numbered team for a street', () => {
    expect(addressesOn('Sales Team 2 ¶ 1200 Main Street ¶ Dallas, TX 75202')).toEqual([
      '1200 Main Street Dallas, TX 75202',
    ]);
  });

  it('restores the thin letters of -gil', () => {
    expect(addressesOn('7, Nonhyeon-ro 14beon-gi, Seoul')).toEqual(['7, Nonhyeon-ro 14beon-gil, Seoul']);
  });

  it("keeps two offices apart, with the head office's first", () => {
    expect(addressesOn('공장 : 경남 김해시 분성로 15 ¶ B동 2층 ¶ 본사 : 서울 중구 을지로 1')).toEqual([
      '서울 중구 을지로 1',
      '경남 김해시 분성로 15 B동 2층',
    ]);
  });

  it('follows each address down its own column', () => {
    expect(addressesOn('서울 중구 을지로 1 » 부산 사상구 학감대로 2 ¶ 한빛빌딩 3층 » 삼호타워 4층')).toEqual([
      '서울 중구 을지로 1 한빛빌딩 3층',
      '부산 사상구 학감대로 2 삼호타워 4층',
    ]);
  });

  it('puts a faint syllable of a place name right, and believes a clear one', () => {
    expect(addressesOn('서울특별시 강님¿구 도곡로 1 3충')).toEqual(['서울특별시 강남구 도곡로 1 3층']);
    expect(addressesOn('서울특별시 강님구 도곡로 1')).toEqual(['서울특별시 강님구 도곡로 1']);
  });
});
