import type { MediaHolder } from '../media/holders';

export const cardMedia: MediaHolder[] = [];
