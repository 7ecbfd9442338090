import { randomUUID } from 'node:crypto';
import { LIMITS } from '@inyeon/contract';
import type { ImportSummary } from '@inyeon/contract';
import { expect, test } from 'vitest';
import { addCompany, addOffice } from '../../support/people';
import type { Person } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { HONG, balanceOf, lockedForm, namesIn, save } from './support';

const server = await suiteServer();

const vCard = (...lines: string[]) => ['BEGIN:VCARD', 'VERSION:3.0', ...lines, 'END:VCARD', ''].join('\r\n');
const CHUNHYANG = vCard(
  'FN:성춘향',
  'ORG:남원상회;구매팀',
  'TEL;TYPE=CELL:010-3456-7890',
  'NOTE:첫 줄\\n둘째 줄',
);

const importFile = (person: Person, text: string, fields = {}) =>
  person.upload<ImportSummary>('/cards/import', { ...fields, file: new File([text], '연락처.vcf') });

test.each([
  ['as written', CHUNHYANG],
  ['with a byte-order mark', `\uFEFF${CHUNHYANG}`],
  ['with LF line ends', CHUNHYANG.replaceAll('\r', '')],
  ['with CR line ends', CHUNHYANG.replaceAll('\n', '')],
  ['in lower case', CHUNHYANG.toLowerCase()],
])('a .vcf file %s gives the same private card', async (_how, text) => {
  const { admin } = await addCompany(server);
  await importFile(admin, text);
  expect((await admin.api.cards.list({})).items).toMatchObject([
    {
      name: '성춘향',
      companyName: '남원상회',
      dept: '구매팀',
      mobile: '+821034567890',
      memo: '첫 줄\n둘째 줄',
      source: 'contacts',
      shareScope: 'private',
    },
  ]);
});

test('the summary says what was added, duplicate or failed, and a bad entry does not stop the rest', async () => {
  const { member, outsider } = await addOffice(server, { pointsPerNewCard: 10 });
  const existing = await save(outsider);
  const entries = [
    vCard('TEL:02-555-1234'),
    'BEGIN:VCARD\r\nFN:잘린 항목\r\n',
    vCard('FN:길동 형', `TEL;TYPE=CELL:${HONG.mobile}`),
    CHUNHYANG,
    vCard(`FN:${'가'.repeat(LIMITS.fieldLength + 1)}`),
    CHUNHYANG,
  ];
  const summary = await importFile(member, entries.join(''), {
    shareScope: 'custom',
    sharedWith: outsider.id,
  });
  expect(summary).toMatchObject({
    created: [{ index: 3, name: '성춘향' }],
    duplicates: [{ index: 2 }, { index: 5, candidates: [{ id: summary.created[0].id }] }],
    failed: [
      { index: 0, reason: 'name_required' },
      { index: 1, reason: 'unreadable' },
      { index: 4, reason: 'too_long' },
    ],
  });
  expect(summary.duplicates[0].candidates).toEqual([{ ...lockedForm(existing), reasons: [] }]);
  expect(await balanceOf(member)).toBe(10);
  expect(await namesIn(outsider, { book: 'my' })).toEqual(['성춘향', '홍길동']);
});

test('a file that is no vCard, or holds too many, is refused and saves nothing', async () => {
  const { admin } = await addCompany(server);
  await expect(importFile(admin, '이름,전화\n홍길동,010')).rejects.toMatchObject({ code: 'not_a_vcard' });
  await expect(importFile(admin, vCard('FN:가').repeat(LIMITS.importContacts + 1))).rejects.toMatchObject({
    code: 'too_many_contacts',
  });
  expect(await namesIn(admin, {})).toEqual([]);
});

test('phone contacts import across chunks, and sending them again changes nothing', async () => {
  const { admin } = await addCompany(server, { pointsPerNewCard: 1 });
  const contacts = Array.from({ length: 700 }, (_, at) => ({
    id: randomUUID(),
    name: `고객${at}`,
    mobile: `010-2345-${1000 + (at % 650)}`,
    memo: at === 699 ? '가'.repeat(LIMITS.longTextLength + 1) : null,
  }));
  const summary = await admin.api.cards.importContacts({ contacts, shareScope: 'private' });
  expect([summary.created, summary.duplicates, summary.failed].map(({ length }) => length)).toEqual([
    650, 49, 1,
  ]);
  expect(await admin.api.cards.importContacts({ contacts, shareScope: 'private' })).toEqual(summary);
  expect(await admin.api.cards.counts()).toMatchObject({ my: 650 });
  expect(await balanceOf(admin)).toBe(650);
});
