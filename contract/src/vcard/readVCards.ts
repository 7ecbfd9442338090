import iconv from 'iconv-lite';
import {
  gatherContact,
  type GatheredContact,
  joinAddress,
  type LabelledValue,
} from '../contact/gatherContact';
import { joinName } from '../contact/personName';
import { type Property, readProperties } from './properties';

const BEGIN = /BEGIN:VCARD[ \t]*[\r\n]+/i;
const END = /^END:VCARD/im;
const LINE_END = /\r{0,2}\n|\r/;

function nameOf([family = '', given = '', middle = '']: string[], formatted = ''): string {
  const joined = joinName({ family, given: `${given} ${middle}`.trim() });
  // Address books set to English write a Korean name backwards, as "길동 홍".
  return !formatted.trim() || formatted === `${given} ${family}` ? joined : formatted;
}

function addressOf([box, extended, street, city, region, postcode, country]: string[]): string {
  return joinAddress({ street: [street, extended, box].join('\n'), city, region, postcode, country });
}

function toContact(properties: Property[]): GatheredContact {
  const partsOf = (wanted: string): string[] => properties.find(({ name }) => name === wanted)?.parts ?? [];
  const every = (wanted: string, join = (parts: string[]): string => parts.join(' ')): LabelledValue[] =>
    properties
      .filter(({ name }) => name === wanted)
      .map(({ label, parts }) => ({ label, value: join(parts) }));
  const further = (wanted: string): string[] =>
    [...new Set(every(wanted).map(({ value }) => value))].slice(1);

  const [companyName, ...units] = partsOf('org');
  return gatherContact({
    name: nameOf(partsOf('n'), partsOf('fn')[0]),
    companyName,
    dept: units.join(' '),
    title: partsOf('title')[0],
    phones: every('tel', (parts) => parts.join(' ').replace(/^tel:/i, '')),
    emails: every('email'),
    addresses: every('adr', addressOf),
    webs: every('url'),
    note: [...every('note').map(({ value }) => value), ...further('org'), ...further('title')].join('\n'),
  });
}

function readEntry(entry: string): GatheredContact | null {
  const end = entry.search(END);
  if (end < 0) return null;
  try {
    return toContact(readProperties(entry.slice(0, end).split(LINE_END)));
  } catch {
    return null;
  }
}

/** One byte to a character, since each property may name a character set of its own. */
function asByteString(file: Uint8Array | string): string {
  const bytes =
    typeof file === 'string' ? Buffer.from(file) : Buffer.from(file.buffer, file.byteOffset, file.length);
  const isUtf16 = /^(?:fffe|feff)/.test(bytes.toString('hex', 0, 2));
  return (isUtf16 ? Buffer.from(iconv.decode(bytes, 'utf16')) : bytes).toString('latin1');
}

/**
 * The contacts of a vCard 2.1, 3.0 or 4.0 file, in order and as they are asked for.
 * An entry that is cut short or unreadable gives null, and a file that is no vCard gives nothing.
 */
export function* readVCards(file: Uint8Array | string): Generator<GatheredContact | null> {
  for (const entry of asByteString(file).split(BEGIN).slice(1)) yield readEntry(entry);
}
