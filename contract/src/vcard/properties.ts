import { isUtf8 } from 'node:buffer';
import ICAL from 'ical.js';
import iconv from 'iconv-lite';
import { decode as decodeQuotedPrintable } from 'libqp';

export interface Property {
  name: string;
  /** Its types, such as "work,fax". */
  label: string;
  /** The components of N, ORG and ADR; the one value of any other property. */
  parts: string[];
}

type JCardProperty = [
  name: string,
  parameters: { type?: string | string[] },
  valueType: string,
  value: string | string[],
];

const TEXT = { defaultType: 'text' };
const STRUCTURED = { ...TEXT, structuredValue: ';' };
/** The library's own vCard rules would end a note at its first comma, and leave `\;` escaped. */
const DESIGN = {
  ...ICAL.design.vcard3,
  value: ICAL.design.icalendar.value,
  property: {
    fn: TEXT,
    title: TEXT,
    tel: TEXT,
    email: TEXT,
    url: TEXT,
    note: TEXT,
    n: STRUCTURED,
    org: STRUCTURED,
    adr: STRUCTURED,
  },
};

const WANTED = new RegExp(
  `^(?:[\\w-]+\\.)?(${Object.keys(DESIGN.property).join('|')})((?:;(?:[^:;"]|"[^"]*")*)*):(.*)$`,
  'is',
);
/** Stands for a backslash while parsing, as ical.js would take the `;` after an escaped one as escaped too. */
const BACKSLASH = '\0';
const QUOTED_PRINTABLE = /^[^:]*QUOTED-PRINTABLE/i;

/** Joins lines that were folded, or broken by quoted-printable's trailing `=`. A break may split a character. */
function unfold(lines: string[]): string[] {
  const properties: string[][] = [];
  for (const line of lines) {
    const open = properties.at(-1);
    if (open?.at(-1)?.endsWith('=') && QUOTED_PRINTABLE.test(open[0] ?? ''))
      open.push(open.pop()?.slice(0, -1) ?? '', line);
    else if (open && /^[ \t]/.test(line)) open.push(line.slice(1));
    else properties.push([line]);
  }
  return properties.map((parts) => parts.join(''));
}

function decodeValue(written: string, parameters: string): string {
  const bytes = QUOTED_PRINTABLE.test(parameters)
    ? decodeQuotedPrintable(written)
    : Buffer.from(written, 'latin1');
  // Korean Windows saves CP949 without saying so.
  const charset = /CHARSET="?([\w-]+)/i.exec(parameters)?.[1] ?? (isUtf8(bytes) ? 'utf8' : 'cp949');
  return iconv.decode(bytes, charset);
}

/** ical.js reads version 3.0 strictly, so 2.1's bare types and plain backslashes, and Apple's `\:`, are rewritten. */
function parseProperty(line: string, isVersion2: boolean): Property[] {
  const [, name, parameters = '', written = ''] = WANTED.exec(line) ?? [];
  if (!name) return [];
  const text = decodeValue(written, parameters).replaceAll(BACKSLASH, '');
  const escaped = isVersion2
    ? text.replace(/\\(?!;)/g, BACKSLASH)
    : text.replaceAll('\\\\', BACKSLASH).replace(/\\(?=[:"])/g, '');
  const typed = parameters
    .replace(/;(?:VALUE|ENCODING)=[^;]*/gi, '')
    .replace(/;(?=[\w-]*(?:;|$))/g, ';TYPE=');
  const [key, { type = '' }, , value] = ICAL.parse.property(
    `${name}${typed}:${escaped}`,
    DESIGN,
  ) as JCardProperty;
  const parts = [value].flat().map((part) => part.replaceAll(BACKSLASH, '\\').replace(/\r\n?/g, '\n'));
  return [{ name: key, label: String(type), parts }];
}

/** The properties that a card has a place for. `lines` hold one byte in each character. Throws if one is unreadable. */
export function readProperties(lines: string[]): Property[] {
  const isVersion2 = lines.some((line) => /^VERSION: ?2/i.test(line));
  return unfold(lines).flatMap((line) => parseProperty(line, isVersion2));
}
