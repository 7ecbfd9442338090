import { hash, randomBytes } from 'node:crypto';
import { LIMITS } from '@inyeon/contract';
import { expect, test } from 'vitest';
import { addCompany, addOffice } from '../../support/people';
import { suiteServer } from '../suiteServer';

const server = await suiteServer();

async function addForm(person, folder, name, content = name) {
  const { key } = await person.upload('/media', { file: new File([content], name) });
  return person.api.forms.create({ key, folder });
}

test('the whole company, and nobody else, finds a form in its folder', async () => {
  const { member, outsider } = await addOffice(server);
  const form = await addForm(member, '인사'.normalize('NFD'), '휴가 신청서.hwp'.normalize('NFD'), '내용');
  await addForm(member, ' 인사 ', '경력 증명서.docx');
  await addForm(member, '경비', '지출 결의서.xlsx');
  expect(await member.api.forms.create(form)).toEqual(form);

  expect((await outsider.api.forms.folders()).items).toEqual([
    { name: '경비', fileCount: 1 },
    { name: '인사', fileCount: 2 },
  ]);
  expect((await outsider.api.forms.list({ folder: '인사' })).items.map(({ name }) => name)).toEqual([
    '경력 증명서.docx',
    '휴가 신청서.hwp',
  ]);
  expect(await (await outsider.request(`/media/${form.key}`)).text()).toBe('내용');

  const { admin: stranger } = await addCompany(server);
  expect((await stranger.api.forms.list({})).items).toEqual([]);
  expect((await stranger.request(`/media/${form.key}`)).status).toBe(404);
  await expect(stranger.api.forms.delete(form)).rejects.toMatchObject({ status: 404 });
});

test('its uploader or an admin deletes a form', async () => {
  const { member, lead, admin } = await addOffice(server);
  for (const deleter of [member, admin]) {
    const form = await addForm(member, '인사', '양식.txt');
    await expect(lead.api.forms.delete(form)).rejects.toMatchObject({ code: 'forbidden' });
    await deleter.api.forms.delete(form);
    expect((await member.request(`/media/${form.key}`)).status).toBe(404);
  }
});

test('a file of exactly 100 MB comes back whole, and one byte more is refused', async () => {
  const { member } = await addOffice(server);
  const bytes = Buffer.alloc(LIMITS.fileBytes, randomBytes(1021));
  const { key, sizeBytes } = await addForm(member, '자료', 'large.bin', bytes);
  const received = Buffer.from(await (await member.request(`/media/${key}`)).arrayBuffer());
  expect([sizeBytes, hash('sha1', received)]).toEqual([LIMITS.fileBytes, hash('sha1', bytes)]);
  await expect(addForm(member, '자료', 'larger.bin', new Blob([bytes, 'x']))).rejects.toMatchObject({
    code: 'file_too_large',
  });
});
