import { formatPhone } from '@inyeon/contract';
import type { SeenCard } from '@inyeon/contract';
import { clsx } from 'clsx';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, useWindowDimensions } from 'react-native';
import { formatDay } from '../../i18n/dates';
import type { BookOrder } from '../../services/cards/bookQuery';
import { useUnsentCards } from '../../services/cards/CardCacheProvider';
import { positionOf, titleOf } from '../../services/cards/cardNames';
import { Avatar } from '../../ui/Avatar';
import { Checkbox } from '../../ui/Checkbox';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import type { TextProps } from '../../ui/Text';
import { Touch } from '../../ui/Touch';
import { RequestShareButton } from '../shareRequests/RequestShareButton';
import { ScopeTag } from '../sharing/ScopeTag';
import { UnsentTag } from './cardTags';
import type { Selection } from './useSelection';

const COLUMNS = {
  name: 'flex-[4] pr-2',
  company: 'flex-[6] pr-2',
  mobile: 'w-[128px] pr-2',
  owner: 'w-[64px] pr-2',
  scope: 'w-[116px]',
  date: 'w-[80px]',
};
type Column = keyof typeof COLUMNS;

const ALL_COLUMNS = Object.keys(COLUMNS) as Column[];
const MAIN_COLUMNS = ALL_COLUMNS.filter((column) => column !== 'owner' && column !== 'date');
const WIDTH_FOR_ALL_BESIDE_PANE = 1400;

export function useColumns(besidePane: boolean): Column[] {
  const { width } = useWindowDimensions();
  return besidePane && width < WIDTH_FOR_ALL_BESIDE_PANE ? MAIN_COLUMNS : ALL_COLUMNS;
}

const SORTS: Partial<Record<Column, { order: BookOrder; direction: 'ascending' | 'descending' }>> = {
  name: { order: 'name', direction: 'ascending' },
  date: { order: 'newest', direction: 'descending' },
};

interface TableHeadProps {
  columns: Column[];
  order: BookOrder;
  onOrder: (order: BookOrder) => void;
  selection: Selection;
}

export function TableHead({ columns, order, onOrder, selection }: TableHeadProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="row" className="flex-row items-center overflow-hidden border-b border-rule">
      <View role="columnheader">
        <Checkbox
          bare
          label={t('books.select.all')}
          checked={selection.isAll}
          onChange={selection.toggleAll}
        />
      </View>
      {columns.map((column) => {
        const sort = SORTS[column];
        const sorted = sort?.order === order;
        const label = (
          <Text variant="meta" weight={sorted ? 600 : 400} tone={sorted ? 'fg' : 'fg-soft'}>
            {t(`books.column.${column}`)}
          </Text>
        );
        return (
          <View
            key={column}
            role="columnheader"
            aria-sort={sorted ? sort.direction : undefined}
            className={COLUMNS[column]}
          >
            {sort ? (
              <Touch
                onPress={() => onOrder(sorted ? 'newest' : sort.order)}
                className="min-h-11 flex-row items-center gap-1"
              >
                {label}
                {sorted && <Icon icon={ArrowDown} size={12} bold />}
              </Touch>
            ) : (
              label
            )}
          </View>
        );
      })}
    </View>
  );
}

const Line = (props: TextProps): ReactNode => (
  <Text variant="sub" numberOfLines={1} className="max-w-full shrink" {...props} />
);

function useCells(card: SeenCard, current: boolean): Partial<Record<Column, ReactNode>> {
  const { t } = useTranslation();
  const unsent = useUnsentCards().has(card.id);
  const company = <Line>{card.companyName}</Line>;
  if (card.locked) {
    const mobile = (
      <Line variant="small" weight={400} tone="fg-soft">
        {t('books.locked')}
      </Line>
    );
    return { company, mobile, scope: <RequestShareButton card={card} /> };
  }
  return {
    company: (
      <>
        {company}
        <Line variant="meta" tone="fg-soft">
          {positionOf(card)}
        </Line>
      </>
    ),
    mobile: <Line>{formatPhone(card.mobile ?? '')}</Line>,
    owner: <Line tone="fg-soft">{card.ownerName}</Line>,
    scope: unsent ? (
      <UnsentTag id={card.id} />
    ) : (
      <ScopeTag scope={card.shareScope} kind={current ? 'raised' : 'plain'} />
    ),
    date: (
      <Line variant="small" weight={400} tone="fg-soft">
        {formatDay(card.createdAt)}
      </Line>
    ),
  };
}

interface TableRowProps {
  card: SeenCard;
  columns: Column[];
  /** Open in the pane. */
  current: boolean;
  /** Undefined for a card that cannot be selected. */
  checked?: boolean;
  onOpen: (card: SeenCard) => void;
  onToggle: (card: SeenCard) => void;
}

export const TableRow = memo(function TableRow({
  card,
  columns,
  current,
  checked,
  onOpen,
  onToggle,
}: TableRowProps) {
  const { t } = useTranslation();
  const cells = useCells(card, current);
  const name = titleOf(card);
  return (
    // The mouse may press anywhere in the row; the keyboard reaches the name.
    <Pressable
      role="row"
      tabIndex={-1}
      accessible={false}
      onPress={() => onOpen(card)}
      className={clsx(
        'min-h-[54px] flex-row items-center border-b border-well',
        current ? 'bg-plum-wash' : 'web:hover:bg-block',
      )}
    >
      <View role="cell" className="w-11">
        {checked !== undefined && (
          <Checkbox
            bare
            label={t('books.select.card', { name })}
            checked={checked}
            onChange={() => onToggle(card)}
          />
        )}
      </View>
      {columns.map((column) => (
        <View key={column} role="cell" className={clsx('items-start', COLUMNS[column])}>
          {column === 'name' ? (
            <Touch
              aria-expanded={current}
              onPress={() => onOpen(card)}
              className="min-h-11 flex-row items-center gap-2 self-stretch"
            >
              <Avatar name={name} size={28} locked={card.locked} />
              <Line weight={500}>{name}</Line>
            </Touch>
          ) : (
            cells[column]
          )}
        </View>
      ))}
    </Pressable>
  );
});
