import type { CompanyChange } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import Building from 'lucide-react-native/icons/building';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMe } from '../../../services/session/useMe';
import { OptionRow } from '../../../ui/OptionRow';
import { Section } from '../../../ui/Section';
import { useSheet } from '../../../ui/useSheet';
import { Tiles } from '../../addOns/Tiles';
import { CompanyBanner } from '../../company/CompanyBanner';
import { AdminPage } from '../AdminPage';
import { NameSheet } from '../NameSheet';
import { useAdminChange } from '../useAdminChange';
import { ImageRow } from './ImageRow';
import { TileEditor } from './TileEditor';

export function DesignScreen(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const { company } = useMe();
  const [renaming, showRenaming] = useSheet();
  const { mutate, mutateAsync } = useAdminChange((client, change: CompanyChange) =>
    client.admin.changeCompany(change),
  );
  return (
    <AdminPage title={t('navigation.design')}>
      <Section title={t('admin.design.preview')}>
        <View className="gap-4 rounded-panel border border-dashed border-rule p-2">
          <CompanyBanner company={company} />
          <Tiles />
        </View>
      </Section>
      <Section title={t('me.company')}>
        <OptionRow
          icon={Building}
          label={t('admin.design.name')}
          value={company.name}
          onPress={showRenaming}
        />
        <ImageRow
          label={t('admin.design.logo')}
          hint={t('admin.design.square')}
          path={company.logoUrl}
          onChange={(logoUrl) => mutate({ logoUrl })}
        />
        <ImageRow
          label={t('admin.design.background')}
          hint={t('admin.design.wide')}
          path={company.bgUrl}
          onChange={(bgUrl) => mutate({ bgUrl })}
        />
        <OptionRow
          icon={BookOpenText}
          label={t('directory.intro.title')}
          onPress={() => router.push('/admin/intro')}
        />
      </Section>
      <TileEditor />
      <NameSheet
        {...renaming}
        title={t('admin.design.rename')}
        label={t('admin.design.name')}
        value={company.name}
        onSave={(name) => mutateAsync({ name })}
      />
    </AdminPage>
  );
}
