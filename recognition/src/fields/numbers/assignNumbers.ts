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

export function assignNumbers(numbers: PrintedNumber[]): Record<PhoneField, PrintedNumber | undefined> {
  const landlines = numbers.filter((number) => !isMobile(number));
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
  // American numbers do not tell their type, so beside icons the first may as well be the mobile.
  const mayBeMobile =
    !mobile && phone?.value.startsWith('+1') && phone.labels.length === 0 && others.length > 0;
  return { mobile, phone: phone && mayBeMobile ? { ...phone, unsure: true } : phone, fax };
}
