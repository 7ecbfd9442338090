import { expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { HONG, exported, save } from './support';

const server = await suiteServer();

test('every value is a text cell that reads as it was typed', async () => {
  const { member } = await addOffice(server);
  const typed = {
    name: '=1+1',
    companyName: '<b>R&D</b> "😀"',
    dept: '007',
    fax: '02-12',
    memo: '@첫 줄\n\t둘째 줄',
  };
  const { id, createdAt } = await save(member, { ...HONG, ...typed, tags: ['고객', 'VIP'] });
  const { response, worksheets, rows } = await exported(member, '/cards/export.xlsx');
  expect(response.headers.get('content-type')).toContain('spreadsheetml.sheet');
  expect(rows).toMatchObject([{ ...typed, id, createdAt, mobile: '+821023456789', tags: '고객, VIP' }]);
  expect(worksheets).toHaveLength(1);
  worksheets[0]
    .getRow(2)
    .eachCell((cell) => expect([typeof cell.value, cell.numFmt]).toEqual(['string', '@']));
});

test('an export follows the filters, says that it left locked cards out, and is recorded', async () => {
  const { member, teammate, admin } = await addOffice(server);
  await save(member, { name: '홍길동', shareScope: 'team' });
  await save(member, { name: '홍판서' });
  await save(member, { name: '성춘향', shareScope: 'team' });
  const { rows, worksheets } = await exported(teammate, '/cards/export.xlsx?book=team&q=홍');
  expect(rows).toMatchObject([{ name: '홍길동' }]);
  expect(worksheets[1].getCell('A3').text).toBe('Cards left out because they are not shared with you: 1');
  expect((await admin.api.admin.records({})).items).toMatchObject([
    { action: 'cards_exported', details: { count: 1, book: 'team' } },
  ]);
  expect((await exported(teammate, '/cards/export.xlsx?book=team&canOpen=false')).rows).toEqual([]);
});

test('a book of several pages comes out with each card once', async () => {
  const { member } = await addOffice(server);
  const names = Array.from({ length: 1_100 }, (_, at) => `고객${at}`);
  await member.api.cards.importContacts({ contacts: names.map((name) => ({ name })), shareScope: 'private' });
  const { rows } = await exported(member, '/cards/export.xlsx');
  expect(rows.map(({ name }) => name).sort()).toEqual(names.sort());
});
