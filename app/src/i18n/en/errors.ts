import type { Messages } from '../ko';

export const errors: Messages['errors'] = {
  invalid_input: {
    title: 'Something entered is not valid',
    hint: 'Check for a field that is empty or too long.',
  },
  unauthenticated: { title: 'You were signed out', hint: 'Verify your phone number again.' },
  forbidden: { title: 'You do not have access', hint: 'Ask your company’s admin if you need it.' },
  not_found: { title: 'Not found', hint: 'It was deleted, or is not shared with you.' },
  user_changed: {
    title: 'The account or company has changed',
    hint: 'Check which company you are in, then try again.',
  },
  body_too_large: { title: 'That is too much to send at once', hint: 'Shorten it, or send it in parts.' },
  rate_limited: { title: 'Too many requests', hint: 'Try again after {{resumesAt}}.' },
  internal: { title: 'Something went wrong', hint: 'Try again in a moment.' },
  unavailable: { title: 'The server cannot be reached', hint: 'Check your connection and try again.' },
  invalid_phone: {
    title: 'This is not a mobile number',
    hint: 'Type it like 010-1234-5678, or start with + and the country code.',
  },
  wrong_code: { title: 'The code is wrong', hint: 'Tries left: {{attemptsLeft}}.' },
  code_expired: { title: 'The code has expired', hint: 'Ask for a new one.' },
  too_many_attempts: { title: 'All {{codeAttempts}} tries are used', hint: 'Ask for a new code.' },
  sms_failed: { title: 'The text message was not sent', hint: 'Check the number and try again in a moment.' },
  invalid_biz_no: {
    title: 'This is not a valid business number',
    hint: 'Check the 10 digits on the registration certificate.',
  },
  business_not_active: {
    title: 'Business is not active',
    hint: 'The number of a closed business cannot be used.',
  },
  business_not_registered: {
    title: 'The tax registry does not know this number',
    hint: 'Check it. A new business can take a few days to appear.',
  },
  registry_unavailable: { title: 'The tax registry cannot be reached', hint: 'Try again in a moment.' },
  already_joined: { title: 'You already belong to a company', hint: 'Leave it before joining another.' },
  not_approved: { title: 'You are not approved yet', hint: 'Ask your company’s admin to approve you.' },
  suspended: { title: 'Your account is suspended', hint: 'Contact your company’s admin.' },
  last_admin: { title: 'A company needs one admin', hint: 'Make someone else an admin first.' },
  last_user: { title: 'You are the company’s last user', hint: 'To go on, close the company.' },
  biz_no_taken: { title: 'This business number is in use', hint: 'Enter one that has no company yet.' },
  name_taken: { title: 'This name is in use', hint: 'Choose another name.' },
  wrong_status: { title: 'This person’s status has changed', hint: 'Check the list and try again.' },
  lead_needs_team: { title: 'A lead needs a team', hint: 'Put this person in a team first.' },
  headquarters_only: { title: 'This is for the headquarters to change', hint: 'Ask a headquarters admin.' },
  too_many_add_ons: { title: 'Home is full', hint: 'It holds {{addOns}} tiles. Remove one first.' },
  file_too_large: { title: 'The file is too large', hint: 'Choose one of {{fileMegabytes}} MB or less.' },
  image_too_large: {
    title: 'The photo is too large',
    hint: 'Choose one within {{photoMegabytes}} MB and {{photoMegapixels}} megapixels.',
  },
  not_an_image: {
    title: 'The photo cannot be opened',
    hint: 'Choose an undamaged JPEG, PNG, WebP or HEIC file.',
  },
  recognition_limit: {
    title: 'You have reached {{recognitionsPerHour, number}} cards in an hour',
    hint: 'Resumes at {{resumesAt}}.',
  },
  batch_full: { title: 'A batch holds {{batchPhotos}} photos', hint: 'Finish this one and start another.' },
  capture_finished: {
    title: 'This capture is already finished',
    hint: 'If it was saved, it is in your card book.',
  },
  duplicate: {
    title: 'This card is already saved',
    hint: 'Look at the existing card and choose how to save.',
  },
  name_required: { title: 'A card needs a name or a company', hint: 'Enter at least one of them.' },
  not_owner: { title: 'Only the card’s owner can do this', hint: 'Ask the colleague who saved it.' },
  already_decided: { title: 'This request is already answered', hint: 'See the list for the outcome.' },
  not_a_vcard: {
    title: 'The file holds no contacts',
    hint: 'Choose a .vcf file exported from a contacts app.',
  },
  too_many_contacts: {
    title: 'There are too many contacts',
    hint: 'Import {{importContacts, number}} or fewer at a time.',
  },
  images_only: {
    title: 'An anonymous post can attach only photos',
    hint: 'Remove documents and cards, which could tell who wrote it.',
  },
  mail_failed: { title: 'The e-mail was not sent', hint: 'Check the address and try again in a moment.' },
};
