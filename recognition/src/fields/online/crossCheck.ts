import { distance } from 'fastest-levenshtein';
import { bestOf } from '../../statistics';
import { bestAbove, type Finding, weigh } from '../evidence';
import { type Piece, weakestReading } from '../layout/pieces';
import { dictionaryOf, outlineOf } from '../spelling/latinWords';
import { lettersExplainedBy } from '../spelling/romanisedNames';
import { COMMONEST_MAIL_HOSTS, PUBLIC_MAIL_HOSTS } from '../vocabulary/domains';
import { hostOf, ownerOf } from './hosts';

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
  for (const word of printedWords) {
    const starts = [owner.slice(0, word.length), owner.slice(0, word.length - 1)];
    const start = starts.find(
      (letters) => distance(letters, word) < 3 && dictionaryOf(word).has(outlineOf(letters)),
    );
    if (start) return host.replace(owner, word + owner.slice(start.length));
  }
  return host;
}

function trustIn(finding: Finding, printedWords: string[]): number {
  const host = hostOf(finding.value);
  return weigh([
    [printedWords.some((word) => ownerOf(host).startsWith(word)), 3],
    // Letters and dots get lost, and are seldom invented.
    [host.replaceAll('rn', 'm').length, 1],
    // It may be the label of a web address.
    [/^[wh]/.test(finding.value) && finding.value.startsWith(host), -2],
    [weakestReading(finding.pieces), 1],
    [/[a-z][01][a-z]|q(?!u)/.test(host), -1],
  ]);
}

/** Settles the host of an address by the others on the card, the well-known ones and the company's name. */
export function checkHost(finding: Finding, addresses: Finding[], print: Piece[]): Finding {
  const host = hostOf(finding.value);
  const looksAlike = (other: string): boolean => outlineOf(other) === outlineOf(host);
  const isNear = (other: string): boolean => looksAlike(other) || distance(other, host) === 1;
  const wellKnown = PUBLIC_MAIL_HOSTS.find(looksAlike) ?? COMMONEST_MAIL_HOSTS.find(isNear);

  const printedWords = print.flatMap(({ text }) => text.toLowerCase().match(/[a-z]{4,}/g) ?? []);
  const twins = addresses.filter(({ value }) => isNear(hostOf(value)));
  const likeliest = bestOf([finding, ...twins], (twin) => trustIn(twin, printedWords)) ?? finding;
  const settled = wellKnown ?? speltAsPrinted(hostOf(likeliest.value), printedWords);
  const owner = ownerOf(settled);
  const nearlyPrinted =
    !printedWords.includes(owner) && printedWords.some((word) => distance(word, owner) === 1);
  return { ...withHost(finding, settled), unsure: finding.unsure || nearlyPrinted || !looksAlike(settled) };
}

const MISTAKEN_FOR: Record<string, string[]> = {
  i: ['l', 'j', 'ii', 'ij', 'ji', 'il', 'li'],
  l: ['i', 'j', 'll', 'il', 'li'],
  j: ['i', 'jj', 'ij', 'ji'],
  o: ['oo', 'e', 'a'],
  e: ['ee', 'c'],
  c: ['e', 'o'],
  n: ['h', 'm'],
  h: ['n', 'b'],
  1: ['l', 'i'],
  0: ['o'],
  q: ['g'],
  9: ['g'],
  v: ['y'],
};

/** Initials and a short surname (leejy) turn up by chance. */
const LONGEST_INITIALS = 5;

function misreadingsOf(mailbox: string): string[] {
  return [...mailbox].flatMap((character, index) => {
    const inNumber = /^(?:\d$|\d\d)/.test(mailbox.slice(index));
    const others = inNumber ? [] : (MISTAKEN_FOR[character] ?? []);
    return others.map((other) => mailbox.slice(0, index) + other + mailbox.slice(index + 1));
  });
}

/** Settles look-alike characters of a mailbox by the person's name, in Hangul or in Latin letters. */
export function checkMailbox(email: Finding & { mayBeginWithLabel: boolean }, names: string[]): Finding {
  const [read = '', host = ''] = email.value.split('@');
  const measures = names.map(lettersExplainedBy);
  const explained = (mailbox: string): number => Math.max(0, ...measures.map((measure) => measure(mailbox)));

  const hasLabel = email.mayBeginWithLabel && explained(read.slice(1)) >= explained(read);
  const mailbox = (hasLabel ? read.slice(1) : read)
    .replace(/(?<=\d)o(?=\d)/g, '0')
    .replace(/(?<=\d)l(?=\d)/g, '1');
  // One more letter explained is chance; a repair has to complete a part of the name.
  const unexplained = mailbox.length - explained(mailbox);
  const likeliest = bestAbove(misreadingsOf(mailbox), explained, LONGEST_INITIALS) ?? mailbox;
  const repaired = likeliest.length - explained(likeliest) < unexplained - 1 ? likeliest : mailbox;
  const isGuess =
    (hasLabel && explained(repaired) === 0) ||
    repaired.length > mailbox.length ||
    outlineOf(repaired) !== outlineOf(mailbox);
  return { ...changed(email, `${repaired}@${host}`), unsure: email.unsure || isGuess };
}
