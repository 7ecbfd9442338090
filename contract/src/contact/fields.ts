export const CONTACT_FIELDS = [
  'name',
  'companyName',
  'dept',
  'title',
  'mobile',
  'email',
  'phone',
  'fax',
  'address',
  'web',
] as const;
export type ContactField = (typeof CONTACT_FIELDS)[number];

export const PHONE_FIELDS = ['mobile', 'phone', 'fax'] as const satisfies readonly ContactField[];
export type PhoneField = (typeof PHONE_FIELDS)[number];

/** A person's details; a field that is absent, null or empty is not on the card. */
export type ContactFields = Partial<Record<ContactField, string | null>>;

/** Four corners, clockwise from the top left, as fractions of the card image's width and height. */
export type Region = [x: number, y: number][];

export const RECOGNITION_FAILURES = ['not_an_image', 'image_too_large', 'no_text', 'too_blurred'] as const;
export type RecognitionFailure = (typeof RECOGNITION_FAILURES)[number];

export interface Correction {
  value: string;
  /** A character was put right, as opposed to the value being reformatted. */
  corrected: boolean;
  /** False for a number, e-mail or web address that was kept as written because it cannot be one. */
  valid: boolean;
  /** What was written beside the value and has no field, to be offered for the memo. */
  rest: string;
}
