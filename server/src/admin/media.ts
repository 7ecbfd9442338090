import type { MediaHolder } from '../media/holders';

export const adminMedia: MediaHolder[] = [];
