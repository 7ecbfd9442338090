import { ApiError, CONTACT_FIELDS } from '@inyeon/contract';
import type { Card, RecordAction } from '@inyeon/contract';
import type { FileContext } from '../../http/fileRoute';
import { record } from '../../records/record';
import type { Row, Sheet } from '../../spreadsheet/parts';
import { MOST_ROWS, writeWorkbook } from '../../spreadsheet/workbook';
import { countCards } from '../books/counts';
import { listCards } from '../books/list';
import type { BookQuery } from '../books/list';
import type { Viewer } from '../visibility';

const PAGE_SIZE = 500;
const COLUMN_WIDTH = 20;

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

const lockedCardsNote = (count: number): Sheet => ({
  name: 'Note',
  columns: [{ heading: '안내 · Note', width: 3 * COLUMN_WIDTH }],
  batches: [
    [
      [`공유받지 않은 명함 ${count}장은 제외했습니다.`],
      [`Cards left out because they are not shared with you: ${count}`],
    ],
  ],
});

const asText = (value: Card[keyof Card]): string =>
  Array.isArray(value) ? value.join(', ') : String(value ?? '');

/** Streams the cards that the viewer can open as a workbook of text cells, once that is on record. */
export async function exportCards(
  { db, member, response }: FileContext,
  viewer: Viewer,
  query: Omit<BookQuery, 'limit'>,
  { columns, action }: Kind = { columns: CARD_COLUMNS, action: 'cards_exported' },
): Promise<void> {
  const countOf = async (canOpen: boolean): Promise<number> =>
    query.canOpen === !canOpen ? 0 : countCards(db, viewer, { ...query, canOpen });
  const [count, locked] = await Promise.all([countOf(true), countOf(false)]);
  if (count > MOST_ROWS)
    throw new ApiError('invalid_input', {
      message: `A sheet holds ${MOST_ROWS} cards at most; narrow the filters`,
    });
  await record(db, member, action, { count, book: 'readsAll' in viewer ? undefined : query.book });

  // Reading page by page holds no database connection while a slow client takes its time.
  async function* readRows(): AsyncGenerator<Row[]> {
    let cursor: string | undefined;
    do {
      const page = await listCards(db, viewer, { ...query, canOpen: true, cursor, limit: PAGE_SIZE });
      yield page.items
        .filter((card) => !card.locked)
        .map((card) => columns.map((column) => asText(card[column])));
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
  }
  const sheet: Sheet = {
    name: 'Cards',
    columns: columns.map((heading) => ({ heading, width: COLUMN_WIDTH })),
    batches: count > 0 ? readRows() : [],
  };
  await writeWorkbook(
    locked > 0 ? [sheet, lockedCardsNote(locked)] : [sheet],
    response.attachment('inyeon-cards.xlsx'),
  );
}
