import { randomUUID } from 'node:crypto';
import type { Card, NewCard } from '@inyeon/contract';
import { captures } from '@inyeon/server/captures/tables';
import { storeJpeg } from '@inyeon/server/media/library';
import ExcelJS from 'exceljs';
import sharp from 'sharp';
import type { Person } from '../../support/people';
import type { TestServer } from '../../support/server';

type ListQuery = Parameters<Person['api']['cards']['list']>[0];

export const HONG = {
  name: '홍길동',
  companyName: '(주)한빛상사',
  title: '부장',
  mobile: '010-2345-6789',
  email: 'gildong@hanbit.example',
};

export const JPEG = await sharp({ create: { width: 9, height: 5, channels: 3, background: 'white' } })
  .jpeg()
  .toBuffer();

export const save = (person: Person, card: Partial<NewCard> = HONG) =>
  person.api.cards.create({ source: 'manual', shareScope: 'private', ...card });

export const namesIn = async (person: Person, query: ListQuery) =>
  (await person.api.cards.list(query)).items.map(({ name }) => name);

export const opens = async (person: Person, { id }: { id: string }) =>
  !(await person.api.cards.get({ id })).locked;

export const balanceOf = async (person: Person) => (await person.api.points.ledger({})).balance;

export const lockedForm = ({ id, name, companyName }: Card, requested = false) => ({
  id,
  locked: true,
  name,
  companyName,
  requested,
});

export async function mediaStatus(person: Person, key: string) {
  const response = await person.request(`/media/${key}`);
  await response.arrayBuffer();
  return response.status;
}

/** A capture that waits in Review, written without running the recogniser. */
export async function addCapture(server: TestServer, person: Person) {
  const store = async () => (await storeJpeg(server.services, person, 'card.jpg', { image: JPEG })).key;
  const capture = { id: randomUUID(), photoKey: await store(), imageKey: await store() };
  await server.db.insert(captures).values({
    ...capture,
    userId: person.id,
    companyId: person.companyId,
    source: 'camera',
    state: 'review',
    priority: 0,
    attempts: 1,
  });
  return capture;
}

/** Downloads an export and reads it with a library that shares no code with its writer. */
export async function exported(person: Person, path: string) {
  const response = await person.request(path);
  const { worksheets } = await new ExcelJS.Workbook().xlsx.load(await response.arrayBuffer());
  const [headings, ...values] = worksheets[0].getSheetValues().filter(Boolean) as string[][];
  const rows = values.map((row) => Object.fromEntries(row.flatMap((value, at) => [[headings[at], value]])));
  return { response, worksheets, rows };
}
