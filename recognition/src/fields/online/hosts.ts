import { PUBLIC_MAIL_HOSTS, SOCIAL_HOSTS, TOP_LEVEL_DOMAIN } from '../vocabulary/domains';

const DOT = '(?: ?[.,·] ?)';
/** A dot may be read as a space, or not at all, before the commonest endings. */
const ENDING = `(?:[., ]{0,2}(?:c[o0]|or|go|ac|re|ne|pe)[., ]{0,2}k[rti]?|${DOT}${TOP_LEVEL_DOMAIN}(?:\\.[a-z]{2})?| ?(?:com|net))(?:(?![a-z\\d@-]|\\.[a-z]{2})|(?=(?:w\\.)?(?:www\\.|http)|(?:tel|fax)\\W*\\d))`;

/** A pattern for a host name as it is read, stray spaces and all. */
export const PRINTED_HOST = `[a-z\\d](?: ?(?!www|http)[a-z\\d-]){0,40}?(?:${DOT}(?!www)[a-z\\d-]{1,40}?){0,3}?${ENDING}`;

export function closeUpHost(printed: string): string {
  return printed
    .toLowerCase()
    .replace(/(?<![.,·]) (?=(?:com|net|kr|(?:co|or|go|ac)\W*kr)$)/g, '.')
    .replaceAll(' ', '')
    .replace(/(?<=c[o0]|or|go|ac|re|ne|pe)\W*k[rti]?$/, '.kr');
}

/** The host of an e-mail or web address, without www. */
export function hostOf(address: string): string {
  return address.replace(/^https?:\/\/|^[^/]*@/, '').replace(/^www\.|[/?#:].*/g, '');
}

export function isShared(host: string): boolean {
  return [...PUBLIC_MAIL_HOSTS, ...SOCIAL_HOSTS].some((shared) => `.${host}`.endsWith(`.${shared}`));
}

/** The part of a host that its owner chose: hanbit in mail.hanbit.co.kr. */
export function ownerOf(host: string): string {
  return host.replace(/(?:\.(?:co|or|go|ac|re|ne|pe|com|org|edu|gov))?\.[a-z]+$/, '').replace(/.*\./, '');
}
