import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../ui/Chip';
import { Sheet } from '../../../ui/Sheet';
import type { SheetProps } from '../../../ui/Sheet';
import { StaffPicker } from '../../sharing/StaffPicker';
import { useStaff } from '../../sharing/useStaff';
import type { BookAddress } from '../bookAddress';
import type { Books } from '../useBooks';
import { DayChoice } from './DayChoice';
import { periodOf } from './dayRange';
import { ValueChoice } from './ValueChoice';

interface FilterChipProps {
  name: string;
  /** What the filter is set to. A press then clears it. */
  value?: string;
  onOpen: () => void;
  onClear: () => void;
}

function FilterChip({ name, value, onOpen, onClear }: FilterChipProps): ReactNode {
  const { t } = useTranslation();
  return value ? (
    <Chip
      selected
      icon={X}
      label={value}
      aria-label={t('books.filter.remove', { name, value })}
      className="!max-w-56"
      onPress={onClear}
    />
  ) : (
    <Chip icon={ChevronDown} label={name} onPress={onOpen} />
  );
}

type Chooser = 'company' | 'tag' | 'date' | 'owner';

export function FilterChips({ books: { address, go } }: { books: Books }): ReactNode {
  const { t } = useTranslation();
  const { book, company, tag, from, to, owner, canOpen } = address;
  const [choosing, setChoosing] = useState<Chooser | null>(null);
  const ownerName = useStaff().data?.people.find(({ id }) => id === owner)?.name ?? t('books.filter.owner');
  const period = periodOf({ from, to });
  const days = period ? t(`books.filter.period.${period}`) : (from || to) && `${from ?? ''} ~ ${to ?? ''}`;

  const chip = (chooser: Chooser): Pick<FilterChipProps, 'name' | 'onOpen'> => ({
    name: t(`books.filter.${chooser}`),
    onOpen: () => setChoosing(chooser),
  });
  const sheet = (chooser: Chooser): Pick<SheetProps, 'open' | 'title' | 'onClose'> => ({
    title: t(`books.filter.${chooser}`),
    open: choosing === chooser,
    onClose: () => setChoosing(null),
  });
  function choose(change: Partial<BookAddress>): void {
    setChoosing(null);
    go(change);
  }

  return (
    <>
      <FilterChip {...chip('company')} value={company} onClear={() => go({ company: undefined })} />
      <FilterChip {...chip('tag')} value={tag && `#${tag}`} onClear={() => go({ tag: undefined })} />
      <FilterChip {...chip('date')} value={days} onClear={() => go({ from: undefined, to: undefined })} />
      <FilterChip {...chip('owner')} value={owner && ownerName} onClear={() => go({ owner: undefined })} />
      {(book !== 'my' || !!canOpen) && (
        <Chip
          label={t('books.filter.canOpen')}
          selected={!!canOpen}
          icon={canOpen && Check}
          onPress={() => go({ canOpen: canOpen ? undefined : '1' })}
        />
      )}
      <Sheet {...sheet('company')} scroll={false}>
        <ValueChoice book={book} of="companyName" onChoose={(value) => choose({ company: value })} />
      </Sheet>
      <Sheet {...sheet('tag')} scroll={false}>
        <ValueChoice book={book} of="tag" onChoose={(value) => choose({ tag: value })} />
      </Sheet>
      <Sheet {...sheet('date')}>
        <DayChoice onChoose={choose} />
      </Sheet>
      <StaffPicker {...sheet('owner')} single selected={[]} onConfirm={([id]) => choose({ owner: id })} />
    </>
  );
}
