import { withoutLegalForm } from '../contact/legalForms';
import { lettersAndDigits } from '../contact/plainText';

/** The same for every spelling of a customer's name, such as (주)한빛 and 한빛 주식회사. */
export const companyNameKey = (name: string): string => lettersAndDigits(withoutLegalForm(name)) || name;

/** The same for "VIP 고객" and "vip고객". Marks count, so that C and C++ stay apart. */
export const tagKey = (tag: string): string => tag.toLowerCase().replaceAll(' ', '');

export const hasTag = (tags: string[], tag: string): boolean => tags.map(tagKey).includes(tagKey(tag));

/** Each tag once, as it was first spelt. */
export function distinctTags(tags: string[]): string[] {
  const seen = new Set(['']);
  return tags.filter((tag) => !seen.has(tagKey(tag)) && seen.add(tagKey(tag)));
}
