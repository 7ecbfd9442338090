import type { MediaHolder } from '../media/holders';

export const boardMedia: MediaHolder[] = [];
