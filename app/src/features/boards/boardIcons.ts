import type { BoardKind } from '@inyeon/contract';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Flower from 'lucide-react-native/icons/flower';
import Handshake from 'lucide-react-native/icons/handshake';
import Megaphone from 'lucide-react-native/icons/megaphone';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';
import type { Glyph } from '../../ui/Icon';

export const BOARD_ICONS: Record<BoardKind, Glyph> = {
  report: ClipboardList,
  minutes: NotebookPen,
  coop: Handshake,
  family: Flower,
  notice: Megaphone,
  anonymous: VenetianMask,
};
