import { bestOf, median } from '../statistics';
import type { CardReading, CardText } from '../types';
import { findAddresses } from './address/findAddresses';
import { settleByCodes } from './contactCodes';
import type { Finding } from './evidence';
import { findIdentity } from './identity/findIdentity';
import type { Surroundings } from './identity/surroundings';
import { printSize } from './layout/neighbours';
import type { Piece } from './layout/pieces';
import { tidyLines } from './layout/tidyLines';
import { assignNumbers } from './numbers/assignNumbers';
import { findNumbers } from './numbers/findNumbers';
import { checkHost, checkMailbox } from './online/crossCheck';
import { findEmails } from './online/findEmails';
import { findWebs } from './online/findWebs';
import { hostOf, isShared, ownerOf } from './online/hosts';
import { type Findings, toReading } from './reading';
import { LABEL_ALONE } from './vocabulary/labels';

function surroundingsOf(lines: Piece[], emails: Finding[], webs: Finding[]): Surroundings {
  const hosts = [...webs, ...emails].map(({ value }) => hostOf(value));
  const longLines = lines.filter(({ text }) => text.length > 9);
  return {
    ordinarySize: median((longLines.length > 1 ? longLines : lines).map(printSize)),
    isKorean: lines.flatMap(({ text }) => text.match(/[가-힣]{2,}/g) ?? []).join('').length > 2,
    mailbox: emails[0]?.value.replace(/@.*/, '') ?? '',
    domainNames: hosts
      .filter((host) => !isShared(host))
      .map((host) => ownerOf(host).replace(/(?<=.{3})(?:-?corp|-inc)$/, ''))
      .filter((name) => !name.endsWith('mail')),
  };
}

/** Gives the print of a card its meaning. Each search takes what is surely its own and leaves the rest to the next. */
export function extractFields(card: CardText): CardReading {
  const lines = tidyLines(card.lines);
  const emails = findEmails(lines);
  const webs = findWebs(emails.rest);
  const numbers = findNumbers(webs.rest, lines.map(({ text }) => text).join('\n'));
  const addresses = findAddresses(numbers.rest);
  const words = addresses.rest.filter(({ text }) => !LABEL_ALONE.test(text));
  const identity = findIdentity(words, surroundingsOf(lines, emails.found, webs.found));

  const online = [...emails.found, ...webs.found];
  const [email] = emails.found;
  const web = bestOf(webs.found, ({ value }) => Number(!isShared(hostOf(value))));
  const [address] = addresses.found;
  const phones = assignNumbers(numbers.found);
  const names = [identity.findings.name?.value, identity.latinName].filter((name) => name !== undefined);
  const findings: Findings = {
    ...identity.findings,
    ...phones,
    email: email && checkHost(checkMailbox(email, names), online, words),
    web: web && checkHost(web, online, words),
    address,
  };

  const spare = [...online, ...addresses.found].filter((found) => ![email, web, address].includes(found));
  const kept = Object.values(phones).map((phone) => phone?.value);
  const spareNumbers = numbers.found.filter(({ value, hasTail }) => hasTail || !kept.includes(value));
  const unused = [
    ...identity.rest,
    ...spare.flatMap(({ pieces }) => pieces),
    ...spareNumbers.map(({ whole }) => whole),
  ];
  const settled = settleByCodes(findings, card);
  return toReading(settled.findings, [...unused, ...settled.spare], card);
}
