import { phoneCodes, sessions } from '@inyeon/server/entry/tables';
import { eq } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { createLog } from '@inyeon/server/log';
import { connect } from '../../../dev/server/client';
import { newPhone } from '../../support/people';
import { suiteServer } from '../suiteServer';

const server = await suiteServer({ log: createLog('silent') });
const { api, request } = connect(server.url);

async function codeFor(phone) {
  await api.auth.sendCode({ phone });
  const code = server.sms.lastCode(phone);
  return { code, wrong: code === '000000' ? '111111' : '000000' };
}

test('a code opens a session, once', async () => {
  const phone = newPhone();
  const { code } = await codeFor(phone);
  const { token } = await api.auth.verify({ phone, code });
  expect(await connect(server.url, token).api.me.get()).toMatchObject({ phone, user: null, company: null });
  await expect(api.auth.verify({ phone, code })).rejects.toMatchObject({ code: 'code_expired' });
});

test.each(['010-2345-6789', '01023456789', '+82 (0)10 2345 6789', '０１０．２３４５．６７８９'])(
  '%s is the same phone',
  async (phone) => {
    await api.auth.sendCode({ phone });
    const code = server.sms.lastCode('+821023456789').replace(/^.../, '$& ');
    await expect(api.auth.verify({ phone: '010 2345 6789', code })).resolves.toHaveProperty('token');
  },
);

test.each(['', 'hello', '010-12', '02-345-6789'])('"%s" gets no code', async (phone) => {
  await expect(api.auth.sendCode({ phone })).rejects.toMatchObject({ code: 'invalid_phone' });
});

test('the fifth attempt may be right, but the sixth is refused even so', async () => {
  for (const [wrongTries, outcome] of [
    [4, 'fulfilled'],
    [5, 'rejected'],
  ]) {
    const phone = newPhone();
    const { code, wrong } = await codeFor(phone);
    for (let tried = 1; tried <= wrongTries; tried++) {
      await expect(api.auth.verify({ phone, code: wrong })).rejects.toMatchObject({
        code: 'wrong_code',
        data: { attemptsLeft: 5 - tried },
      });
    }
    const [last] = await Promise.allSettled([api.auth.verify({ phone, code })]);
    expect(last.status).toBe(outcome);
  }
});

test('parallel guesses get five attempts between them', async () => {
  const phone = newPhone();
  const { wrong } = await codeFor(phone);
  const answers = await Promise.all(
    Array.from({ length: 20 }, () => api.auth.verify({ phone, code: wrong }).catch((error) => error.code)),
  );
  expect(answers.filter((code) => code === 'wrong_code')).toHaveLength(5);
  expect(answers.filter((code) => code === 'too_many_attempts')).toHaveLength(15);
});

test('a code lasts three minutes', async () => {
  const phone = newPhone();
  const { expiresAt } = await api.auth.sendCode({ phone });
  expect(Math.round((Date.parse(expiresAt) - Date.now()) / 60_000)).toBe(3);
  await server.db
    .update(phoneCodes)
    .set({ expiresAt: new Date(Date.now() - 1000).toISOString() })
    .where(eq(phoneCodes.phone, phone));
  await expect(api.auth.verify({ phone, code: server.sms.lastCode(phone) })).rejects.toMatchObject({
    code: 'code_expired',
  });
});

test('resending is limited for one number, and says when it resumes', async () => {
  const phone = newPhone();
  for (let sent = 0; sent < 5; sent++) await api.auth.sendCode({ phone });
  const response = await request('/auth/phone', { method: 'POST', body: JSON.stringify({ phone }) });
  expect(response.status).toBe(429);
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(3000);
  await expect(api.auth.sendCode({ phone: newPhone() })).resolves.toBeDefined();
});

test('a sender that is down says so, and uses up none of the tries', async () => {
  const phone = newPhone();
  const send = vi.spyOn(server.sms, 'send').mockRejectedValue(new Error('down'));
  for (let sent = 0; sent < 6; sent++)
    await expect(api.auth.sendCode({ phone })).rejects.toMatchObject({ code: 'sms_failed' });
  send.mockRestore();
  await expect(api.auth.sendCode({ phone })).resolves.toBeDefined();
});

test('neither the code nor the token is stored', async () => {
  const phone = newPhone();
  const { code } = await codeFor(phone);
  const [stored] = await server.db.select().from(phoneCodes).where(eq(phoneCodes.phone, phone));
  expect(Object.values(stored)).not.toContain(code);
  const { token } = await api.auth.verify({ phone, code });
  expect(JSON.stringify(await server.db.select().from(sessions))).not.toContain(token);
});

test('a browser gets an HttpOnly, SameSite cookie, which signing out ends', async () => {
  const phone = newPhone();
  const { code } = await codeFor(phone);
  const verified = await request('/auth/verify', { method: 'POST', body: JSON.stringify({ phone, code }) });
  const setCookie = verified.headers.get('set-cookie');
  expect(setCookie).toMatch(/HttpOnly; SameSite=Strict/);

  const headers = { cookie: setCookie.split(';')[0] };
  expect((await request('/me', { headers })).status).toBe(200);
  await request('/auth/session', { method: 'DELETE', headers });
  expect((await request('/me', { headers })).status).toBe(401);
});

test("another site's form cannot sign a browser in", async () => {
  const phone = newPhone();
  const body = JSON.stringify({ phone, code: (await codeFor(phone)).code });
  const statusFrom = async (site) =>
    (await request('/auth/verify', { method: 'POST', body, headers: { 'sec-fetch-site': site } })).status;
  expect(await statusFrom('cross-site')).toBe(403);
  expect(await statusFrom('same-site')).toBe(403);
  expect(await statusFrom('same-origin')).toBe(200);
});
