import { correctField } from '@inyeon/contract';
import type { Finding } from '../evidence';
import { withJoined } from '../layout/joinFragments';
import { continuations } from '../layout/neighbours';
import { type Match, type Piece, type Search, slice, takeAll } from '../layout/pieces';
import { MESSENGER } from '../vocabulary/decoys';
import { EMAIL_LABEL } from '../vocabulary/labels';
import { closeUpHost, PRINTED_HOST } from './hosts';

export interface PrintedEmail extends Finding {
  /** Its first letter may be a label or an envelope icon that ran into it. */
  mayBeginWithLabel: boolean;
}

/** How the card's numbers are labelled, which is how its e-mail address will be: "t. 02", "t 02" or "T 02". */
interface LabelStyle {
  isDotted: boolean;
  letter: RegExp;
}

const AT_HOST = new RegExp(` ?@ ?(?:(${PRINTED_HOST})|([a-z\\d-]+(?:[.,][a-z\\d-]+)+))`, 'gi');
const LAST_WORD = /[\w.+-]+$/;
/** A stray space splits a mailbox after a lower-case scrap or a sign, never after a number or a name. */
const SPLIT_MAILBOX = /(?<![\w.+-])(?:[a-z][a-z\d._-]* ){1,2}[a-z\d._-]+$/;
const WORD_LABEL = new RegExp(`${EMAIL_LABEL}(?:[ .:)|_-]+|(?<=e.?ma[il1]{2}))(?=\\w[\\w.+ -]*$)`, 'i');
const LETTER_LABEL = /^(?:[a-zA-Z][.:]? |[EM][._-](?=[a-z\d]))/;
const LABEL_BEFORE = new RegExp(`(?:${EMAIL_LABEL}|(?<!\\S)\\S)?[ .:)|_-]*$`, 'i');

function mailboxStart(before: string, dottedLabels: boolean): number | undefined {
  const printed = SPLIT_MAILBOX.exec(
    before.replace(/\S+\.(?:com|kr|net) /g, (web) => '|'.repeat(web.length)),
  );
  const mailbox = printed ?? LAST_WORD.exec(before);
  if (!mailbox) return undefined;
  const word = WORD_LABEL.exec(before);
  if (word && word.index <= mailbox.index && word.index + word[0].length >= mailbox.index) {
    return word.index + word[0].length;
  }
  const letter = LETTER_LABEL.exec(mailbox[0]) ?? (dottedLabels ? /^e\.(?=.)/.exec(mailbox[0]) : null);
  return mailbox.index + (letter?.[0].length ?? 0);
}

function firstEmail(piece: Piece, style: LabelStyle): Match<PrintedEmail> | undefined {
  for (const at of piece.text.matchAll(AT_HOST)) {
    const [printed, host, oddHost = ''] = at;
    const before = piece.text.slice(0, at.index);
    const start = mailboxStart(before, style.isDotted);
    const isHandle = MESSENGER.test(before) && (!host || printed.startsWith(' '));
    if (start === undefined || isHandle) continue;

    const end = at.index + printed.length;
    const mailbox = before.slice(start).replace(/ |^[._-]+/g, '');
    const { value, corrected, valid } = correctField('email', `${mailbox}@${closeUpHost(host ?? oddHost)}`);
    const mayBeginWithLabel =
      style.letter.test(mailbox) && /(?:^|\d)\W*$/.test(before.slice(0, start).replace(/[가-힣]/g, 'x'));
    const found = {
      value,
      corrected,
      mayBeginWithLabel,
      pieces: [slice(piece, start, end)],
      unsure: !valid || !host,
    };
    return { found, start: before.slice(0, start).search(LABEL_BEFORE), end };
  }
  return undefined;
}

const WRAPPED_AT_SIGN = new RegExp(`(?:\\w@\\n|^[a-z][\\w.-]+\\n@)${PRINTED_HOST}$`);

/** On a narrow card a long address is broken at its @. */
function unwrapped(pieces: Piece[]): Piece[] {
  for (const first of pieces.filter(
    ({ text }) => /\w@$|^(?!www)[\w.-]+$/.test(text) && !MESSENGER.test(text),
  )) {
    const second = continuations(first, pieces).find(({ text }) =>
      WRAPPED_AT_SIGN.test(`${first.text}\n${text}`),
    );
    if (second) return withJoined(pieces, first, second);
  }
  return pieces;
}

export function findEmails(pieces: Piece[]): Search<PrintedEmail> {
  const prints = (pattern: RegExp): boolean => pieces.some(({ text }) => pattern.test(text));
  const letters = [prints(/\b[tmf] ?[\d+(]/) && !prints(/^e$/) ? 'e' : '', prints(/^[EM]$/) ? '' : 'EM'].join(
    '',
  );
  const style = { isDotted: prints(/\b[tmf]\. ?[\d+(]/), letter: new RegExp(`^[${letters}][a-z]`) };
  return takeAll(unwrapped(pieces), (piece) => firstEmail(piece, style));
}
