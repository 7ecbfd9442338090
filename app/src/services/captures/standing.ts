import type { Capture } from './captures';

/** Why photos on the device are not going out. */
export type Hold = 'offline' | 'limit' | null;

export type UnreadStanding = NonNullable<Hold> | 'queued' | 'uploading' | 'recognising';

/** The one thing that a person needs to know about a capture. */
export type Standing =
  | UnreadStanding
  | 'failed'
  | 'saved'
  | 'requestOpen'
  | 'requestApproved'
  | 'requestRefused'
  | 'duplicate'
  | 'repeat'
  | 'unsure'
  | 'clean';

const REQUESTS = { open: 'requestOpen', approved: 'requestApproved', refused: 'requestRefused' } as const;

function reviewStanding({ shareRequest, duplicates, repeatOfId, unsure, fields }: Capture): Standing {
  if (shareRequest) return REQUESTS[shareRequest];
  if (duplicates.length > 0) return 'duplicate';
  if (repeatOfId) return 'repeat';
  // Nearly every card names a person, so one read without a name is not saved unseen.
  return unsure.length > 0 || !fields.name ? 'unsure' : 'clean';
}

export function standingOf(capture: Capture, hold: Hold = null): Standing {
  const { state, onDevice } = capture;
  if (state === 'review') return reviewStanding(capture);
  if (state === 'saved' || state === 'failed') return state;
  return (onDevice && hold) || state;
}

export interface Tally {
  saved: number;
  review: number;
  failed: number;
  left: number;
}

export function tally(captures: readonly Capture[]): Tally {
  const counts = { saved: 0, review: 0, failed: 0, left: 0 };
  for (const { state } of captures)
    counts[state === 'saved' || state === 'review' || state === 'failed' ? state : 'left']++;
  return counts;
}
