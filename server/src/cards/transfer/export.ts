import { once } from 'node:events';
import { CONTACT_FIELDS } from '@inyeon/contract';
import type { Card, RecordAction } from '@inyeon/contract';
import ExcelJS from 'exceljs';
import type { FileContext } from '../../http/fileRoute';
import { record } from '../../records/record';
import { listCards } from '../books/list';
import type { BookQuery } from '../books/list';
import type { Viewer } from '../visibility';

const PAGE_SIZE = 1_000;
const TEXT_FORMAT = '@';

const CARD_COLUMNS: (keyof Card)[] = [
  ...CONTACT_FIELDS,
  'memo',
  'tags',
  'ownerName',
  'source',
  'shareScope',
  'createdAt',
  'updatedAt',
  'id',
  'companyId',
  'ownerId',
  'imageKey',
  'dupOfId',
];

interface Kind {
  columns: (keyof Card)[];
  action: RecordAction;
}

/** Streams the cards that the viewer can open as a workbook of text cells, and records that it did. */
export async function exportCards(
  { db, member, response }: FileContext,
  viewer: Viewer,
  query: Omit<BookQuery, 'limit'>,
  { columns, action }: Kind = { columns: CARD_COLUMNS, action: 'cards_exported' },
): Promise<void> {
  response.attachment('inyeon-cards.xlsx');
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({ stream: response, useStyles: true });
  const sheet = workbook.addWorksheet('Cards', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map((header) => ({ header, width: 20, style: { numFmt: TEXT_FORMAT } }));

  const closed = once(response, 'close');
  let count = 0;
  let cursor: string | undefined;
  do {
    const page = await listCards(db, viewer, { ...query, cursor, limit: PAGE_SIZE });
    for (const card of page.items.filter((item) => !item.locked)) {
      sheet.addRow(columns.map((column) => [card[column] ?? []].flat().join(', ') || null)).commit();
      count++;
    }
    if (response.writableNeedDrain) await Promise.race([once(response, 'drain'), closed]);
    cursor = page.nextCursor ?? undefined;
  } while (cursor && !response.destroyed);

  await record(db, member, action, { count, book: 'readsAll' in viewer ? undefined : query.book });
  await Promise.race([workbook.commit(), closed]);
}
