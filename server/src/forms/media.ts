import type { MediaHolder } from '../media/holders';
import { formFiles } from './tables';

export const formMedia: MediaHolder[] = [{ from: formFiles, key: formFiles.key, shownTo: () => undefined }];
