import { LIMITS } from '../limits';

const megabytes = (bytes: number): string => `${bytes / 2 ** 20} MB`;

/** Every refusal: its HTTP status and the message for API clients. The app words each code itself. */
export const ERRORS = {
  invalid_input: [400, 'The request is not valid'],
  unauthenticated: [401, 'Verify your phone number first'],
  forbidden: [403, 'You may not do this'],
  not_found: [404, 'Not found'],
  user_changed: [409, 'This session now belongs to another account or company'],
  body_too_large: [413, `A JSON body may be ${megabytes(LIMITS.jsonBytes)} at most`],
  rate_limited: [429, 'Too many requests'],
  internal: [500, 'Something went wrong on the server'],
  unavailable: [503, 'The server cannot be reached'],

  invalid_phone: [400, 'This is not a mobile number'],
  wrong_code: [400, 'The code is wrong'],
  code_expired: [400, 'The code has expired or was used; ask for a new one'],
  too_many_attempts: [429, `A code allows ${LIMITS.codeAttempts} attempts; ask for a new one`],
  sms_failed: [503, 'The text message could not be sent'],
  invalid_biz_no: [400, 'A business number has 10 digits and must pass its checksum'],
  business_not_active: [422, 'Business is not active'],
  business_not_registered: [422, 'The tax registry does not know this business number'],
  registry_unavailable: [503, 'The tax registry cannot be reached; try again later'],
  already_joined: [409, 'Leave your company before joining another'],
  not_approved: [403, 'You are not an approved member of a company'],
  suspended: [403, 'Your account is suspended'],
  last_admin: [409, 'A company with other staff must keep one active admin'],
  last_user: [409, 'You are the last user; confirm that the company is to be closed'],
  biz_no_taken: [409, 'Another company already uses this business number'],
  name_taken: [409, 'This name is already in use'],
  wrong_status: [409, "This user's status does not allow that"],
  lead_needs_team: [422, 'A lead must be in a team'],
  headquarters_only: [403, 'Only a headquarters admin may do this, in the headquarters'],
  too_many_add_ons: [409, `Home may hold ${LIMITS.addOns} tiles at most`],

  file_too_large: [413, `A file may be ${megabytes(LIMITS.fileBytes)} at most`],
  image_too_large: [
    413,
    `A photo may be ${megabytes(LIMITS.photoBytes)} and ${LIMITS.photoPixels / 1e6} megapixels at most`,
  ],
  not_an_image: [415, 'The file is not a JPEG, PNG, WebP or HEIC image'],
  recognition_limit: [429, `A user may have ${LIMITS.recognitionsPerHour} cards recognised in an hour`],
  batch_full: [409, `A batch may hold ${LIMITS.batchPhotos} photos at most`],
  capture_finished: [409, 'This capture has already been saved or discarded'],

  duplicate: [409, 'The company already has a card for this person'],
  name_required: [400, 'A card needs a name or a company'],
  not_owner: [403, "Only the card's owner may do this"],
  already_decided: [409, 'This request has already been answered'],
  not_a_vcard: [415, 'The file holds no vCard contacts'],
  too_many_contacts: [413, `An import may hold ${LIMITS.importContacts} contacts at most`],
  images_only: [422, 'An anonymous post can attach only images'],
  mail_failed: [503, 'The e-mail could not be sent'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof ERRORS;
