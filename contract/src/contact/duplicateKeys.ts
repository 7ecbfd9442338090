import { correctField } from './correction';
import type { ContactFields } from './fields';
import { withoutLegalForm } from './legalForms';
import { lettersAndDigits, plain } from './plainText';

/** Two cards are candidate duplicates when any key that is not null is equal. */
export interface DuplicateKeys {
  mobile: string | null;
  email: string | null;
  nameAndCompany: string | null;
}

const FEWEST_DIGITS_OF_A_NUMBER = 7;

// Fillers such as "-", "010" and "없음" are as good as empty: they must not match each other.
function mobileKey(mobile: string): string | null {
  const { value, valid } = correctField('mobile', mobile);
  const key = valid ? value : plain(value).replace(/\D/g, '');
  return key.length >= FEWEST_DIGITS_OF_A_NUMBER ? key : null;
}

function emailKey(email: string): string | null {
  const key = plain(correctField('email', email).value).toLowerCase().replace(/ /g, '');
  return /.@./.test(key) ? key : null;
}

export function duplicateKeys(fields: ContactFields): DuplicateKeys {
  const name = lettersAndDigits(fields.name ?? '');
  const company = lettersAndDigits(withoutLegalForm(fields.companyName ?? ''));
  return {
    mobile: mobileKey(fields.mobile ?? ''),
    email: emailKey(fields.email ?? ''),
    nameAndCompany: name && company ? `${name}|${company}` : null,
  };
}
