import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useSnack } from '../../ui/useSnack';

/** Hands a link to whichever app takes it, and says so if none does. */
export function useOpenLink(): (link: string) => void {
  const { t } = useTranslation();
  const snack = useSnack();
  return (link) =>
    void Linking.openURL(link).catch(() => snack.show({ kind: 'bad', title: t('card.noApp') }));
}
