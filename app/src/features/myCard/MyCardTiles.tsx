import { useRouter } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Tile, TileGrid } from '../../ui/Tile';
import { useOpenExchangeCount } from '../exchanges/exchangeQueries';

export function MyCardTiles(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <TileGrid across={2}>
      <Tile horizontal icon={Send} label={t('myCard.send')} onPress={() => router.push('/my-card')} />
      <Tile
        horizontal
        icon={ArrowLeftRight}
        label={t('navigation.exchanges')}
        count={useOpenExchangeCount()}
        onPress={() => router.push('/exchanges')}
      />
    </TileGrid>
  );
}
