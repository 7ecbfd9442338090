import type { Company } from '@inyeon/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DawnPanel } from '../../ui/DawnPanel';
import { Hills } from '../../ui/drawings/Hills';
import { Icon } from '../../ui/Icon';
import { MediaImage } from '../../ui/MediaImage';
import { Heading, Text } from '../../ui/Text';
import { CompanyLogo } from './CompanyLogo';

interface CompanyBannerProps {
  company: Pick<Company, 'name' | 'logoUrl' | 'bgUrl'>;
  detail?: string;
  /** An action at the end of the name's row. */
  children?: ReactNode;
}

export function CompanyBanner({ company, detail, children }: CompanyBannerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-panel">
      <DawnPanel className="-mb-1 h-[92px] wide:h-40">
        <View className="flex-1">
          {company.bgUrl ? <MediaImage path={company.bgUrl} className="flex-1" /> : <Hills />}
        </View>
      </DawnPanel>
      <View className="min-h-16 flex-row items-center gap-3 bg-block py-2 pl-3 pr-1">
        <CompanyLogo company={company} />
        <View className="flex-1">
          <View className="flex-row items-center gap-1">
            <Heading level={1} variant="lead" weight={600} numberOfLines={1} className="shrink">
              {company.name}
            </Heading>
            <View accessible role="img" aria-label={t('home.verified')}>
              <Icon icon={CircleCheck} size={15} tone="good" bold />
            </View>
          </View>
          {!!detail && (
            <Text variant="meta" tone="fg-soft" numberOfLines={2}>
              {detail}
            </Text>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
