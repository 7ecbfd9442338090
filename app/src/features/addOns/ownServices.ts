import type { AddOn, BoardKind, OwnService } from '@inyeon/contract';
import type { ParseKeys, TFunction } from 'i18next';
import AppWindow from 'lucide-react-native/icons/app-window';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Globe from 'lucide-react-native/icons/globe';
import IdCard from 'lucide-react-native/icons/id-card';
import Network from 'lucide-react-native/icons/network';
import type { Glyph } from '../../ui/Icon';
import { BOARD_ICONS } from '../boards/boardIcons';

interface Destination {
  href: string;
  name: ParseKeys;
  icon: Glyph;
}

const PAGES: Record<Exclude<OwnService, BoardKind>, Destination> = {
  directory: { href: '/directory', name: 'navigation.directory', icon: Network },
  forms: { href: '/forms', name: 'navigation.forms', icon: FolderOpen },
  myCard: { href: '/my-card', name: 'addOns.myCard', icon: IdCard },
  intro: { href: '/intro', name: 'directory.intro.title', icon: BookOpenText },
};

const isBoard = (service: OwnService): service is BoardKind => !(service in PAGES);

export const placeOf = (service: OwnService): Destination =>
  isBoard(service)
    ? { href: `/boards/${service}`, name: `boards.kinds.${service}`, icon: BOARD_ICONS[service] }
    : PAGES[service];

/** The label and the drawn icon of a tile. */
export function faceOf(
  { service, label = '', deepLink }: Partial<AddOn>,
  t: TFunction,
): { label: string; icon: Glyph } {
  if (!service) return { label, icon: deepLink ? AppWindow : Globe };
  const { name, icon } = placeOf(service);
  return { label: label || t(name), icon };
}
