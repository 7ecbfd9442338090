import type { ParseKeys } from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Building from 'lucide-react-native/icons/building';
import Camera from 'lucide-react-native/icons/camera';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Coins from 'lucide-react-native/icons/coins';
import Files from 'lucide-react-native/icons/files';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Network from 'lucide-react-native/icons/network';
import Palette from 'lucide-react-native/icons/palette';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import WalletCards from 'lucide-react-native/icons/wallet-cards';
import { usePendingUserCount } from '../features/admin/users/userCounts';
import { useUnreadCount } from '../features/boards/boardQueries';
import { useOpenExchangeCount } from '../features/exchanges/exchangeQueries';
import { useOpenRequestCount } from '../services/cards/counts';
import type { Glyph } from '../ui/Icon';

export interface Place {
  href: string;
  label: Extract<ParseKeys, `navigation.${string}`>;
  icon: Glyph;
  /** The hook that gives the number on its badge. */
  useCount?: () => number | undefined;
}

const HOME: Place = { href: '/', label: 'navigation.home', icon: House };
const CARDS: Place = { href: '/cards', label: 'navigation.cards', icon: WalletCards };
const BOARDS: Place = {
  href: '/boards',
  label: 'navigation.boards',
  icon: MessagesSquare,
  useCount: useUnreadCount,
};
export const CAPTURE: Place = { href: '/capture', label: 'navigation.capture', icon: Camera };
export const ME: Place = { href: '/me', label: 'navigation.me', icon: CircleUserRound };

export const DOCK_PLACES = [HOME, CARDS, CAPTURE, BOARDS, ME];

export const SIDE_PLACES: Place[] = [
  HOME,
  CARDS,
  BOARDS,
  { href: '/directory', label: 'navigation.directory', icon: Network },
  { href: '/forms', label: 'navigation.forms', icon: FolderOpen },
  { href: '/share-requests', label: 'navigation.shareRequests', icon: Inbox, useCount: useOpenRequestCount },
  { href: '/exchanges', label: 'navigation.exchanges', icon: ArrowLeftRight, useCount: useOpenExchangeCount },
];

export const ADMIN_PLACES: Place[] = [
  { href: '/admin/users', label: 'navigation.users', icon: UserRound, useCount: usePendingUserCount },
  { href: '/admin/teams', label: 'navigation.teams', icon: UsersRound },
  { href: '/admin/stats', label: 'navigation.stats', icon: ChartColumn },
  { href: '/admin/cards', label: 'navigation.allCards', icon: Files },
  { href: '/admin/points', label: 'navigation.points', icon: Coins },
  { href: '/admin/design', label: 'navigation.design', icon: Palette },
  { href: '/admin/api-keys', label: 'navigation.apiKeys', icon: KeyRound },
  { href: '/admin/affiliates', label: 'navigation.affiliates', icon: Building },
  { href: '/admin/records', label: 'navigation.records', icon: ScrollText },
];
