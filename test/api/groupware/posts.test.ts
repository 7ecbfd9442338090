import { randomUUID } from 'node:crypto';
import { eraseMedia } from '@inyeon/server/media/library';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { addCompany, addOffice, addPerson } from '../../support/people';
import { blankPhoto } from '../../support/sampleCards';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();
const MISSING = { status: 404, code: 'not_found' };

async function publish(author, recipients, { kind = 'report', ...post } = {}) {
  const board = (await author.api.boards.list()).items.find((each) => each.kind === kind);
  return author.api.posts.create({
    boardId: board.id,
    title: '주간 보고',
    body: '내용',
    recipientIds: recipients.map(({ id }) => id),
    ...post,
  });
}

const store = async (person, content, name) =>
  (await person.upload('/media', { file: new File([content], name) })).key;
const idsOf = ({ items }) => items.map(({ id }) => id);

test('acceptance check 11: only its author and recipients reach a post, its comments and its files', async () => {
  const { member: author, teammate: x, outsider: y, admin } = await addOffice(server);
  const key = await store(author, '견적', '견적서.txt');
  const { id } = await publish(author, [x], { attachmentKeys: [key] });
  const comment = await x.api.comments.create({ postId: id, body: '확인했습니다' });

  expect(await x.api.posts.get({ id })).toMatchObject({
    authorName: author.name,
    recipientIds: [x.id],
    commentCount: 1,
    attachments: [{ name: '견적서.txt' }],
  });
  expect(await (await x.request(`/media/${key}`)).text()).toBe('견적');
  for (const { api, request } of [y, admin]) {
    expect(idsOf(await api.posts.list({}))).toEqual([]);
    expect((await request(`/media/${key}`)).status).toBe(404);
    const attempts = await Promise.allSettled([
      api.posts.get({ id }),
      api.posts.markRead({ id }),
      api.posts.delete({ id }),
      api.comments.list({ postId: id }),
      api.comments.create({ postId: id, body: '?' }),
      api.comments.delete(comment),
    ]);
    for (const { reason } of attempts) expect(reason).toMatchObject(MISSING);
  }
});

test('a post is unread for a recipient until it is marked, and never for its author', async () => {
  const { member, teammate } = await addOffice(server);
  const { id } = await publish(member, [teammate, member], { kind: 'notice' });
  const counts = async ({ api }) => (await api.boards.list()).items.map(({ unreadCount }) => unreadCount);
  expect([await counts(teammate), await counts(member)]).toEqual([
    [0, 0, 0, 0, 1, 0],
    [0, 0, 0, 0, 0, 0],
  ]);
  expect(idsOf(await teammate.api.posts.list({ unread: true }))).toEqual([id]);
  await teammate.api.posts.markRead({ id });
  expect(idsOf(await teammate.api.posts.list({ unread: true }))).toEqual([]);
});

test('only authors delete, and the files go with the post', async () => {
  const { member, teammate } = await addOffice(server);
  const key = await store(member, 'a', 'a.txt');
  const { id } = await publish(member, [teammate], { attachmentKeys: [key] });
  const comment = await teammate.api.comments.create({ postId: id, body: '네' });
  await expect(member.api.comments.delete(comment)).rejects.toMatchObject({ code: 'forbidden' });
  await expect(teammate.api.posts.delete({ id })).rejects.toMatchObject({ code: 'forbidden' });
  await teammate.api.comments.delete(comment);
  expect(idsOf(await member.api.comments.list({ postId: id }))).toEqual([]);
  await member.api.posts.delete({ id });
  for (const person of [member, teammate]) expect((await person.request(`/media/${key}`)).status).toBe(404);
});

test('a replayed post or comment is made once', async () => {
  const { member, teammate } = await addOffice(server);
  const [id, commentId] = [randomUUID(), randomUUID()];
  await Promise.all([1, 2, 3].map(() => publish(member, [teammate], { id })));
  await Promise.all(
    [1, 2, 3].map(() => teammate.api.comments.create({ id: commentId, postId: id, body: '네' })),
  );
  expect((await teammate.api.posts.list({})).items).toMatchObject([{ id, commentCount: 1 }]);
});

test("a post takes no stranger as recipient and nobody else's file, and leaves out the suspended", async () => {
  const { member, teammate, company } = await addOffice(server);
  await expect(publish(member, [(await addCompany(server)).admin])).rejects.toMatchObject(MISSING);
  await expect(
    publish(member, [teammate], { attachmentKeys: [await store(teammate, 'a', 'a.txt')] }),
  ).rejects.toMatchObject(MISSING);
  expect(idsOf(await member.api.posts.list({}))).toEqual([]);
  const suspended = await addPerson(server, company.id, { status: 'suspended' });
  expect((await publish(member, [teammate, suspended])).recipientIds).toEqual([teammate.id]);
});

