import { adminMedia } from './admin/media';
import { boardMedia } from './boards/media';
import { captureMedia } from './captures/media';
import { cardMedia } from './cards/media';
import { formMedia } from './forms/media';
import type { MediaHolder } from './media/holders';

/** Everything that a file can belong to. A file that none of them holds is erased after a day. */
export const mediaHolders: MediaHolder[] = [
  ...cardMedia,
  ...captureMedia,
  ...boardMedia,
  ...formMedia,
  ...adminMedia,
];
