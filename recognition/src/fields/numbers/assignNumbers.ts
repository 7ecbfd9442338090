import type { PhoneField } from '@inyeon/contract';
import { bestOf } from '../../statistics';
import { bestAbove, weigh } from '../evidence';
import type { NumberLabel } from '../vocabulary/labels';
import type { PrintedNumber } from './findNumbers';

const says = (number: PrintedNumber, label: NumberLabel): boolean => number.labels.includes(label);
const isNationwide = ({ value }: PrintedNumber): boolean => /^(?:\+82)?(?:1[568]|80)/.test(value);
const isInternetFax = ({ value }: PrintedNumber): boolean => /^(?:\+8250[2-68]|0303)/.test(value);

/** The number's type outranks its label, where the country's numbers tell their type. */
function isMobile(number: PrintedNumber): boolean {
  if (number.kind !== 'other') return number.kind === 'mobile';
  return says(number, 'mobile') && !/^\+82(?!50)\d+$/.test(number.value);
}

function asPhone(number: PrintedNumber): number {
  return weigh([
    [says(number, 'direct'), 3],
    [says(number, 'phone'), 2],
    [says(number, 'switchboard'), 0.5],
    [says(number, 'fax') && !says(number, 'phone'), -10],
    [isNationwide(number), -1.5],
    [isInternetFax(number), -1],
  ]);
}

/** Where icons stand for labels, the fax is by custom the last of the office's numbers. */
function guessFax(others: PrintedNumber[], phone: PrintedNumber | undefined): PrintedNumber | undefined {
  const last = others.findLast((number) => number.labels.length === 0 && !isNationwide(number));
  if (!last || !phone) return undefined;
  const sharesPhoneLabel =
    /[A-Za-z가-힣]{2}/.test(phone.whole.text) && !phone.hasTail && !isInternetFax(last);
  return sharesPhoneLabel && last.whole.box.top === phone.whole.box.top
    ? undefined
    : { ...last, unsure: true };
}

/** American numbers do not tell their type, but a fax has the office's area code and comes after its number. */
function guessAmericanMobile(numbers: PrintedNumber[]): PrintedNumber | undefined {
  const [first, second] = numbers;
  if (!first?.value.startsWith('+1') || first.labels.length > 0 || !second || numbers.some(isMobile))
    return undefined;
  const isElsewhere = second.labels.length === 0 && second.value.slice(0, 5) !== first.value.slice(0, 5);
  return isElsewhere || says(second, 'phone') ? first : undefined;
}

export function assignNumbers(numbers: PrintedNumber[]): Record<PhoneField, PrintedNumber | undefined> {
  const guessed = guessAmericanMobile(numbers);
  const landlines = numbers.filter((number) => !isMobile(number) && number !== guessed);
  const mobile = bestOf(numbers.filter(isMobile), (number) =>
    weigh([
      [says(number, 'mobile'), 1],
      [number.value.startsWith('+82'), 0.5],
      [number.unsure, -2],
    ]),
  );
  const phone = bestAbove(landlines, asPhone, -5);
  const others = landlines.filter((number) => number !== phone);
  const fax = landlines.find((number) => says(number, 'fax')) ?? guessFax(others, phone);
  // Beside icons, an American office's number may as well be the mobile.
  const mayBeMobile =
    !mobile && phone?.value.startsWith('+1') && phone.labels.length === 0 && numbers.length > 1;
  return {
    mobile: guessed ? { ...guessed, unsure: true } : mobile,
    phone: phone && mayBeMobile ? { ...phone, unsure: true } : phone,
    fax,
  };
}
