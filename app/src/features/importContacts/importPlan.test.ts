import { randomUUID } from 'node:crypto';
import { LIMITS } from '@inyeon/contract';
import { expect, test } from 'vitest';
import { afterChunk, countDone, planImport } from './importPlan';

const contacts = (count, details = {}) =>
  Array.from({ length: count }, (_, index) => ({ id: `phone-${index}`, name: `고객 ${index}`, ...details }));

test('every contact is sent once, in order, under a card id of its own', () => {
  const sent = planImport(contacts(1_201), randomUUID).chunks;
  expect(sent.map((chunk) => chunk.length)).toEqual([500, 500, 201]);
  expect(sent.flat().map(({ name }) => name)).toEqual(contacts(1_201).map(({ name }) => name));
  expect(new Set(sent.flat().map(({ id }) => id)).size).toBe(1_201);
});

test('contacts with long Korean notes never make a body that the server would refuse', () => {
  const { chunks } = planImport(contacts(60, { memo: '가'.repeat(LIMITS.longTextLength) }), randomUUID);
  expect(chunks.flat()).toHaveLength(60);
  for (const chunk of chunks) expect(Buffer.byteLength(JSON.stringify(chunk))).toBeLessThan(LIMITS.jsonBytes);
});

test('a nameless or overlong contact fails alone, under something to know it by', () => {
  const plan = planImport(
    [
      { id: 'a', mobile: '010-2345-6789' },
      { id: 'b', name: '홍길동', title: '가'.repeat(501) },
      ...contacts(1),
    ],
    randomUUID,
  );
  expect(plan.summary.failed).toEqual([
    { index: 0, name: '010-2345-6789', reason: 'name_required' },
    { index: 1, name: '홍길동', reason: 'too_long' },
  ]);
  expect(countDone(plan)).toBe(2);
  expect(countDone(afterChunk(plan, { created: [], duplicates: [], failed: [] }))).toBe(3);
});
