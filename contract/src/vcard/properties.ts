import { isUtf8 } from 'node:buffer';
import ICAL from 'ical.js';
import iconv from 'iconv-lite';
import { decode as decodeQuotedPrintable } from 'libqp';

export interface Property {
  name: string;
  /** Its parameters as written, such as ";WORK;FAX". */
  label: string;
  /** The components of N, ORG and ADR; the one value of any other property. */
  parts: string[];
}

type JCardProperty = [name: string, parameters: unknown, valueType: string, value: string | string[]];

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
  if (!/[=\x80-\xff]/.test(written)) return written;
  const bytes = QUOTED_PRINTABLE.test(parameters)
    ? decodeQuotedPrintable(written)
    : Buffer.from(written, 'latin1');
  // Korean Windows saves CP949 without saying so.
  const charset = /CHARSET="?([\w-]+)/i.exec(parameters)?.[1] ?? (isUtf8(bytes) ? 'utf8' : 'cp949');
  return iconv.decode(bytes, charset);
}

/** ical.js reads version 3.0 strictly, so 2.1's plain backslashes and Apple's `\:` are rewritten. */
function parseProperty(line: string, isVersion2: boolean): Property | null {
  const [, name, parameters = '', written = ''] = WANTED.exec(line) ?? [];
  if (!name) return null;
  const text = decodeValue(written, parameters).replaceAll(BACKSLASH, '');
  const escaped = isVersion2
    ? text.replace(/\\(?!;)/g, BACKSLASH)
    : text.replaceAll('\\\\', BACKSLASH).replace(/\\(?=[:"])/g, '');

  const [key, , , value] = ICAL.parse.property(`${name}:${escaped}`, DESIGN) as JCardProperty;
  const parts = (Array.isArray(value) ? value : [value]).map((part) =>
    part.replaceAll(BACKSLASH, '\\').replace(/\r\n?/g, '\n'),
  );
  return { name: key, label: parameters, parts };
}

/** The properties that a card has a place for. `lines` hold one byte in each character. Throws if one is unreadable. */
export function readProperties(lines: string[]): Property[] {
  const isVersion2 = lines.some((line) => /^VERSION: ?2/i.test(line));
  return unfold(lines)
    .map((line) => parseProperty(line, isVersion2))
    .filter((property) => property !== null);
}
