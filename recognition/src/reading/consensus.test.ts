import { expect, test } from 'vitest';
import { KINDS } from '../networks/alphabet';
import { readSymbols } from './consensus';

/** One frame for each character, where _ is a blank. The rest of each frame's probability goes to `rival`. */
function output(path, certainty, rival = path) {
  return [...path].map((character, index) => {
    const frame = new Float32Array(KINDS.length);
    frame[KINDS.indexOf(character.replace('_', ''))] += certainty;
    frame[KINDS.indexOf(rival[index].replace('_', ''))] += 1 - certainty;
    return frame;
  });
}

function read(paddle, own) {
  const runs = readSymbols(paddle.map((frame, index) => ({ paddle: frame, own: own[index] })));
  return {
    text: runs.map((run) => KINDS[run.kind]).join(''),
    least: Math.min(...runs.map((run) => run.certainty)),
  };
}

test('outputs that agree a frame apart are sure, and a blank keeps a doubled digit', () => {
  expect(read(output('55_5_0__', 1), output('_5__5_0_', 1))).toEqual({ text: '550', least: 1 });
});

test('the surer output wins a dispute, with its confidence lowered', () => {
  const { text, least } = read(output('k_l_m', 0.55, 'k_i_m'), output('k_i_m', 0.95, 'k_l_m'));
  expect(text).toBe('kim');
  expect(least).toBeLessThan(0.8);
});

test('a dot that one output barely missed is kept', () => {
  expect(read(output('a___b', 0.6, 'a_._b'), output('a_._b', 0.9, 'a___b')).text).toBe('a.b');
});

test('a character that is left out leaves doubt beside it', () => {
  const { text, least } = read(output('2___3', 0.9, '2_1_3'), output('2_1_3', 0.6, '2___3'));
  expect(text).toBe('23');
  expect(least).toBeLessThan(0.9);
});
