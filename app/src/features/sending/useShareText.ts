import { useTranslation } from 'react-i18next';
import { copyText } from '../../services/sending/copyText';
import { shareText } from '../../services/sending/shareText';
import { useSnack } from '../../ui/useSnack';

function useHandOver(handOver: (text: string) => Promise<'shared' | 'copied'>): (text: string) => void {
  const { t } = useTranslation();
  const snack = useSnack();
  return (text) =>
    void handOver(text).then(
      (outcome) => outcome === 'copied' && snack.show({ title: t('send.copied') }),
      () => snack.show({ kind: 'bad', title: t('send.failed'), text: t('send.failedHint') }),
    );
}

/** Copies text, and says so. */
export const useCopyText = (): ((text: string) => void) => useHandOver(copyText);

/** Opens the share sheet on a phone. On a PC it copies the text, and says so. */
export const useShareText = (): ((text: string) => void) => useHandOver(shareText);
