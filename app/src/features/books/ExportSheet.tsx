import { useMutation } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDay } from '../../i18n/dates';
import { useConnection } from '../../services/api/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import type { SheetProps } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useSnack } from '../../ui/useSnack';
import { toBookQuery } from './bookAddress';
import type { Books } from './useBooks';

export function ExportSheet({
  books: { address, isNarrowed },
  ...sheet
}: Pick<SheetProps, 'open' | 'onClose'> & { books: Books }): ReactNode {
  const { t } = useTranslation();
  const { download } = useConnection();
  const snack = useSnack();
  const book = t(`books.book.${address.book}`);
  const { order, ...filter } = toBookQuery(address);
  const exporting = useMutation({
    mutationFn: () =>
      download('exportCards', filter, { name: `${t('books.title')}-${book}-${formatDay(new Date())}.xlsx` }),
    onSuccess: sheet.onClose,
    onError: snack.error,
  });

  return (
    <Sheet
      {...sheet}
      title={t('books.export.title')}
      footer={
        <Button label={t('books.export.confirm')} busy={exporting.isPending} onPress={exporting.mutate} />
      }
    >
      <Text>{t(isNarrowed ? 'books.export.filtered' : 'books.export.whole', { book })}</Text>
      <Notice icon={Lock} text={t('books.export.lockedLeftOut')} />
      <Text variant="meta" tone="fg-soft">
        {t('books.export.recorded')}
      </Text>
    </Sheet>
  );
}
