import type { Company } from '@inyeon/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { initialOf } from '../../ui/Avatar';
import { MediaImage } from '../../ui/MediaImage';
import { Text } from '../../ui/Text';

/** The company's logo, or its initial until it has one. */
export function CompanyLogo({
  company,
  size = 40,
}: {
  company: Pick<Company, 'name' | 'logoUrl'>;
  size?: number;
}): ReactNode {
  const box = { width: size, height: size };
  return company.logoUrl ? (
    <View className="overflow-hidden rounded-panel bg-white">
      <MediaImage path={company.logoUrl} contentFit="contain" style={box} />
    </View>
  ) : (
    <View aria-hidden className="items-center justify-center rounded-panel bg-plum" style={box}>
      <Text variant="lead" weight={600} tone="canvas" allowFontScaling={false}>
        {initialOf(company.name)}
      </Text>
    </View>
  );
}
