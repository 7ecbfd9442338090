// The XML files inside a workbook (ECMA-376, SpreadsheetML), as few as text cells need.

export type Row = (string | null)[];

export interface Sheet {
  name: string;
  /** A width is in characters. */
  columns: { heading: string; width: number }[];
  batches: AsyncIterable<Row[]> | Iterable<Row[]>;
}

const PROLOG = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;

const [TEXT_STYLE, HEADING_STYLE] = [1, 2];
// Number format 49 is "Text", so a cell such as =1+1 stays text even after it is edited.
const STYLES = `<styleSheet xmlns="${MAIN}">
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0"/></cellStyleXfs>
<cellXfs count="3"><xf numFmtId="0" fontId="0" xfId="0"/><xf numFmtId="49" fontId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="1" xfId="0" applyNumberFormat="1" applyFont="1"/></cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\r': '&#13;',
  '\n': '\n',
  '\t': '\t',
};
// The format spells what XML cannot hold as _xHHHH_, so text that looks like that needs its underscore spelled too.
const SPECIAL = /[&<>"\p{Cc}\uFFFE\uFFFF]|_(?=x[\dA-Fa-f]{4}_)/gu;

const escaped = (text: string): string =>
  text.replace(
    SPECIAL,
    (mark) => ENTITIES[mark] ?? `_x${mark.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

const textXml = (text: string): string =>
  `<t${/\s/.test(text) ? ' xml:space="preserve"' : ''}>${escaped(text)}</t>`;

const columnName = (at: number): string =>
  (at < 26 ? '' : columnName(Math.floor(at / 26) - 1)) + String.fromCharCode(65 + (at % 26));

function rowXml(row: Row, number: number, style: number): string {
  const cells = row.map((text, at) =>
    text ? `<c r="${columnName(at)}${number}" s="${style}" t="inlineStr"><is>${textXml(text)}</is></c>` : '',
  );
  return `<row r="${number}">${cells.join('')}</row>`;
}

export async function* sheetXml({ columns, batches }: Sheet): AsyncGenerator<string> {
  const widths = columns.map(
    ({ width }, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${TEXT_STYLE}" customWidth="1"/>`,
  );
  const headings = columns.map(({ heading }) => heading);
  yield `${PROLOG}<worksheet xmlns="${MAIN}">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>${rowXml(headings, 1, HEADING_STYLE)}`;
  let number = 1;
  for await (const rows of batches) yield rows.map((row) => rowXml(row, ++number, TEXT_STYLE)).join('');
  yield '</sheetData></worksheet>';
}

export const sheetPath = (at: number): string => `xl/worksheets/sheet${at + 1}.xml`;

type Part = [kind: string, path: string];

function relationships(targets: Part[]): string {
  const entries = targets.map(
    ([kind, path], at) => `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${kind}" Target="${path}"/>`,
  );
  return `${PROLOG}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${entries.join('')}</Relationships>`;
}

function contentTypes(parts: Part[]): string {
  const entries = parts.map(
    ([kind, path]) =>
      `<Override PartName="/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${kind}+xml"/>`,
  );
  return `${PROLOG}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${entries.join('')}</Types>`;
}

/** Every file but the sheets themselves, by its path. */
export function packageParts(sheets: Sheet[]): Record<string, string> {
  const parts: Part[] = [
    ...sheets.map((_, at): Part => ['worksheet', sheetPath(at)]),
    ['styles', 'xl/styles.xml'],
  ];
  const tabs = sheets.map(
    ({ name }, at) => `<sheet name="${escaped(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  return {
    '[Content_Types].xml': contentTypes([['sheet.main', 'xl/workbook.xml'], ...parts]),
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `${PROLOG}<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(parts.map(([kind, path]) => [kind, path.replace('xl/', '')])),
    'xl/styles.xml': PROLOG + STYLES,
  };
}
