import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../services/session/useMe';
import { Icon } from '../../ui/Icon';
import { StripAbove } from '../../ui/StripAbove';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { useSwitchCompany } from './useSwitchCompany';

/** Names the affiliate above every screen while a headquarters admin acts in it. */
export function AffiliateBanner({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { user, company } = useMe();
  const switchTo = useSwitchCompany();
  const headquartersId = user.role === 'hqAdmin' && company.parentId;
  const strip = !!headquartersId && (
    <>
      <Icon icon={Building} size={16} tone="plum" />
      <Text variant="small" weight={600} numberOfLines={1} className="flex-1">
        {t('admin.group.actingIn', { name: company.name })}
      </Text>
      <TextLink label={t('admin.group.back')} onPress={() => switchTo(headquartersId)} />
    </>
  );
  return (
    <StripAbove strip={strip} className="bg-plum-wash">
      {children}
    </StripAbove>
  );
}
