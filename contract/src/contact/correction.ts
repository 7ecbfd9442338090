import { CONTACT_FIELDS, type ContactField, type ContactFields, type Correction } from './fields';
import { correctEmail, correctWeb } from './online';
import { type CountryCode, parsePhone } from './phone';
import { plain, tidy } from './plainText';

export interface CorrectedContact {
  fields: ContactFields;
  corrected: ContactField[];
  invalid: ContactField[];
  /** For each field that had one, the extension, second value or remark that it could not hold. */
  leftovers: Partial<Record<ContactField, string>>;
}

const LOOKALIKES = 'OoDQIilZSsGbBg';
const MEANT_DIGITS = '00001112556689';
const DIGIT = `[\\d${LOOKALIKES}]`;
/** A letter on its own after a number is a label or a remark, so the last group has to be longer. */
const NUMBER_WITH_LOOKALIKES = new RegExp(
  `(?:(?<![A-Za-z])[OoIl](?=${DIGIT})|\\d)(?:[ ().-]{0,3}${DIGIT}){5,13}${DIGIT}{2}(?![A-Za-z])`,
  'g',
);

/** Turns O into 0, l into 1 and so on, wherever they stand in a run long enough to be a telephone number. */
export function repairDigits(text: string): string {
  return text.replace(NUMBER_WITH_LOOKALIKES, (run) =>
    [...run].map((character) => MEANT_DIGITS[LOOKALIKES.indexOf(character)] ?? character).join(''),
  );
}

function correctPhone(text: string, country?: CountryCode): Correction {
  const asWritten = parsePhone(text, country);
  // A number with something beside it may be the end of a longer one whose first digit was misread.
  const repaired = asWritten?.rest === '' ? null : parsePhone(repairDigits(plain(text)), country);
  const phone =
    repaired && (!asWritten || repaired.rest.length < asWritten.rest.length) ? repaired : asWritten;
  if (!phone) return { value: text, corrected: false, valid: false, rest: '' };
  return { value: phone.e164, corrected: phone !== asWritten, valid: true, rest: phone.rest };
}

const CORRECTORS: Partial<Record<ContactField, typeof correctPhone>> = {
  mobile: correctPhone,
  phone: correctPhone,
  fax: correctPhone,
  email: correctEmail,
  web: correctWeb,
};

/** The one correction that typed and recognised values both pass. Correcting its result changes nothing. */
export function correctField(field: ContactField, text: string, country?: CountryCode): Correction {
  const value = tidy(text);
  const correct = CORRECTORS[field];
  return value && correct ? correct(value, country) : { value, corrected: false, valid: true, rest: '' };
}

/** Corrects the contact fields that are present, leaving out any other key. An empty field becomes null. */
export function correctContact(fields: ContactFields): CorrectedContact {
  const result: CorrectedContact = { fields: {}, corrected: [], invalid: [], leftovers: {} };
  for (const field of CONTACT_FIELDS) {
    const text = fields[field];
    if (text === undefined) continue;
    const { value, corrected, valid, rest } = correctField(field, text ?? '');
    result.fields[field] = value || null;
    if (corrected) result.corrected.push(field);
    if (!valid) result.invalid.push(field);
    if (rest) result.leftovers[field] = rest;
  }
  return result;
}
