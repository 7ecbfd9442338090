import { expect, test } from 'vitest';
import { deviceFileName } from './deviceFileName';

test.each([
  ['휴가 신청서 (2판).hwp', '휴가 신청서 (2판).hwp'],
  ['[양식] 지출결의서 [최종].xlsx', '(양식) 지출결의서 (최종).xlsx'],
  ['../영업|1팀 #2 100%.pdf', '_._영업_1팀 _2 100_.pdf'],
])('a download named %s is stored as %s', (name, stored) => {
  expect(deviceFileName(name)).toBe(stored);
});