test('attaching a card, which only its owner can, shares it with the recipients', async () => {
  const { member, teammate, outsider } = await addOffice(server);
  const card = await member.api.cards.create({
    name: '한서윤',
    mobile: '010-2345-6789',
    source: 'manual',
    shareScope: 'private',
  });
  const { id } = await publish(member, [teammate], { cardIds: [card.id] });
  expect((await teammate.api.posts.get({ id })).cards).toMatchObject([
    { mobile: '+821023456789', shareScope: 'custom' },
  ]);
  await expect(publish(teammate, [outsider], { cardIds: [card.id] })).rejects.toMatchObject({
    code: 'not_owner',
  });

  await member.api.cards.share({ id: card.id, shareScope: 'private' });
  expect((await teammate.api.posts.get({ id })).cards).toEqual([
    { id: card.id, locked: true, name: '한서윤', companyName: '', requested: false },
  ]);
});

test('polling while many publish at once misses no post and repeats none', async () => {
  const { member, teammate, lead, admin, outsider: reader } = await addOffice(server);
  let published;
  void Promise.all(
    Array.from({ length: 40 }, (_, n) => publish([member, teammate, lead, admin][n % 4], [reader])),
  ).then((all) => (published = all));

  const seen = [];
  for (let drained = false; !drained;) {
    const finished = published !== undefined;
    const { items } = await reader.api.posts.list({
      since: seen.at(-1)?.createdAt ?? new Date(0).toISOString(),
      limit: 3,
    });
    seen.push(...items);
    drained = finished && items.length === 0;
  }
  expect(idsOf({ items: seen }).sort()).toEqual(idsOf({ items: published }).sort());
});

describe('the anonymous board', () => {
  test("no reply names the author of a post or comment, an admin's included", async () => {
    const { member: author, teammate, admin } = await addOffice(server);
    const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'red' } })
      .withExif({ IFD0: { Artist: author.id } })
      .jpeg()
      .toBuffer();
    const upload = await store(
      author,
      Buffer.concat([photo, Buffer.from(author.name)]),
      `${author.name}.jpg`,
    );
    const { id, boardId, attachmentKeys, ...own } = await publish(author, [teammate, admin], {
      kind: 'anonymous',
      attachmentKeys: [upload],
    });
    await author.api.comments.create({ postId: id, body: '덧붙입니다' });
    expect(own).toMatchObject({
      mine: true,
      authorId: null,
      recipientIds: expect.arrayContaining([teammate.id, admin.id]),
    });

    const paths = [
      '/boards',
      '/posts',
      `/posts?boardId=${boardId}`,
      '/posts?unread=true',
      '/posts?since=2020-01-01T00:00:00Z',
      `/posts/${id}`,
      `/posts/${id}/comments`,
      `/media/${attachmentKeys[0]}`,
      `/media/${attachmentKeys[0]}?size=thumbnail`,
    ];
    for (const reader of [teammate, admin]) {
      for (const path of paths) {
        const response = await reader.request(path);
        expect(response.status, path).toBe(200);
        const reply = JSON.stringify([...response.headers]) + (await response.text());
        for (const hint of [
          author.id,
          author.name,
          encodeURIComponent(author.name),
          upload,
          teammate.id,
          admin.id,
        ])
          expect(reply, path).not.toContain(hint);
      }
    }
  });

  test('a card or a document is refused, as is anonymity on another board', async () => {
    const { member, teammate } = await addOffice(server);
    const card = await member.api.cards.create({ name: '한서윤', source: 'manual', shareScope: 'private' });
    for (const attached of [
      { cardIds: [card.id] },
      { attachmentKeys: [await store(member, 'a', 'a.docx')] },
    ]) {
      await expect(publish(member, [teammate], { kind: 'anonymous', ...attached })).rejects.toMatchObject({
        code: 'images_only',
      });
    }
    await expect(publish(member, [teammate], { anonymous: true })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

test("a refused post leaves its files open to the author's draft", async () => {
  const { member } = await addOffice(server);
  const key = await store(member, '견적', '견적서.txt');
  await expect(publish(member, [{ id: randomUUID() }], { attachmentKeys: [key] })).rejects.toMatchObject(
    MISSING,
  );
  expect(await (await member.request(`/media/${key}`)).text()).toBe('견적');
});

test('an anonymous post sent again gives the first result, even once its original photo is erased', async () => {
  const { member, teammate } = await addOffice(server);
  const attachmentKeys = [await store(member, await blankPhoto(), 'photo.jpg')];
  const post = { id: randomUUID(), kind: 'anonymous', attachmentKeys };
  const first = await publish(member, [teammate], post);
  await eraseMedia(server.services, attachmentKeys);
  expect(await publish(member, [teammate], post)).toEqual(first);
});
