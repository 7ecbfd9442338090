import { usePathname } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import { Icon } from '../../ui/Icon';
import { StripAbove } from '../../ui/StripAbove';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { useCutOff, useUnsentCount } from './hooks';

/** Puts a strip above the screens while the server cannot be reached. The camera has its own way of saying so. */
export function OfflineBanner({ children }: { children: ReactNode }): ReactNode {
  const cutOff = useCutOff();
  const shown = usePathname() !== '/capture' && cutOff;
  return (
    <StripAbove strip={shown && <Strip />} className="bg-sand">
      {children}
    </StripAbove>
  );
}

function Strip(): ReactNode {
  const { t } = useTranslation();
  const outbox = useOutbox();
  const total = useUnsentCount();
  return (
    <>
      <Icon icon={CloudOff} size={16} />
      <Text variant="small" weight={600}>
        {t('capture.outbox.offline')}
      </Text>
      <Text variant="small" weight={400} className="flex-1 py-2">
        {total > 0 ? t('capture.outbox.waiting', { total }) : t('capture.outbox.nothingWaiting')}
      </Text>
      {total > 0 && <TextLink label={t('common.retry')} onPress={() => outbox.retryNow()} />}
    </>
  );
}
