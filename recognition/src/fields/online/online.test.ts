import { describe, expect, it } from 'vitest';
import { printedCard } from '../printedCard.fixture';
import { checkHost, checkMailbox } from './crossCheck';
import { findEmails } from './findEmails';
import { findWebs } from './findWebs';

const emailsOn = (sketch) => findEmails(printedCard(sketch).lines);
const valuesOf = ({ found }) => found.map(({ value }) => value);

describe('findEmails', () => {
  it.each([
    'E-mail:sol@hanbit.co.krTel:02-345-6789',
    'E. sol@ ¶ hanbit.co.kr',
    'sol ¶ @hanbit.co.kr',
    'Emailsol@hanbit.co.kr',
    'E.sol@hanbit,co,kr',
    'M. Sol @ hanbit. co. kr',
    'E-mail s ol@han bit.co kr',
    't. 02-345-6789 e.sol@hanbit.cokr',
    '010 2345 6789 sol@hanbit.co.kr www.hanbit.co.kr',
    'www.hanbit.co.kr sol@hanbit.co.k',
  ])('reads the address in %s', (sketch) => expect(valuesOf(emailsOn(sketch))).toEqual(['sol@hanbit.co.kr']));

  it.each(['카톡 ID @hanbit', 'instagram @salon.de.mia', 'Follow us @hello_world'])(
    'passes over %s',
    (sketch) => expect(emailsOn(sketch).found).toEqual([]),
  );

  it('takes the label with the address and leaves the rest of the line', () => {
    expect(emailsOn('T 02-345-6789 | E-mail : sol@hanbit.kr').rest).toMatchObject([
      { text: 'T 02-345-6789' },
    ]);
  });
});

describe('findWebs', () => {
  it.each([
    ['홈페이지 www. hanbit. co. kr', 'www.hanbit.co.kr'],
    ['htp:/ww.hanbit.com', 'http://www.hanbit.com'],
    ['https:/lumi.io', 'https://lumi.io'],
    ['W. hanbit.kr', 'hanbit.kr'],
    ['blog.naver.com/hanbit', 'blog.naver.com/hanbit'],
  ])('reads %s', (sketch, web) => expect(valuesOf(findWebs(printedCard(sketch).lines))).toEqual([web]));

  it.each(['HANBIT.CO.,LTD.', 'hanbit.co.,ltd', '@salon.de.mia'])('passes over %s', (sketch) =>
    expect(findWebs(printedCard(sketch).lines).found).toEqual([]),
  );
});

describe('checkHost', () => {
  function checked(sketch) {
    const emails = emailsOn(sketch);
    const webs = findWebs(emails.rest);
    return checkHost(emails.found[0], [...emails.found, ...webs.found], webs.rest);
  }

  it.each([
    ['sol@qmai1.com', 'sol@gmail.com'],
    ['sol@hanblt.kr ¶ HANBIT', 'sol@hanbit.kr'],
    ['sol@samwo.kr ¶ www.samwoo.kr', 'sol@samwoo.kr'],
  ])('settles look-alike letters in %s', (sketch, value) => {
    expect(checked(sketch)).toMatchObject({ value, corrected: true, unsure: false });
  });

  it.each(['sol@ymail.com', 'sol@hanbit.kr ¶ www.hanbit.co.kr', 'sol@miron.kr ¶ wmiron.kr'])(
    'leaves %s alone',
    (sketch) => expect(checked(sketch).value).toBe(sketch.split(' ')[0]),
  );
});

describe('checkMailbox', () => {
  it.each([
    ['glldong.hong', '홍길동', 'gildong.hong'],
    ['iiyoung77', '박지영', 'jiyoung77'],
    ['pashbv', 'Priya Ashby', 'pashby'],
    ['Mgdhong', '홍길동', 'gdhong'],
    ['Minsu', '김민수', 'minsu'],
    ['lily01', '이지연', 'lily01'],
  ])('reads %s beside the name %s as %s', (read, name, meant) => {
    expect(checkMailbox(emailsOn(`${read}@hanbit.kr`).found[0], [name]).value).toBe(`${meant}@hanbit.kr`);
  });
});
