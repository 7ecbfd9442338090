import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../ui/useConfirm';

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('review.discard.title'),
      text: t('review.discard.body'),
      confirmLabel: t('review.discard.confirm'),
      danger: true,
    });
}
