import { z } from 'zod';
import { Id, Instant } from '../api/values';
import { Candidate, REQUEST_STATES } from '../cards/models';
import { CONTACT_FIELDS, RECOGNITION_FAILURES } from '../contact/fields';
import { MediaKey } from '../media/models';

/** `uploading` is only ever seen on the device that is sending the photo. */
export const CAPTURE_STATES = ['queued', 'uploading', 'recognising', 'review', 'saved', 'failed'] as const;
export type CaptureState = (typeof CAPTURE_STATES)[number];

export const CAPTURE_SOURCES = ['camera', 'gallery'] as const;
export type CaptureSource = (typeof CAPTURE_SOURCES)[number];

export const CAPTURE_FAILURES = [...RECOGNITION_FAILURES, 'reader_failed'] as const;
export type CaptureFailure = (typeof CAPTURE_FAILURES)[number];

const FieldName = z.enum(CONTACT_FIELDS);
const Corners = z.array(z.tuple([z.number(), z.number()]));

/** What recognition found. Regions are fractions of the image at `imageKey`. */
export const Reading = z.object({
  fields: z.partialRecord(FieldName, z.string()),
  unsure: z.array(FieldName),
  corrected: z.array(FieldName),
  regions: z.partialRecord(FieldName, Corners),
  unusedLines: z.array(z.object({ text: z.string(), region: Corners })),
});
export type Reading = z.infer<typeof Reading>;

export const EMPTY_READING: Reading = { fields: {}, unsure: [], corrected: [], regions: {}, unusedLines: [] };

export const CaptureJob = z.object({
  id: Id,
  batchId: Id.nullable(),
  source: z.enum(CAPTURE_SOURCES),
  state: z.enum(CAPTURE_STATES),
  error: z.enum(CAPTURE_FAILURES).nullable(),
  imageKey: MediaKey.describe('The flattened card once it is read; until then, the photo'),
  ...Reading.shape,
  duplicates: z.array(Candidate),
  repeatOfId: Id.nullable().describe('An earlier capture of the same person that also waits for review'),
  cardId: Id.nullable().describe('The card that it was saved to, or the locked card that was asked for'),
  shareRequest: z.enum(REQUEST_STATES).nullable(),
  createdAt: Instant,
});
export type CaptureJob = z.infer<typeof CaptureJob>;
