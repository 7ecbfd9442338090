import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

function recognise(...args) {
  const options = { cwd: new URL('../../dev/cards', import.meta.url), encoding: 'utf8' } as const;
  return spawnSync('npm', ['run', '-s', '--prefix', '../..', 'recognise', '--', ...args], options);
}

test('each file gets a line, by its path from where the command was typed, whatever became of the others', () => {
  const { stdout, status } = recognise('labels.json', 'missing.jpg', 'dentist.jpg');
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toMatchObject([
    { file: 'labels.json', error: 'not_an_image' },
    { file: 'missing.jpg', error: expect.stringContaining('no such file') },
    { file: 'dentist.jpg', fields: { name: '이명윤' }, unsure: expect.any(Array), ms: expect.any(Number) },
  ]);
  expect(status).toBe(1);
});

test('an unknown option gets the usage', () => {
  expect(recognise('--txet', 'dentist.jpg')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining('Usage'),
  });
});
