import { USER_HEADER, fileRoutes, listRoutes, routes } from '@inyeon/contract';
import { createLog } from '@inyeon/server/log';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';

const logged = [];
const server = await suiteServer({ log: createLog('debug', { write: (line) => logged.push(line) }) });
const { member, admin } = await addOffice(server);

async function refusalOf(path, init) {
  const response = await member.request(path, init);
  return { status: response.status, ...(await response.json()) };
}

test.each([
  ['broken JSON', '{"phone":', { status: 400, code: 'invalid_input' }],
  [
    'a missing field',
    '{}',
    { status: 400, code: 'invalid_input', message: expect.stringContaining('phone') },
  ],
  [
    'a long field',
    JSON.stringify({ phone: '1'.repeat(501) }),
    { status: 400, message: expect.stringContaining('500') },
  ],
  [
    'a large body',
    JSON.stringify({ phone: '1'.repeat(2 ** 20) }),
    { status: 413, message: expect.stringContaining('1 MB') },
  ],
])('%s gets a refusal that names the cause', async (_case, body, refusal) => {
  expect(await refusalOf('/auth/phone', { method: 'POST', body })).toMatchObject(refusal);
});

test('the health check also answers HEAD', async () => {
  expect((await member.request('/health', { method: 'HEAD' })).status).toBe(200);
});

test('an unknown route is a 404 in the same shape', async () => {
  expect(await refusalOf('/nothing')).toEqual({ status: 404, code: 'not_found', message: 'Not found' });
});

test('a request queued for another user is not carried out', async () => {
  expect(await refusalOf('/staff', { headers: { [USER_HEADER]: admin.id } })).toMatchObject({
    code: 'user_changed',
  });
});

test('the API description has every route', async () => {
  const { paths } = await (await member.request('/openapi.json')).json();
  for (const route of listRoutes({ ...routes, fileRoutes })) {
    const { method, path } = route['~orpc'].route;
    expect(paths[path][method.toLowerCase()].security, path).toBeDefined();
  }
});

test('a failed query is logged by its kind and place, without the data in it', async () => {
  await server.db.execute(sql`alter table phone_codes add check (attempts < 0)`);
  const refusal = await refusalOf('/auth/phone?name=홍길동', {
    method: 'POST',
    body: '{"phone":"010-2345-6789"}',
  });
  expect(refusal).toMatchObject({ status: 500, code: 'internal' });
  await expect.poll(() => logged.join()).toContain('"status":500');
  expect(logged.join()).toMatch(/"code":"23514".*phoneCodes/);
  expect(logged.join()).not.toMatch(
    new RegExp(`23456789|${encodeURIComponent('홍길동')}|홍길동|${member.token}`),
  );
});
