import { OWN_SERVICES } from '@inyeon/contract';
import type { AddOn, OwnService } from '@inyeon/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Menu } from '../../../ui/Menu';
import { OptionRow } from '../../../ui/OptionRow';
import { QueryState } from '../../../ui/QueryState';
import { Section } from '../../../ui/Section';
import { useConfirm } from '../../../ui/useConfirm';
import { useSheet } from '../../../ui/useSheet';
import { faceOf } from '../../addOns/ownServices';
import { useTiles } from '../../addOns/useTiles';
import { useAdminChange } from '../useAdminChange';
import { OutsideTileSheet } from './OutsideTileSheet';

export function TileEditor(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('addOns.edit')}>
      <QueryState query={useTiles()}>{({ items }) => <TileList tiles={items} />}</QueryState>
    </Section>
  );
}

function TileList({ tiles }: { tiles: AddOn[] }): ReactNode {
  const { t } = useTranslation();
  const [services, showServices] = useSheet();
  const [form, showForm] = useSheet();
  const [edited, setEdited] = useState<AddOn>();
  const add = useAdminChange((client, service: OwnService) => client.addOns.create({ service }));
  const reorder = useAdminChange(
    (client, ids: string[]) => client.addOns.reorder({ ids }),
    () => null,
  );
  const unused = OWN_SERVICES.filter((service) => !tiles.some((tile) => tile.service === service));

  function edit(tile?: AddOn): void {
    setEdited(tile);
    showForm();
  }

  function swapWithNext(place: number): (() => void) | undefined {
    if (place < 0 || place >= tiles.length - 1) return undefined;
    const order = [...tiles.slice(0, place), ...tiles.slice(place, place + 2).reverse()];
    return () => reorder.mutate(order.map(({ id }) => id));
  }

  return (
    <>
      {tiles.map((tile, place) => (
        <TileRow
          key={tile.id}
          tile={tile}
          onEdit={() => edit(tile)}
          onUp={swapWithNext(place - 1)}
          onDown={swapWithNext(place)}
        />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="dashed"
          icon={Plus}
          label={t('addOns.addService')}
          className="grow"
          disabled={unused.length === 0}
          onPress={showServices}
        />
        <Button
          kind="dashed"
          icon={Plus}
          label={t('addOns.addOutside')}
          className="grow"
          onPress={() => edit()}
        />
      </View>
      <Menu
        {...services}
        title={t('addOns.addService')}
        items={unused.map((service) => ({ ...faceOf({ service }, t), onPress: () => add.mutate(service) }))}
      />
      <OutsideTileSheet {...form} tile={edited} />
    </>
  );
}

interface TileRowProps {
  tile: AddOn;
  onEdit: () => void;
  onUp?: () => void;
  onDown?: () => void;
}

function TileRow({ tile, onEdit, onUp, onDown }: TileRowProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [menu, showMenu] = useSheet();
  const { label: name, icon } = faceOf(tile, t);
  const { mutate } = useAdminChange(
    (client) => client.addOns.delete({ id: tile.id }),
    () => null,
  );

  async function remove(): Promise<void> {
    if (
      await confirm({
        title: t('addOns.removeQuestion', { name }),
        confirmLabel: t('addOns.remove'),
        danger: true,
      })
    )
      mutate();
  }

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <OptionRow icon={icon} label={name} onPress={showMenu} />
      </View>
      <IconButton
        icon={ArrowUp}
        size={18}
        label={t('addOns.moveUp', { name })}
        disabled={!onUp}
        onPress={onUp}
      />
      <IconButton
        icon={ArrowDown}
        size={18}
        label={t('addOns.moveDown', { name })}
        disabled={!onDown}
        onPress={onDown}
      />
      <Menu
        {...menu}
        title={name}
        items={[
          !tile.service && { icon: Pencil, label: t('common.edit'), onPress: onEdit },
          { icon: Trash, label: t('addOns.remove'), danger: true, onPress: remove },
        ]}
      />
    </View>
  );
}
