import { z } from 'zod';
import type { Correction } from './fields';
import { plain } from './plainText';

const EMAIL = z.email();
const WEB = /^(?:https?:\/\/)?(?:[\p{L}\p{N}][\p{L}\p{N}-]*\.)+\p{L}{2,}(?::\d+)?(?:[/?#]\S*)?$/u;

/** Slips of the finger and of the reader, each of which leaves a host name that cannot exist. */
const HOST_REPAIRS: [RegExp, string][] = [
  [/[.,·]+/g, '.'],
  [/\.(?:con|c0m|corn|cpm|ocm|comm)$/, '.com'],
  [/\.c0\.?kr$/, '.co.kr'],
  [/\.(co|or|go|ac|re|ne|pe)kr$/, '.$1.kr'],
  [/^((?:www\.)?[^.]{2,})(co|or|go|ac)kr$/, '$1.$2.kr'],
  [/^((?:www\.)?[^.]{2,})(com|net|org)$/, '$1.$2'],
];

function repairHost(host: string): string {
  return HOST_REPAIRS.reduce((repaired, [slip, right]) => repaired.replace(slip, right), host);
}

const asWritten = (value: string): Correction => ({ value, corrected: false, valid: false, rest: '' });
const remark = (text: string): string => text.replace(/^[ ,;/<>]+|[ ,;/<>]+$/g, '');

export function correctEmail(text: string): Correction {
  const line = plain(text)
    .replace(/^(?:mailto|e-?mail|이메일|메일) ?: ?|^(?:e-?mail|e|이메일|메일)\.? (?=[^ @.]\S*@)/i, '')
    .replace(/ ?([@.]) ?/g, '$1');
  const parts = /^(?:([^@<]*)<)?([^ @<]+)@([^ @>;/]*[^ @>;/.,])\.?(?![^ >;/,])(.*)$/.exec(line);
  if (!parts) return asWritten(text);

  const [, displayName = '', user = '', host = '', after = ''] = parts;
  const written = `${user}@${host}`.toLowerCase();
  const value = `${user.toLowerCase().replace(/,/g, '.')}@${repairHost(host.toLowerCase())}`;
  if (!EMAIL.safeParse(value).success) return asWritten(text);
  return { value, corrected: value !== written, valid: true, rest: remark(`${displayName}${remark(after)}`) };
}

export function correctWeb(text: string): Correction {
  const line = plain(text).replace(/ ?(\.|:\/\/) ?/g, '$1');
  const parts = /^(https?:\/\/)?([^ /?#]*[^ /?#.,])\.?([/?#]\S*)?(?:,? (.*))?$/i.exec(line);
  if (!parts) return asWritten(text);

  const [, scheme = '', host = '', path = '', after = ''] = parts;
  const repaired = repairHost(host.toLowerCase());
  const value = `${scheme.toLowerCase()}${repaired}${path}`;
  if (!WEB.test(value)) return asWritten(text);
  return { value, corrected: repaired !== host.toLowerCase(), valid: true, rest: remark(after) };
}
