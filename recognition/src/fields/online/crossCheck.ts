import { distance } from 'fastest-levenshtein';
import { best, type Finding, weigh } from '../evidence';
import { type Piece, weakestReading } from '../layout/pieces';
import { lettersExplainedBy } from '../spelling/romanisedNames';
import { PUBLIC_MAIL_HOSTS } from '../vocabulary/domains';
import { hostOf, outlineOf, ownerOf } from './hosts';

function changed(finding: Finding, value: string): Finding {
  return value === finding.value ? finding : { ...finding, value, corrected: true };
}

function withHost(finding: Finding, host: string): Finding {
  const read = hostOf(finding.value);
  const at = finding.value.lastIndexOf(read);
  return changed(finding, finding.value.slice(0, at) + host + finding.value.slice(at + read.length));
}

/** Takes a look-alike stretch of the host from the company's own name, which is printed larger. */
function speltAsPrinted(host: string, printedWords: string[]): string {
  const owner = ownerOf(host);
  if (printedWords.some((word) => owner.startsWith(word))) return host;
  const word = printedWords.find(
    (printed) => outlineOf(owner.slice(0, printed.length)) === outlineOf(printed),
  );
  return word ? host.replace(owner, word + owner.slice(word.length)) : host;
}

function trustIn(finding: Finding): number {
  const host = hostOf(finding.value);
  return weigh([
    [weakestReading(finding.pieces), 1],
    [host.split('.').length, 2],
    [/[a-z][01][a-z]|q(?!u)/.test(host), -1],
  ]);
}

/** Settles the host of an address by the others on the card, the well-known ones and the company's name. */
export function checkHost(finding: Finding, addresses: Finding[], print: Piece[]): Finding {
  const host = hostOf(finding.value);
  const looksAlike = (other: string): boolean => outlineOf(other) === outlineOf(host);
  const wellKnown = PUBLIC_MAIL_HOSTS.find(looksAlike);
  if (wellKnown) return withHost(finding, wellKnown);

  const printedWords = print.flatMap(({ text }) => text.match(/\b(?:[A-Z]{4,}|[A-Z]?[a-z]{4,})\b/g) ?? []);
  const likeliest =
    best([finding, ...addresses.filter(({ value }) => looksAlike(hostOf(value)))], trustIn) ?? finding;
  const settled = speltAsPrinted(
    hostOf(likeliest.value),
    printedWords.map((word) => word.toLowerCase()),
  );
  const nearMiss = [...addresses.map(({ value }) => hostOf(value)), ...PUBLIC_MAIL_HOSTS.slice(0, 4)].some(
    (other) => !looksAlike(other) && distance(other, settled) === 1,
  );
  return { ...withHost(finding, settled), unsure: finding.unsure || nearMiss };
}

const MISTAKEN_FOR: Record<string, string[]> = {
  i: ['l', 'j'],
  l: ['i', 'j'],
  j: ['i'],
  1: ['l', 'i'],
  0: ['o'],
  q: ['g'],
  9: ['g'],
  v: ['y'],
};

/** Settles look-alike characters of a mailbox by the person's name, in Hangul or in Latin letters. */
export function checkMailbox(email: Finding, names: string[]): Finding {
  const [read = '', host = ''] = email.value.split('@');
  const measures = names.map(lettersExplainedBy);
  const explained = (mailbox: string): number => Math.max(0, ...measures.map((measure) => measure(mailbox)));

  // A capital before a lower-case mailbox is a label or an envelope icon, unless the name begins with it.
  const mayBeLabel =
    /^[EM][a-z]/.test(email.pieces[0]?.text ?? '') && explained(read.slice(1)) >= explained(read);
  const mailbox = (mayBeLabel ? read.slice(1) : read)
    .replace(/(?<=\d)o(?=\d)/g, '0')
    .replace(/(?<=\d)l(?=\d)/g, '1');
  const variants = [...mailbox].flatMap((character, index) => {
    const inNumber = /^\d+$/.test(mailbox.slice(index)) || /^\d\d/.test(mailbox.slice(index));
    const others = inNumber ? [] : (MISTAKEN_FOR[character] ?? []);
    return others.map((other) => mailbox.slice(0, index) + other + mailbox.slice(index + 1));
  });
  // One more letter explained is chance; a repair has to complete a part of the name.
  const repaired = best(variants, explained, Math.max(explained(mailbox) + 1, 3)) ?? mailbox;
  const unsure = email.unsure || (mayBeLabel && explained(repaired) === 0);
  return { ...changed(email, `${repaired}@${host}`), unsure };
}
