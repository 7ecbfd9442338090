import { mediaKeyOf } from '@inyeon/contract';
import type { AddOn } from '@inyeon/contract';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MediaImage } from '../../ui/MediaImage';
import { Section } from '../../ui/Section';
import { Tile, TileGrid } from '../../ui/Tile';
import { useSnack } from '../../ui/useSnack';
import { openOutside } from './openOutside';
import { faceOf, placeOf } from './ownServices';
import { useTiles } from './useTiles';

/** The company's add-ons, as Home shows them. */
export function Tiles(): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  const snack = useSnack();
  const tiles = useTiles().data?.items;
  if (!tiles?.length) return null;

  async function open(tile: AddOn): Promise<void> {
    if (tile.service) router.push(placeOf(tile.service).href);
    else if (!(await openOutside(tile)))
      snack.show({ kind: 'bad', title: t('addOns.cannotOpen'), text: t('addOns.cannotOpenHint') });
  }

  return (
    <Section title={t('addOns.title')}>
      <TileGrid>
        {tiles.map((tile) => (
          <Tile
            key={tile.id}
            {...faceOf(tile, t)}
            external={!tile.service}
            picture={
              tile.iconUrl && (
                <MediaImage mediaKey={mediaKeyOf(tile.iconUrl)} size="thumbnail" className="h-full w-full" />
              )
            }
            onPress={() => open(tile)}
          />
        ))}
      </TileGrid>
    </Section>
  );
}
