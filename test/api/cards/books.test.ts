import { describe, expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';
import { HONG, namesIn, save } from './support';

const server = await suiteServer();
const { member, teammate, outsider } = await addOffice(server);
const book = 'company' as const;

const hong = await save(member, { ...HONG, memo: '할인 10% 약속', tags: ['전시회'], shareScope: 'team' });
await save(member, { name: 'Zoë Adams', companyName: 'Acme Ltd.', shareScope: 'team' });
const gang = await save(member, { name: '강감찬', companyName: '한빛상사 주식회사', shareScope: 'team' });

describe('search', () => {
  test.each(['홍', '길동', 'ㅎㄱㄷ', '홍길ㄷ', '한빛 홍', '홍길동'.normalize('NFD')])(
    '%s finds a card even when it is locked',
    async (q) => {
      expect(await namesIn(outsider, { book, q })).toEqual(['홍길동']);
    },
  );

  test.each(['부장', '약속', '2345-67', '01023456789', 'GILDONG@', '전시', '%', '홍 부장'])(
    '%s finds it only for those who can open it',
    async (q) => {
      expect(await namesIn(teammate, { book, q })).toEqual(['홍길동']);
      expect(await namesIn(outsider, { book, q })).toEqual([]);
    },
  );

  test.each(['_', '\\', "'; drop table cards; --"])('%s is looked for as text', async (q) => {
    expect(await namesIn(member, { book, q })).toEqual([]);
  });
});

describe('filters', () => {
  test('a company is one value however its legal form is written', async () => {
    expect(await namesIn(outsider, { book, companyName: '㈜ 한빛상사' })).toEqual(['강감찬', '홍길동']);
    const { items } = await outsider.api.cards.filterValues({ book, of: 'companyName', q: 'ㅎㅂ' });
    expect(items).toEqual([{ value: '(주)한빛상사', count: 2 }]);
  });

  test.each([
    ['tag', { tag: '전시회' }, 1],
    ['hashtag', { tag: '# 전시회' }, 1],
    ['unescaped offset', { from: '2020-01-01T00:00:00 09:00' }, 3],
    ['owner', { ownerId: member.id }, 3],
    ['start', { from: gang.createdAt }, 1],
    ['end', { to: gang.createdAt }, 2],
  ])('a locked card never passes the %s filter', async (_name, filter, count) => {
    expect(await namesIn(teammate, { book, ...filter })).toHaveLength(count);
    for (const canOpen of [undefined, true, false])
      expect(await namesIn(outsider, { book, canOpen, ...filter })).toEqual([]);
  });

  test('a tag is one value whatever its case and spacing, and each card keeps its own spelling', async () => {
    const { member } = await addOffice(server);
    const first = await save(member, { name: '가', tags: ['VIP 고객', 'vip 고객', 'C++'] });
    const second = await save(member, { name: '나', tags: ['vip고객', 'C'] });
    expect([first.tags, second.tags]).toEqual([
      ['VIP 고객', 'C++'],
      ['vip고객', 'C'],
    ]);
    expect(await namesIn(member, { tag: 'Vip 고객' })).toEqual(['나', '가']);
    expect((await member.api.cards.filterValues({ book, of: 'tag' })).items).toEqual([
      { value: 'VIP 고객', count: 2 },
      { value: 'C', count: 1 },
      { value: 'C++', count: 1 },
    ]);
  });

  test("a locked card's tags are not offered", async () => {
    const tagsFor = async (person: typeof member, q?: string) =>
      (await person.api.cards.filterValues({ book, of: 'tag', q })).items;
    expect(await tagsFor(teammate)).toEqual([{ value: '전시회', count: 1 }]);
    expect(await tagsFor(teammate, '홍길동')).toEqual([]);
    expect(await tagsFor(outsider)).toEqual([]);
  });

  test('a date beyond what the database holds is no server error', async () => {
    expect(
      await namesIn(member, { from: '0000-01-01T00:00:00Z', to: '9999-12-31T23:59:59-23:00' }),
    ).toHaveLength(3);
  });
});

describe('paging', () => {
  test.each([
    ['newest', ['강감찬', 'Zoë Adams', '홍길동']],
    ['name', ['Zoë Adams', '강감찬', '홍길동']],
  ] as const)('by %s, a cursor tells nothing but the id of the last card', async (order, names) => {
    const first = await outsider.api.cards.list({ book, order, limit: 1 });
    expect(JSON.parse(Buffer.from(first.nextCursor, 'base64url').toString())).toBe(first.items[0].id);
    expect([
      first.items[0].name,
      ...(await namesIn(outsider, { book, order, cursor: first.nextCursor })),
    ]).toEqual(names);
  });

  test('scrolling keeps its place when the last card of a page is deleted', async () => {
    const { id } = await save(member, { name: '임꺽정' });
    const { nextCursor } = await member.api.cards.list({ limit: 1 });
    await member.api.cards.delete({ id });
    expect(await namesIn(member, { cursor: nextCursor })).toHaveLength(3);
    expect(await outsider.api.cards.checkAccess({ ids: [id, hong.id] })).toEqual({
      gone: [id],
      locked: [hong.id],
    });
  });

  test('a made-up cursor is refused', async () => {
    await expect(member.api.cards.list({ cursor: 'page-2' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});
