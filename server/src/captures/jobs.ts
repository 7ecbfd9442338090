import { EMPTY_READING } from '@inyeon/contract';
import type { CaptureJob, CaptureState } from '@inyeon/contract';
import type { CaptureRow } from './tables';

export function toJob(row: CaptureRow): CaptureJob {
  return {
    ...row,
    ...(row.ocrJson ?? EMPTY_READING),
    state: row.state as CaptureState,
    duplicates: [],
    repeatOfId: null,
    shareRequest: null,
  };
}
