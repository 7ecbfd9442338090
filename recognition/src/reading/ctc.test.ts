import { expect, test } from 'vitest';
import { BLANK, KINDS } from '../networks/alphabet';
import { greedyRuns } from './ctc';

/** Each frame as the probabilities of its characters. The rest is blank. */
function read(...frames) {
  const outputs = frames.map((odds) => {
    const output = Float32Array.from(KINDS, (kind) => odds[kind] ?? 0);
    output[BLANK] = 1 - output.reduce((sum, each) => sum + each);
    return output;
  });
  return greedyRuns(outputs).map(({ kind, certainty }) => `${KINDS[kind]} ${certainty.toFixed(2)}`);
}

test('a character that two frames share is surer than either says', () => {
  expect(read({}, { 7: 0.8 }, { 7: 0.4 }, {})).toEqual(['7 0.88']);
});

test('a rival in its place lowers the certainty', () => {
  expect(read({ l: 0.7, i: 0.3 }, { l: 0.7, i: 0.3 })).toEqual(['l 0.70']);
});

test('a twin that was barely missed leaves doubt on both sides, and a space leaves none', () => {
  const frames = [{ 5: 1 }, {}, { 5: 0.4 }, {}, { 0: 1 }, { ' ': 0.6 }, {}, { 1: 1 }];
  expect(read(...frames)).toEqual(['5 0.60', '0 0.60', '1 1.00']);
});
